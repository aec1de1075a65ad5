import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';

import { type Checks, LANGUAGES, readText } from './check';

const APP_DIRECTORY = 'ios/FreeTimeTracker';
const APP_PLIST = `${APP_DIRECTORY}/Info.plist`;
const APP_ENTITLEMENTS = `${APP_DIRECTORY}/FreeTimeTracker.entitlements`;
const EXTENSION_NAME = 'ExpoWidgetsTarget';
const EXTENSION_DIRECTORY = `ios/${EXTENSION_NAME}`;
const EXTENSION_PLIST = `${EXTENSION_DIRECTORY}/Info.plist`;
const EXTENSION_ENTITLEMENTS = `${EXTENSION_DIRECTORY}/${EXTENSION_NAME}.entitlements`;
const APP_GROUP = 'group.app.freetimetracker';
const PROMPT_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSFaceIDUsageDescription',
];

/** Returns the boolean, the string or the first array item that follows `key`. */
function readPlistValue(directory: string, plistPath: string, key: string): string | undefined {
  const pattern = `<key>${key}</key>\\s*(?:<array>\\s*)?(?:<(true|false)/>|<string>(.*?)</string>)`;
  const match = new RegExp(pattern).exec(readText(directory, plistPath));
  return match?.[1] ?? match?.[2];
}

function readPrompt(directory: string, language: string, key: string): string | undefined {
  const strings = readText(
    directory,
    APP_DIRECTORY,
    `Supporting/${language}.lproj/InfoPlist.strings`,
  );
  return new RegExp(`^${key} = "([^"]+)";$`, 'm').exec(strings)?.[1];
}

export const IOS_CHECKS: Checks = {
  'ios: the widget extension has a small and a medium widget'(directory) {
    const project = IOSConfig.XcodeUtils.getPbxproj(directory);

    assert.equal(
      project.pbxTargetByName(EXTENSION_NAME)?.productType,
      '"com.apple.product-type.app-extension"',
    );
    assert.match(
      readText(directory, EXTENSION_DIRECTORY, 'FreeTimeWidget.swift'),
      /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/,
    );
  },

  'ios: the widget gallery entry is translated'(directory) {
    const project = IOSConfig.XcodeUtils.getPbxproj(directory);
    const resourcesPhase = project.pbxResourcesBuildPhaseObj(project.findTargetKey(EXTENSION_NAME));
    const buildFile = project.pbxBuildFileSection()[resourcesPhase.files[0].value];
    const catalog = JSON.parse(
      readText(directory, EXTENSION_DIRECTORY, 'Localizable.xcstrings'),
    ) as {
      strings: Record<string, { localizations: object }>;
    };
    const widgetSource = readText(directory, EXTENSION_DIRECTORY, 'FreeTimeWidget.swift');
    const keys = [
      ...widgetSource.matchAll(/\.(?:configurationDisplayName|description)\("(.+)"\)/g),
    ];

    assert.equal(
      project.pbxFileReferenceSection()[buildFile.fileRef].lastKnownFileType,
      'text.json.xcstrings',
    );
    assert.deepEqual(
      keys.map(([, key = '']) => Object.keys(catalog.strings[key]?.localizations ?? {})),
      [LANGUAGES, LANGUAGES],
    );
  },

  'ios: the app and the extension share the app group'(directory) {
    for (const plistPath of [APP_ENTITLEMENTS, EXTENSION_ENTITLEMENTS]) {
      const key = 'com.apple.security.application-groups';
      assert.equal(readPlistValue(directory, plistPath, key), APP_GROUP);
    }
    for (const plistPath of [APP_PLIST, EXTENSION_PLIST]) {
      const key = 'ExpoWidgetsAppGroupIdentifier';
      assert.equal(readPlistValue(directory, plistPath, key), APP_GROUP);
    }
  },

  'ios: live activities are supported'(directory) {
    assert.equal(readPlistValue(directory, APP_PLIST, 'NSSupportsLiveActivities'), 'true');
    assert.match(readText(directory, EXTENSION_DIRECTORY, 'index.swift'), /WidgetLiveActivity\(\)/);
  },

  'ios: the app asks only for the calendar and Face ID'(directory) {
    const keys = readText(directory, APP_PLIST).match(/NS\w+UsageDescription/g) ?? [];

    // A build phase of expo-dev-launcher removes the local network prompt from release builds.
    assert.deepEqual([...keys].sort(), [...PROMPT_KEYS, 'NSLocalNetworkUsageDescription']);
  },

  'ios: each permission prompt has a distinct text in each language'(directory) {
    for (const key of PROMPT_KEYS) {
      const prompts = LANGUAGES.map((language) => readPrompt(directory, language, key));
      const distinctPrompts = new Set(prompts.filter((prompt) => prompt !== undefined));
      assert.equal(distinctPrompts.size, LANGUAGES.length, `${key} lacks a translation`);
    }
  },

  'ios: there is no push entitlement'(directory) {
    for (const plistPath of [APP_ENTITLEMENTS, EXTENSION_ENTITLEMENTS]) {
      assert.equal(readPlistValue(directory, plistPath, 'aps-environment'), undefined);
    }
  },

  'ios: app data is excluded from iCloud backups'(directory) {
    assert.equal(readPlistValue(directory, APP_PLIST, 'RCTAsyncStorageExcludeFromBackup'), 'true');
  },
};
