import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFile } from './withAndroidFile';

const RELEASE_MANIFEST_XML = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

/**
 * Removes the permissions that only development builds need, for Metro and the developer menu.
 * `android.blockedPermissions` would remove them from every build type.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withAndroidFile(config, {
    relativePath: 'app/src/release/AndroidManifest.xml',
    content: RELEASE_MANIFEST_XML,
  });

export default withOfflineRelease;
