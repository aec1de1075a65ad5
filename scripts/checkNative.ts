import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ANDROID_CHECKS } from './native/androidChecks';
import { getBytecodeChecks, getSourceChecks } from './native/bundleChecks';
import { PROJECT_ROOT, runChecks } from './native/check';
import { IOS_CHECKS } from './native/iosChecks';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/widgets'];
/** The Linux build of the Hermes compiler runs only on x64. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function runExpo(args: readonly string[], workingDirectory: string): void {
  console.log(`\n> expo ${args.join(' ')}`);
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundles(exportDirectory: string): Promise<number> {
  const args = ['export', '-p', 'ios', '-p', 'android', '--source-maps'];
  if (!HAS_HERMES_COMPILER) {
    console.warn(`The bytecode size is not checked: Hermes has no compiler for ${process.arch}`);
    args.push('--no-bytecode');
  }
  runExpo([...args, '--output-dir', exportDirectory], PROJECT_ROOT);

  return runChecks(
    {
      ...getSourceChecks('ios'),
      ...getSourceChecks('android'),
      ...(HAS_HERMES_COMPILER && { ...getBytecodeChecks('ios'), ...getBytecodeChecks('android') }),
    },
    exportDirectory,
  );
}

function checkNativeProjects(projectDirectory: string): Promise<number> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);

  return runChecks({ ...IOS_CHECKS, ...ANDROID_CHECKS }, projectDirectory);
}

async function checkNative(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'check-native-'));
  try {
    const projectFailureCount = await checkNativeProjects(path.join(temporaryDirectory, 'project'));
    const bundleFailureCount = await checkBundles(path.join(temporaryDirectory, 'export'));
    if (projectFailureCount + bundleFailureCount > 0) process.exitCode = 1;
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

void checkNative();
