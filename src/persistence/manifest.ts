import type { KeyValueStorage } from '@/device/storage';
import { SCHEMA_VERSION } from '@/domain/schemas';

import { InvalidDataError, UnreadableStorageError } from './errors';
import type { ReportProgress } from './progress';
import { isJsonObject } from './schemaCompiler';
import { assertSupportedVersion } from './validation';

const KEY_PREFIX = 'ftt:';
export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

/** Android writes a value over about 2 MB but cannot read it. */
const MAX_VALUE_BYTES = 1_900_000;

/** Maps the name of each live value to the ID of the commit that wrote it. */
export type Manifest = Readonly<Record<string, string>>;

export interface StorageAccess {
  storage: KeyValueStorage;
  createId: () => string;
}

/** Maps the name of each changed value to its content. `undefined` deletes the value. */
export type ValueChanges = ReadonlyMap<string, unknown>;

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

function serializeValue(name: string, value: unknown): string {
  const json = JSON.stringify(value);
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount <= MAX_VALUE_BYTES) return json;
  throw new RangeError(
    `Value "${name}" must have at most ${MAX_VALUE_BYTES} bytes, received ${byteCount}`,
  );
}

/** Never rejects: keys that a failure leaves are unreferenced, and the next launch removes them. */
async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await storage.removeItems(keys).catch(() => undefined);
}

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
      await storage.setItem(getValueKey(name, commitId), serializeValue(name, value));
      commitIds[name] = commitId;
    }
    writtenCount += 1;
    await reportProgress?.(writtenCount / changes.size);
  }
  await storage.setItem(MANIFEST_KEY, JSON.stringify({ schemaVersion: SCHEMA_VERSION, commitIds }));
  await removeKeys(storage, supersededKeys);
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
  const liveKeys = Object.entries(manifest).map(([name, id]) => getValueKey(name, id));
  if (liveKeys.length === 0) return;
  const removableKeys = new Set(await listOwnKeys(storage).catch(() => []));
  // If a live key is missing, the manifest is damaged, and another key may hold the lost value.
  if (!liveKeys.every((key) => removableKeys.has(key))) return;
  for (const key of [MANIFEST_KEY, ...liveKeys]) removableKeys.delete(key);
  await removeKeys(storage, [...removableKeys]);
}

/** Returns every stored value verbatim, as JSON. A value whose read fails is `null`. */
export async function exportRawValues(storage: KeyValueStorage): Promise<string> {
  const values: Record<string, string | null> = {};
  for (const key of await listOwnKeys(storage)) {
    values[key] = await storage.getItem(key).catch(() => null);
  }
  return JSON.stringify({ format: 'free-time-raw-data', values });
}
