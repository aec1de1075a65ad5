import { useGetAppearance } from '@/features/shared/activityAppearance';
import { Chip, ChipScroller } from '@/ui/Chip';

interface ActivityChipsProps {
  activityIds: readonly string[];
  selectedId: string;
  onSelect: (activityId: string) => void;
}

export function ActivityChips({ activityIds, selectedId, onSelect }: ActivityChipsProps) {
  const getAppearance = useGetAppearance();
  return (
    <ChipScroller>
      {activityIds.map((activityId) => {
        const { name, color } = getAppearance(activityId);
        return (
          <Chip
            key={activityId}
            role="radio"
            label={name}
            dotColor={color}
            isSelected={activityId === selectedId}
            onPress={() => onSelect(activityId)}
          />
        );
      })}
    </ChipScroller>
  );
}
