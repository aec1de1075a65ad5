import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayReport } from '@/domain/dayReport';
import { Sheet } from '@/features/shared/Sheet';
import { Skeleton } from '@/ui/Skeleton';

import { useDateParam, useDayReport } from './useDayReport';

/** Loads the date of the route, and gives `Content` its report as it was at opening. */
export function DaySheet({ Content }: { Content: ComponentType<{ report: DayReport }> }) {
  const { t } = useTranslation();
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
