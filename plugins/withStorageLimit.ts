import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** The default is 6 MB. An import of a 50 MB backup holds the previous and the new data at once. */
const DATABASE_SIZE_MB = 200;

/** Raises the size limit of the AsyncStorage database on Android. */
const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });

export default withStorageLimit;
