import { useGetAppearance } from '@/features/shared/activityAppearance';
import { Chip, ChipScroller } from '@/ui/Chip';
import { useDeferredItems } from '@/ui/deferredRendering';

interface ActivityChipsProps {
  activityIds: readonly string[];
  selectedId: string;
  onSelect: (activityId: string) => void;
}

export function ActivityChips({ activityIds, selectedId, onSelect }: ActivityChipsProps) {
  const getAppearance = useGetAppearance();
  const visibleIds = useDeferredItems(activityIds);
  return (
    <ChipScroller>
      {visibleIds.map((activityId) => {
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
