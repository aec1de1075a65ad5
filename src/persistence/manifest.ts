import type { KeyValueStorage } from '@/device/storage';
import { SCHEMA_VERSION } from '@/domain/schemas';

import { InvalidDataError, UnreadableStorageError } from './errors';
import { assertSupportedVersion, isJsonObject } from './validation';

const KEY_PREFIX = 'ftt:';
export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

/** Maps the name of each live value to the ID of the commit that wrote it. */
export type Manifest = Readonly<Record<string, string>>;

export interface StorageAccess {
  storage: KeyValueStorage;
  createId: () => string;
}

/** Maps the name of each changed value to its content. `undefined` deletes the value. */
export type ValueChanges = ReadonlyMap<string, unknown>;

/** Receives a fraction from 0 to 1. The operation continues when the promise resolves. */
export type ReportProgress = (fraction: number) => Promise<void>;

function getValueKey(name: string, commitId: string): string {
  return `${KEY_PREFIX}v${SCHEMA_VERSION}:${name}:${commitId}`;
}

function parseManifest(value: unknown): Manifest {
  if (!isJsonObject(value)) throw new InvalidDataError('wrongFormat');
  assertSupportedVersion(value.schemaVersion);
  if (!isJsonObject(value.commitIds)) throw new InvalidDataError('invalidField', 'commitIds');
  return value.commitIds as Manifest;
}

/** Returns `null` if no commit has completed yet. */
export async function readManifest(storage: KeyValueStorage): Promise<Manifest | null> {
  try {
    const json = await storage.getItem(MANIFEST_KEY);
    return json === null ? null : parseManifest(JSON.parse(json));
  } catch (error) {
    throw new UnreadableStorageError(MANIFEST_KEY, error);
  }
}

export async function readValue<T>(
  storage: KeyValueStorage,
  manifest: Manifest,
  name: string,
  parseContent: (value: unknown) => T,
): Promise<T> {
  const key = getValueKey(name, manifest[name] ?? '');
  try {
    const json = await storage.getItem(key);
    if (json === null) throw new InvalidDataError('missingField', name);
    return parseContent(JSON.parse(json));
  } catch (error) {
    throw new UnreadableStorageError(key, error);
  }
}

/** Keys that a failure leaves behind are unreferenced, and the cleanup of the next launch retries. */
function ignoreCleanupFailure(): void {}

/**
 * Writes the changed values under new keys, then the manifest, then removes the superseded keys.
 * The manifest write is the commit point: a failure before or in it removes nothing.
 */
export async function commitValues(
  { storage, createId }: StorageAccess,
  manifest: Manifest,
  changes: ValueChanges,
  reportProgress?: ReportProgress,
): Promise<Manifest> {
  if (changes.size === 0) return manifest;
  const commitId = createId();
  const commitIds = { ...manifest };
  const supersededKeys: string[] = [];
  let writtenCount = 0;
  for (const [name, value] of changes) {
    const previousCommitId = manifest[name];
    if (previousCommitId) supersededKeys.push(getValueKey(name, previousCommitId));
    if (value === undefined) {
      delete commitIds[name];
    } else {
      await storage.setItem(getValueKey(name, commitId), JSON.stringify(value));
      commitIds[name] = commitId;
    }
    writtenCount += 1;
    await reportProgress?.(writtenCount / changes.size);
  }
  await storage.setItem(MANIFEST_KEY, JSON.stringify({ schemaVersion: SCHEMA_VERSION, commitIds }));
  if (supersededKeys.length > 0)
    await storage.removeItems(supersededKeys).catch(ignoreCleanupFailure);
  return commitIds;
}

async function listOwnKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** Removes the keys with the persistence prefix that `manifest` does not name. It never rejects. */
export async function removeUnreferencedKeys(
  storage: KeyValueStorage,
  manifest: Manifest,
): Promise<void> {
  const liveKeys = new Set(Object.entries(manifest).map(([name, id]) => getValueKey(name, id)));
  if (liveKeys.size === 0) return;
  await listOwnKeys(storage)
    .then((keys) => keys.filter((key) => key !== MANIFEST_KEY && !liveKeys.has(key)))
    .then((keys) => (keys.length > 0 ? storage.removeItems(keys) : undefined))
    .catch(ignoreCleanupFailure);
}

/** Returns every stored value verbatim, as JSON. A value whose read fails is `null`. */
export async function exportRawValues(storage: KeyValueStorage): Promise<string> {
  const values: Record<string, string | null> = {};
  for (const key of await listOwnKeys(storage)) {
    values[key] = await storage.getItem(key).catch(() => null);
  }
  return JSON.stringify({ format: 'free-time-raw-data', values });
}
