import { router } from 'expo-router';

import { createCheckInDraft, getCheckInFreeMinutes } from '@/domain/checkIns';
import type { IsoDate } from '@/domain/dates';
import type { DayReport } from '@/domain/dayReport';
import { useRunExclusiveAction } from '@/features/shared/useRunAction';
import { useTranslate } from '@/i18n/useTranslate';
import { actions } from '@/store/actions';

export function openCheckIn(date: IsoDate): void {
  router.push({ pathname: '/check-in', params: { date } });
}

/** Returns the function that confirms a date as planned, or opens the sheet if the plan exceeds it. */
export function useConfirmAsPlanned(report: DayReport): () => void {
  const t = useTranslate();
  const runAction = useRunExclusiveAction();
  return () => {
    const input = { date: report.date, items: createCheckInDraft(report) };
    // A day on which the clocks go forward can be shorter than its plan.
    if (getCheckInFreeMinutes(input) < 0) openCheckIn(report.date);
    else void runAction(actions.saveCheckIn(input), { message: t('checkIn.saved'), canUndo: true });
  };
}
