import type { AppData } from './appData';
import type { IsoDate } from './dates';
import { getPlan } from './plan';
import type { PlanRevision } from './schemas';

/** Returns the revision in force on `date`. Dates before the first revision use the first. */
export function findRevision(
  sortedRevisions: readonly PlanRevision[],
  date: IsoDate,
): PlanRevision | undefined {
  return sortedRevisions.filter((revision) => revision.date <= date).at(-1) ?? sortedRevisions[0];
}

export function createRevision(data: AppData, date: IsoDate): PlanRevision {
  return { date, ...getPlan(data) };
}

/** Returns the revision that an update requires, or `null`. The end of onboarding creates the first. */
export function getRequiredRevision(
  previousData: AppData,
  nextData: AppData,
  today: IsoDate,
): PlanRevision | null {
  if (!nextData.settings.onboardingDone) return null;
  const isUnchanged =
    previousData.settings.onboardingDone &&
    JSON.stringify(getPlan(previousData)) === JSON.stringify(getPlan(nextData));
  return isUnchanged ? null : createRevision(nextData, today);
}
