import { listIsoWeekdays } from '@/domain/dates';
import { Chip, ChipGroup } from '@/ui/Chip';

import { useCollection } from './services';
import { useFormatters } from './useFormatters';

interface WeekdayChipsProps {
  role: 'radio' | 'checkbox';
  selectedIsoWeekdays: readonly number[];
  onPress: (isoWeekday: number) => void;
}

export function WeekdayChips({ role, selectedIsoWeekdays, onPress }: WeekdayChipsProps) {
  const { formatWeekday } = useFormatters();
  const { weekStart } = useCollection('settings');
  const isoWeekdays = listIsoWeekdays(weekStart);
  return (
    <ChipGroup>
      {isoWeekdays.map((isoWeekday) => (
        <Chip
          key={isoWeekday}
          role={role}
          width="22%"
          label={formatWeekday(isoWeekday, 'short')}
          accessibilityLabel={formatWeekday(isoWeekday, 'long')}
          isSelected={selectedIsoWeekdays.includes(isoWeekday)}
          onPress={() => onPress(isoWeekday)}
        />
      ))}
    </ChipGroup>
  );
}

/** Returns the weekend days as text, such as "Sat, Sun". */
export function useWeekendDaysText(): string {
  const { formatWeekday } = useFormatters();
  return [...useCollection('settings').weekendDays]
    .sort()
    .map((isoWeekday) => formatWeekday(isoWeekday, 'short'))
    .join(', ');
}
