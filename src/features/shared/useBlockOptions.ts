import { type ActivityChoice, listUserActivities } from '@/domain/activities';
import { listActivityIds } from '@/domain/plan';
import type { PlanBlock } from '@/domain/schemas';

import { toExistingChoice, useSuggestedChoices } from './activityOptions';
import { useCollection } from './services';

/** Returns the user's activities that a day lacks followed by the suggestions, and those that it has. */
export function useBlockOptions(
  dayBlocks: readonly PlanBlock[],
): Record<'unplanned' | 'planned', ActivityChoice[]> {
  const suggestedChoices = useSuggestedChoices();
  const plannedIds = listActivityIds(dayBlocks);
  const activityIds = listUserActivities(useCollection('activities')).map(
    (activity) => activity.id,
  );
  return {
    unplanned: [
      ...activityIds.filter((id) => !plannedIds.includes(id)).map(toExistingChoice),
      ...suggestedChoices,
    ],
    planned: activityIds.filter((id) => plannedIds.includes(id)).map(toExistingChoice),
  };
}
