// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';
import { NATIVE_STRINGS } from './plugins/nativeStrings';
import { getAndroidWidgetStrings, getWidgetStringName } from './plugins/withAndroidWidgetStrings';
import {
  ANDROID_WIDGET_NAMES,
  APP_NAME,
  IOS_WIDGET_NAME,
  URL_SCHEME,
  WIDGET_COLORS,
  WIDGET_FONTS,
} from './src/widgets/constants';

const APPLICATION_ID = 'app.freetimetracker';
const FONT_DIRECTORY = './node_modules/@expo-google-fonts/plus-jakarta-sans';
const englishStrings = NATIVE_STRINGS.en;

const locales = Object.fromEntries(
  Object.entries(NATIVE_STRINGS).map(([language, strings]) => [
    language,
    {
      ios: {
        NSCalendarsUsageDescription: strings.calendarPermission,
        NSCalendarsFullAccessUsageDescription: strings.calendarPermission,
        NSFaceIDUsageDescription: strings.faceIdPermission,
      },
      android: getAndroidWidgetStrings(strings),
    },
  ]),
);

const iosWidgetOptions = {
  bundleIdentifier: `${APPLICATION_ID}.widgets`,
  groupIdentifier: `group.${APPLICATION_ID}`,
  widgets: [
    {
      name: IOS_WIDGET_NAME,
      displayName: englishStrings.smallWidgetName,
      description: englishStrings.smallWidgetDescription,
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
    },
  ],
};

const androidWidgetOptions: WithAndroidWidgetsParams = {
  fonts: [
    `${FONT_DIRECTORY}/500Medium/${WIDGET_FONTS.medium}.ttf`,
    `${FONT_DIRECTORY}/700Bold/${WIDGET_FONTS.bold}.ttf`,
    `${FONT_DIRECTORY}/800ExtraBold/${WIDGET_FONTS.extraBold}.ttf`,
  ],
  widgets: [
    {
      name: ANDROID_WIDGET_NAMES.small,
      label: `@string/${getWidgetStringName(ANDROID_WIDGET_NAMES.small, 'label')}`,
      description: englishStrings.smallWidgetDescription,
      previewImage: './assets/widget-preview-small.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
    },
    {
      name: ANDROID_WIDGET_NAMES.medium,
      label: `@string/${getWidgetStringName(ANDROID_WIDGET_NAMES.medium, 'label')}`,
      description: englishStrings.mediumWidgetDescription,
      previewImage: './assets/widget-preview-medium.png',
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
    },
  ],
};

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'free-time-tracker',
  version,
  scheme: URL_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  experiments: { reactCompiler: true, typedRoutes: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: WIDGET_COLORS.background,
    },
    // Without it, Android 12 and later can deliver the focus target notification late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // Maven dependencies of expo-notifications declare these for push messages and attribution.
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  // Mods run in reverse order, so the local plugins come first to edit the output of the others.
  plugins: [
    './plugins/withoutPushEntitlement.ts',
    './plugins/withoutCloudBackup.ts',
    './plugins/withOfflineRelease.ts',
    './plugins/withStorageLimit.ts',
    './plugins/withAndroidWidgetStrings.ts',
    './plugins/withIosWidgetStrings.ts',
    ['expo-router', { root: 'src/app' }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: WIDGET_COLORS.background },
    ],
    ['expo-localization', { supportedLocales: Object.keys(NATIVE_STRINGS) }],
    [
      'expo-calendar',
      { calendarPermission: englishStrings.calendarPermission, remindersPermission: false },
    ],
    ['expo-local-authentication', { faceIDPermission: englishStrings.faceIdPermission }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#08745A' }],
    ['expo-widgets', iosWidgetOptions],
    ['react-native-android-widget', androidWidgetOptions],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
