import { AndroidConfig, type ConfigPlugin, withStringsXml } from 'expo/config-plugins';

import { ANDROID_WIDGET_NAMES } from '../src/widgets/constants';
import { NATIVE_STRINGS, type NativeStrings } from './nativeStrings';

/** Follows the name that react-native-android-widget gives to the description resource. */
export function getWidgetStringName(widgetName: string, field: 'label' | 'description'): string {
  return `widget_${widgetName.toLowerCase()}_${field}`;
}

export function getAndroidWidgetStrings(strings: NativeStrings): Record<string, string> {
  const { small, medium } = ANDROID_WIDGET_NAMES;
  return {
    [getWidgetStringName(small, 'label')]: strings.smallWidgetName,
    [getWidgetStringName(small, 'description')]: strings.smallWidgetDescription,
    [getWidgetStringName(medium, 'label')]: strings.mediumWidgetName,
    [getWidgetStringName(medium, 'description')]: strings.mediumWidgetDescription,
  };
}

/**
 * Declares the default values of the strings that `locales` translates. List it before
 * react-native-android-widget, which marks the descriptions as untranslatable.
 */
const withAndroidWidgetStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const items = Object.entries(getAndroidWidgetStrings(NATIVE_STRINGS.en)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

export default withAndroidWidgetStrings;
