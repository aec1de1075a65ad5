import type { BuiltInKey } from '@/domain/builtInActivities';
import type { Backup } from '@/persistence/backupExport';
import { readBackup } from '@/persistence/backupImport';

import { createPickedFile } from '../fakes/files';
import sampleFile from '../fixtures/sample-backup.json';

/** Parses `file` with the real importer. */
export function parseBackup(file: unknown): Promise<Backup> {
  return readBackup(createPickedFile(JSON.stringify(file)), async () => {});
}

/** The sample week: 3 h 30 min free on a weekday, 7 h on a weekend day, 31.5 h a week, goal 35 h. */
export function loadSample(): Promise<Backup> {
  return parseBackup(sampleFile);
}

export function getSampleActivityId(name: string): string {
  const activity = sampleFile.activities.find((candidate) => candidate.name === name);
  if (!activity) throw new RangeError(`The sample has no activity with name "${name}"`);
  return activity.id;
}

/** The built-in activity that corresponds to each activity of the sample. */
export const SAMPLE_BUILT_IN_KEYS: Record<string, BuiltInKey> = {
  Sleep: 'sleep',
  Work: 'work',
  Commute: 'commute',
  'Meals & chores': 'chores',
  Family: 'family',
  'Social media': 'socialMedia',
  Exercise: 'exercise',
  Study: 'study',
};
