import { useState } from 'react';

import { type ActivityChoice, sortByRecency } from '@/domain/activities';

import { toExistingChoice, useSuggestedChoices } from './activityOptions';
import { useData } from './services';

/** Returns `firstActivityId`, the user's activities by recency, then the suggestions, as at opening. */
export function useRecentChoices(firstActivityId?: string): ActivityChoice[] {
  const recentIds = sortByRecency(useData()).map((activity) => activity.id);
  const activityIds = firstActivityId ? [...new Set([firstActivityId, ...recentIds])] : recentIds;
  const [choices] = useState([...activityIds.map(toExistingChoice), ...useSuggestedChoices()]);
  return choices;
}
