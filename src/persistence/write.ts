import type { AppData, History, Log } from '@/domain/appData';
import { type DateRange, shiftDate } from '@/domain/dates';
import type { PlanRevision } from '@/domain/schemas';

import {
  DATA_COLLECTIONS,
  HISTORY_COLLECTIONS,
  LOG_COLLECTIONS,
  parseCollection,
  parseRecord,
} from './collections';
import { assertIntegrity } from './integrity';
import { commitValues, removeUnreferencedKeys, type StorageAccess } from './manifest';
import type { ReportProgress } from './progress';
import { loadShards, type StoredState } from './read';
import {
  getShardCollection,
  type HistoryCache,
  listShardNames,
  listUnloadedShardNames,
  replaceRange,
  type Shard,
  sortByDate,
  splitIntoShards,
} from './shards';

export interface Changes {
  data: AppData;
  /** Replaces the log of `range`, which must be loaded. */
  logChange: { range: DateRange; log: Log } | null;
  revision: PlanRevision | null;
}

// A commit validates what it changes, because one invalid record makes its value unreadable.

function collectDataValues({ data: previousData, cache }: StoredState, data: AppData) {
  assertIntegrity(data);
  const changedNames = DATA_COLLECTIONS.filter(
    (name) => data[name] !== previousData[name] || !(name in cache.manifest),
  );
  return new Map<string, unknown>(
    changedNames.map((name) => [name, parseCollection(name, data[name])]),
  );
}

function validateShard(cache: HistoryCache, name: string, shard: Shard): void {
  const storedRecords = new Set(cache.shards.get(name));
  shard.forEach((record, index) => {
    if (!storedRecords.has(record)) parseRecord(getShardCollection(name), record, index);
  });
}

/** Writes `changes` atomically and returns the new state. */
export async function commitChanges(
  access: StorageAccess,
  state: StoredState,
  { data, logChange, revision }: Changes,
): Promise<StoredState> {
  let { cache } = state;
  const changedShards = logChange
    ? LOG_COLLECTIONS.flatMap((name) => [
        ...replaceRange(cache, name, logChange.range, logChange.log[name]),
      ])
    : [];
  if (revision) {
    // After a westward flight the next date can have a revision, which this newer one supersedes.
    const range = { from: revision.date, to: shiftDate(revision.date, 1) };
    const names = listUnloadedShardNames(cache, listShardNames('planRevisions', range));
    cache = await loadShards(access.storage, cache, names);
    changedShards.push(...replaceRange(cache, 'planRevisions', range, [revision]));
  }

  const values = collectDataValues(state, data);
  for (const [name, shard] of changedShards) {
    validateShard(cache, name, shard);
    values.set(name, shard.length > 0 ? shard : undefined);
  }
  const manifest = await commitValues(access, cache.manifest, values);
  if (manifest === cache.manifest) return { data, cache };
  return { data, cache: { manifest, shards: new Map([...cache.shards, ...changedShards]) } };
}

/** Atomically replaces everything that is stored. `data` and `history` must be valid. */
export async function replaceState(
  access: StorageAccess,
  { data, history }: { data: AppData; history: History },
  reportProgress?: ReportProgress,
): Promise<StoredState> {
  const values = new Map<string, unknown>(DATA_COLLECTIONS.map((name) => [name, data[name]]));
  for (const collection of HISTORY_COLLECTIONS) {
    // Each of these two steps takes tens of milliseconds for ten years of entries.
    const shards = splitIntoShards(collection, history[collection]);
    await reportProgress?.(0);
    for (const [name, shard] of shards) values.set(name, sortByDate(shard));
    await reportProgress?.(0);
  }
  const manifest = await commitValues(access, {}, values, reportProgress);
  await removeUnreferencedKeys(access.storage, manifest);
  return { data, cache: { manifest, shards: new Map() } };
}
