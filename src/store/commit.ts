import { evaluateAchievements } from '@/domain/achievements';
import { type DataAndLog, EMPTY_LOG, type UpdateContext } from '@/domain/appData';
import { toIsoDate } from '@/domain/dates';
import { getRequiredRevision } from '@/domain/revisions';
import type { StorageAccess } from '@/persistence/manifest';
import { loadRange, type StoredState } from '@/persistence/read';
import { selectHistory } from '@/persistence/shards';
import { commitChanges } from '@/persistence/write';

import type { Action } from './actions';

/** Applies `action`, evaluates the achievements and writes. Returns the state and its inverse action. */
export async function commitAction(
  access: StorageAccess,
  state: StoredState,
  action: Action,
  context: UpdateContext,
): Promise<{ nextState: StoredState; inverseAction: Action }> {
  const range = action.getRange(state.data, context.now);
  const cache = range ? await loadRange(access.storage, state.cache, range) : state.cache;
  const previous: DataAndLog = {
    data: state.data,
    log: (range && selectHistory(cache, range)) ?? EMPTY_LOG,
  };
  const next = action.apply(previous, context);
  const data = evaluateAchievements(previous.data, next.data, context.now);
  const nextState = await commitChanges(
    access,
    { data: previous.data, cache },
    {
      data,
      logChange: range && { range, log: next.log },
      revision: getRequiredRevision(previous.data, data, toIsoDate(context.now)),
    },
  );

  const inverseAction: Action = {
    getRange: () => range,
    // Badges never re-lock, and a counted week stays counted.
    apply: ({ data: { achievements, counters } }) => ({
      data: { ...previous.data, achievements, counters },
      log: previous.log,
    }),
  };
  return { nextState, inverseAction };
}
