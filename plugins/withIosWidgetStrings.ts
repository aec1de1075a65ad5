import { type ConfigPlugin, withXcodeProject, type XcodeProject } from 'expo/config-plugins';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { NATIVE_STRINGS } from './nativeStrings';

/** The name that expo-widgets gives to the extension's target, group and directory. */
const TARGET_NAME = 'ExpoWidgetsTarget';
const CATALOG_NAME = 'Localizable.xcstrings';
const GALLERY_FIELDS = ['smallWidgetName', 'smallWidgetDescription'] as const;

/** The generated Swift code passes the English text as a literal, which SwiftUI uses as the key. */
function buildStringCatalog() {
  const entries = GALLERY_FIELDS.map((field) => {
    const localizations = Object.entries(NATIVE_STRINGS).map(([language, strings]) => [
      language,
      { stringUnit: { state: 'translated', value: strings[field] } },
    ]);
    return [NATIVE_STRINGS.en[field], { localizations: Object.fromEntries(localizations) }];
  });
  return { sourceLanguage: 'en', strings: Object.fromEntries(entries), version: '1.0' };
}

function addCatalogToTarget(project: XcodeProject): void {
  if (project.hasFile(CATALOG_NAME)) return;

  const file = project.addFile(CATALOG_NAME, project.findPBXGroupKey({ name: TARGET_NAME }), {
    lastKnownFileType: 'text.json.xcstrings',
  });
  // `addBuildPhase` reuses this build file; without one it creates a second, untyped reference.
  project.addToPbxBuildFileSection({ ...file, uuid: project.generateUuid() });
  // expo-widgets creates the target without a resources phase.
  const targetKey = project.findTargetKey(TARGET_NAME);
  project.addBuildPhase([CATALOG_NAME], 'PBXResourcesBuildPhase', 'Resources', targetKey);
  Object.keys(NATIVE_STRINGS).forEach((language) => project.addKnownRegion(language));
}

/** Translates the widget gallery entry. List it before expo-widgets, which creates the target. */
const withIosWidgetStrings: ConfigPlugin = (config) =>
  withXcodeProject(config, async (modConfig) => {
    const { platformProjectRoot } = modConfig.modRequest;
    await writeFile(
      path.join(platformProjectRoot, TARGET_NAME, CATALOG_NAME),
      JSON.stringify(buildStringCatalog(), null, 2),
    );
    addCatalogToTarget(modConfig.modResults);
    return modConfig;
  });

export default withIosWidgetStrings;
