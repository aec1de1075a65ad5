import type { History } from '@/domain/appData';
import { type DateRange, isInRange, type IsoDate, shiftDate } from '@/domain/dates';
import { groupBy } from '@/domain/records';

import {
  createHistory,
  type HistoryCollection,
  type HistoryRecord,
  LOG_COLLECTIONS,
} from './collections';
import type { Manifest } from './manifest';

/** The records of one collection and month, stored under a name such as `logEntries/2027-01`. */
export type Shard = readonly HistoryRecord[];

/** An immutable view of the stored history: which shards exist, and the content of the loaded ones. */
export interface HistoryCache {
  manifest: Manifest;
  shards: ReadonlyMap<string, Shard>;
}

export const EMPTY_CACHE: HistoryCache = { manifest: {}, shards: new Map() };

function getShardName(collection: HistoryCollection, date: IsoDate): string {
  return `${collection}/${date.slice(0, 7)}`;
}

export function getShardCollection(shardName: string): HistoryCollection {
  return shardName.slice(0, shardName.indexOf('/')) as HistoryCollection;
}

/** Returns the name of the shard of each month in `range`, whether it is stored or not. */
export function listShardNames(collection: HistoryCollection, range: DateRange): string[] {
  const names = [getShardName(collection, range.from)];
  let month = range.from.slice(0, 7);
  while (month < range.to.slice(0, 7)) {
    month = shiftDate(`${month}-01`, 31).slice(0, 7);
    names.push(getShardName(collection, month));
  }
  return names;
}

/** Returns the stored shards of `collection`, in chronological order. */
export function listStoredShardNames(manifest: Manifest, collection: HistoryCollection): string[] {
  return Object.keys(manifest)
    .filter((name) => name.startsWith(collection))
    .sort();
}

/** Returns the shards with the revisions of `range`, including the one in force on its first date. */
function listRevisionShardNames({ manifest, shards }: HistoryCache, range: DateRange): string[] {
  const firstName = getShardName('planRevisions', range.from);
  const names = listShardNames('planRevisions', range).filter((name) => name in manifest);
  if (firstName in manifest) {
    // Until this shard is loaded, it is unknown whether an earlier one is required.
    const firstRevision = shards.get(firstName)?.[0];
    if (!firstRevision || firstRevision.date <= range.from) return names;
  }
  const storedNames = listStoredShardNames(manifest, 'planRevisions');
  const earlierName = storedNames.filter((name) => name < firstName).at(-1);
  if (earlierName) return [earlierName, ...names];
  return names.length > 0 ? names : storedNames.slice(0, 1);
}

export function listUnloadedShardNames(cache: HistoryCache, names: readonly string[]): string[] {
  return names.filter((name) => name in cache.manifest && !cache.shards.has(name));
}

/** Returns the shards that must be loaded next before `selectHistory` can answer for `range`. */
export function listMissingShardNames(cache: HistoryCache, range: DateRange): string[] {
  return listUnloadedShardNames(cache, [
    ...LOG_COLLECTIONS.flatMap((collection) => listShardNames(collection, range)),
    ...listRevisionShardNames(cache, range),
  ]);
}

/** Returns the history of `range`, or `null` if a part of it is not loaded. */
export function selectHistory(cache: HistoryCache, range: DateRange): History | null {
  if (listMissingShardNames(cache, range).length > 0) return null;
  const getRecords = (names: string[]) => names.flatMap((name) => cache.shards.get(name) ?? []);
  return createHistory(<Name extends HistoryCollection>(collection: Name) => {
    const records =
      collection === 'planRevisions'
        ? getRecords(listRevisionShardNames(cache, range))
        : getRecords(listShardNames(collection, range)).filter(({ date }) =>
            isInRange(date, range),
          );
    return records as HistoryRecord<Name>[];
  });
}

export function splitIntoShards(collection: HistoryCollection, records: Shard): Map<string, Shard> {
  return groupBy(records, (record) => getShardName(collection, record.date));
}

/** Orders by date. Records of one date keep their order. */
export function sortByDate<T extends { date: IsoDate }>(records: readonly T[]): T[] {
  return [...records].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
}

/** Returns the shards that change if `records` replace the records of `range`, which must be loaded. */
export function replaceRange(
  cache: HistoryCache,
  collection: HistoryCollection,
  range: DateRange,
  records: Shard,
): Map<string, Shard> {
  const outlier = records.find((record) => !isInRange(record.date, range));
  if (outlier) {
    throw new RangeError(
      `date must be from ${range.from} to ${range.to}, received ${outlier.date}`,
    );
  }
  const replacements = splitIntoShards(collection, records);
  const changedShards = new Map<string, Shard>();
  for (const name of listShardNames(collection, range)) {
    const previous = cache.shards.get(name) ?? [];
    const keptRecords = previous.filter((record) => !isInRange(record.date, range));
    const next = sortByDate([...keptRecords, ...(replacements.get(name) ?? [])]);
    const isUnchanged =
      next.length === previous.length && next.every((record, index) => record === previous[index]);
    if (!isUnchanged) changedShards.set(name, next);
  }
  return changedShards;
}
