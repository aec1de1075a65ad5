import { type ComponentType, useState } from 'react';

import type { DayReport } from '@/domain/dayReport';
import { Sheet } from '@/features/shared/Sheet';
import { useTranslate } from '@/i18n/useTranslate';
import { Skeleton } from '@/ui/Skeleton';

import { useDateParam, useDayReport } from './useDayReport';

/** Loads the date of the route, and gives `Content` its report as it was at opening. */
export function DaySheet({ Content }: { Content: ComponentType<{ report: DayReport }> }) {
  const t = useTranslate();
  const report = useDayReport(useDateParam());
  const [openedReport, setOpenedReport] = useState(report);
  if (report && !openedReport) setOpenedReport(report);
  if (openedReport) return <Content report={openedReport} />;
  return (
    <Sheet title={t('tabs.log')}>
      <Skeleton label={t('common.loading')} />
    </Sheet>
  );
}
