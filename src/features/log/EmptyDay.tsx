import Check from 'lucide-react-native/icons/check';
import Sunrise from 'lucide-react-native/icons/sunrise';

import type { DayReport } from '@/domain/dayReport';
import { useToday } from '@/features/shared/services';
import { useTranslate } from '@/i18n/useTranslate';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { openCheckIn, useConfirmAsPlanned } from './useCheckIn';

export function EmptyDay({ report }: { report: DayReport }) {
  const t = useTranslate();
  const today = useToday();
  const confirmAsPlanned = useConfirmAsPlanned(report);
  const isToday = report.date === today;
  const title = t(isToday ? 'log.emptyToday' : 'log.emptyDate');
  if (report.date > today)
    return <EmptyState icon={Sunrise} title={title} message={t('log.futureMessage')} />;
  if (report.activities.length === 0)
    return <EmptyState icon={Sunrise} title={title} message={t('log.noPlanMessage')} />;
  return (
    <EmptyState icon={Sunrise} title={title} message={t('log.emptyMessage')}>
      <Button
        variant="secondary"
        icon={Check}
        label={t(isToday ? 'checkIn.todayAsPlanned' : 'checkIn.dateAsPlanned')}
        onPress={confirmAsPlanned}
      />
      <Button
        variant="plain"
        label={t('checkIn.differently')}
        onPress={() => openCheckIn(report.date)}
      />
    </EmptyState>
  );
}
