import type { KeyValueStorage } from '@/device/storage';
import type { AppData, History } from '@/domain/appData';
import type { DateRange } from '@/domain/dates';

import {
  createHistory,
  DATA_COLLECTIONS,
  HISTORY_COLLECTIONS,
  type HistoryCollection,
  type HistoryRecord,
  parseCollection,
  parseRecord,
} from './collections';
import { UnreadableStorageError } from './errors';
import { assertIntegrity } from './integrity';
import { type Manifest, MANIFEST_KEY, readManifest, readValue } from './manifest';
import type { ReportProgress } from './progress';
import {
  getShardCollection,
  type HistoryCache,
  listMissingShardNames,
  listStoredShardNames,
  type Shard,
} from './shards';
import { assertArray } from './validation';

export interface StoredState {
  data: AppData;
  cache: HistoryCache;
}

/** Reads the manifest and the small collections. Returns `null` on the first launch. */
export async function readState(storage: KeyValueStorage): Promise<StoredState | null> {
  const manifest = await readManifest(storage);
  if (manifest === null) return null;
  const collections = await Promise.all(
    DATA_COLLECTIONS.map(async (name) => [
      name,
      await readValue(storage, manifest, name, (value) => parseCollection(name, value)),
    ]),
  );
  const data: AppData = Object.fromEntries(collections);
  try {
    assertIntegrity(data);
  } catch (error) {
    throw new UnreadableStorageError(MANIFEST_KEY, error);
  }
  return { data, cache: { manifest, shards: new Map() } };
}

function readShard(storage: KeyValueStorage, manifest: Manifest, name: string): Promise<Shard> {
  return readValue(storage, manifest, name, (value) => {
    assertArray(value, name);
    const collection = getShardCollection(name);
    return value.map((record, index) => parseRecord(collection, record, index));
  });
}

export async function loadShards(
  storage: KeyValueStorage,
  cache: HistoryCache,
  names: readonly string[],
): Promise<HistoryCache> {
  if (names.length === 0) return cache;
  const loadedShards = await Promise.all(
    names.map(async (name) => [name, await readShard(storage, cache.manifest, name)] as const),
  );
  return { ...cache, shards: new Map([...cache.shards, ...loadedShards]) };
}

/** Returns a cache for which `selectHistory` answers `range`. */
export async function loadRange(
  storage: KeyValueStorage,
  cache: HistoryCache,
  range: DateRange,
): Promise<HistoryCache> {
  const missingNames = listMissingShardNames(cache, range);
  if (missingNames.length === 0) return cache;
  return loadRange(storage, await loadShards(storage, cache, missingNames), range);
}

/** Reads every shard, without adding it to `cache`. */
export async function readFullHistory(
  storage: KeyValueStorage,
  cache: HistoryCache,
  reportProgress: ReportProgress,
): Promise<History> {
  const names = HISTORY_COLLECTIONS.flatMap((name) => listStoredShardNames(cache.manifest, name));
  const shards = new Map(cache.shards);
  for (const [index, name] of names.entries()) {
    if (!shards.has(name)) shards.set(name, await readShard(storage, cache.manifest, name));
    await reportProgress((index + 1) / names.length);
  }
  return createHistory(
    <Name extends HistoryCollection>(collection: Name) =>
      listStoredShardNames(cache.manifest, collection).flatMap(
        (name) => shards.get(name) ?? [],
      ) as HistoryRecord<Name>[],
  );
}
