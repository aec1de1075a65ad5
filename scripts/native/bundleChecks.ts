import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { type Checks, readText } from './check';

type Platform = 'ios' | 'android';

/** Guards against growth. The target of 4.0 MB is not met: see docs/performance.md. */
const MAX_BYTECODE_MB = 4.7;
const BYTES_PER_MB = 1_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(test|dev)\/|^\/src\/.*\.test\.tsx?$/;

function getBundlePath(exportDirectory: string, platform: Platform): string {
  const metadata = JSON.parse(readText(exportDirectory, 'metadata.json')) as {
    fileMetadata: Record<Platform, { bundle: string }>;
  };
  return path.join(exportDirectory, metadata.fileMetadata[platform].bundle);
}

export function getSourceChecks(platform: Platform): Checks {
  return {
    [`${platform}: the bundle contains nothing from test/ or dev/`](exportDirectory) {
      const sourceMapJson = readText(`${getBundlePath(exportDirectory, platform)}.map`);
      const { sources } = JSON.parse(sourceMapJson) as { sources: string[] };

      // This also confirms the path format that the pattern expects.
      const adapterPath = `/src/device/expo/widgets.${platform}.ts`;
      assert.ok(sources.includes(adapterPath), `The source map lacks ${adapterPath}`);
      assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
      );
    },
  };
}

export function getBytecodeChecks(platform: Platform): Checks {
  return {
    [`${platform}: the Hermes bytecode is at most ${MAX_BYTECODE_MB} MB`](exportDirectory) {
      const sizeMb = statSync(getBundlePath(exportDirectory, platform)).size / BYTES_PER_MB;

      console.log(`        ${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
      assert.ok(sizeMb <= MAX_BYTECODE_MB, `The bytecode has ${sizeMb.toFixed(2)} MB`);
    },
  };
}
