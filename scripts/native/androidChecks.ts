import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { type Checks, LANGUAGES, PROJECT_ROOT, readText } from './check';

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const WIDGET_NAMES = ['FreeTimeSmall', 'FreeTimeMedium'];
/** Two copies of the largest backup that an import accepts. */
const MIN_DATABASE_SIZE_MB = 100;

const RELEASE_PERMISSIONS = [
  'DETECT_SCREEN_CAPTURE',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  // expo-calendar requests it together with `READ_CALENDAR`, and reports a denial without it.
  'WRITE_CALENDAR',
];

const RELEASE_BLOCKED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

function listLibraryDirectories(): string[] {
  const modulesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  return readdirSync(modulesDirectory).flatMap((name) => {
    const directory = path.join(modulesDirectory, name);
    if (!name.startsWith('@')) return [directory];
    return readdirSync(directory).map((scopedName) => path.join(directory, scopedName));
  });
}

/** Applies the permission rules of the manifest merger to the app and the installed libraries. */
function mergePermissions(directory: string, buildType: 'debug' | 'release') {
  const sourceDirectories = [
    ...listLibraryDirectories().map((library) => path.join(library, 'android/src')),
    path.join(PROJECT_ROOT, 'node_modules/react-native/ReactAndroid/src'),
    path.join(directory, SOURCE_DIRECTORY),
  ];
  // In ascending priority: a later manifest overrides an earlier one.
  const manifestPaths = sourceDirectories
    .flatMap((sourceDirectory) =>
      ['main', buildType].map((name) => path.join(sourceDirectory, name, 'AndroidManifest.xml')),
    )
    .filter((manifestPath) => existsSync(manifestPath));

  const isBlockedByName = new Map<string, boolean>();
  for (const manifestPath of manifestPaths) {
    const elements = readText(manifestPath).match(/<uses-permission[^>]*>/g) ?? [];
    for (const element of elements) {
      const name = /android:name="(?:android\.permission\.)?(.+?)"/.exec(element)?.[1] ?? element;
      isBlockedByName.set(name, element.includes('tools:node="remove"'));
    }
  }
  const names = [...isBlockedByName.keys()].sort();
  return {
    declared: names.filter((name) => !isBlockedByName.get(name)),
    blocked: names.filter((name) => isBlockedByName.get(name)),
  };
}

async function readApplication(directory: string) {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(directory, SOURCE_DIRECTORY, 'main/AndroidManifest.xml'),
  );
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

export const ANDROID_CHECKS: Checks = {
  async 'android: the small and the medium widget have a receiver'(directory) {
    const { receiver = [] } = await readApplication(directory);

    assert.deepEqual(
      receiver.map(({ $ }) => $['android:name']),
      WIDGET_NAMES.map((name) => `.widget.${name}`),
    );
  },

  'android: the widget picker entries are translated'(directory) {
    const valueDirectories = ['values', ...LANGUAGES.map((language) => `values-b+${language}`)];
    for (const valueDirectory of valueDirectories) {
      const strings = readText(directory, RESOURCE_DIRECTORY, valueDirectory, 'strings.xml');
      // The pattern rejects a `translatable="false"` attribute.
      const widgetStrings = strings.match(/name="widget_\w+_(label|description)">/g) ?? [];
      assert.equal(
        widgetStrings.length,
        2 * WIDGET_NAMES.length,
        `${valueDirectory} lacks a string`,
      );
    }
  },

  async 'android: allowBackup is false'(directory) {
    assert.equal((await readApplication(directory)).$['android:allowBackup'], 'false');
  },

  async 'android: the data extraction rules exclude app data from cloud backups'(directory) {
    const application = await readApplication(directory);
    const rules = readText(directory, RESOURCE_DIRECTORY, 'xml/data_extraction_rules.xml');
    const cloudRules = /<cloud-backup>(.*)<\/cloud-backup>/s.exec(rules)?.[1] ?? '';

    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      assert.match(cloudRules, new RegExp(`<exclude domain="${domain}" path="\\."`));
    }
  },

  [`android: the storage limit is at least ${MIN_DATABASE_SIZE_MB} MB`](directory) {
    const properties = readText(directory, 'android/gradle.properties');
    const sizeMb = Number(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties)?.[1]);

    assert.ok(sizeMb >= MIN_DATABASE_SIZE_MB, `AsyncStorage_db_size_in_MB is ${sizeMb}`);
  },

  'android: a release build declares only the expected permissions'(directory) {
    assert.deepEqual(mergePermissions(directory, 'release').declared, RELEASE_PERMISSIONS);
  },

  'android: a release build blocks INTERNET, storage, overlays and push'(directory) {
    const { blocked } = mergePermissions(directory, 'release');

    assert.deepEqual(blocked, RELEASE_BLOCKED_PERMISSIONS);
  },

  'android: a development build keeps INTERNET for Metro'(directory) {
    const { declared } = mergePermissions(directory, 'debug');

    assert.ok(declared.includes('INTERNET'), `The debug permissions are ${declared.join(', ')}`);
  },
};
