import { router } from 'expo-router';

import { useTranslate } from '@/i18n/useTranslate';
import { ListCard, ListRow } from '@/ui/List';

import { useWeekendDaysText } from './WeekdayChips';

export function WeekendDaysCard() {
  const t = useTranslate();
  const weekendDaysText = useWeekendDaysText();
  return (
    <ListCard>
      <ListRow
        hasChevron
        title={t('weekendDays.title')}
        value={weekendDaysText}
        onPress={() => router.push('/weekend-days')}
      />
    </ListCard>
  );
}
