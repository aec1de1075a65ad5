import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Maps a description to a function that throws if the files in `directory` contradict it. */
export type Checks = Record<string, (directory: string) => void | Promise<void>>;

export const PROJECT_ROOT = path.join(__dirname, '../..');
export const LANGUAGES = ['en', 'sk', 'cs', 'de', 'es', 'fr', 'it', 'pl', 'pt'];

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Prints one line per check and returns the number of failures. */
export async function runChecks(checks: Checks, directory: string): Promise<number> {
  let failureCount = 0;
  for (const [description, check] of Object.entries(checks)) {
    try {
      await check(directory);
      console.log(`ok      ${description}`);
    } catch (error) {
      failureCount += 1;
      console.error(`FAILED  ${description}\n${String(error)}\n`);
    }
  }
  return failureCount;
}
