// The app config and the scripts import this module, so it must not import anything.

export const APP_NAME = 'Free Time Tracker';
export const URL_SCHEME = 'freetime';

export const OVERVIEW_URL = `${URL_SCHEME}:///`;
export const FOCUS_PATH = '/focus';
export const FOCUS_URL = `${URL_SCHEME}://${FOCUS_PATH}`;

// The system stores these names with each placed widget: renaming one removes those widgets.
export const IOS_WIDGET_NAME = 'FreeTimeWidget';
export const ANDROID_WIDGET_NAMES = { small: 'FreeTimeSmall', medium: 'FreeTimeMedium' } as const;
export const FOCUS_ACTIVITY_NAME = 'FocusActivity';

export const WIDGET_COLORS = {
  background: '#0C3B30',
  text: '#FFFFFF',
  textMuted: '#A9D3C5',
  freeTime: '#2BD9A0',
  track: '#FFFFFF24',
} as const;

/** The base names of the font files that the app config copies into the Android project. */
export const WIDGET_FONTS = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;
