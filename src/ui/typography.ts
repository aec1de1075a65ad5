import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { use } from 'react';
import type { TextStyle } from 'react-native';

import { LayoutModeContext } from './layoutMode';

export const FONT_ASSETS = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

const MEDIUM = 'PlusJakartaSans_500Medium';
const BOLD = 'PlusJakartaSans_700Bold';
const EXTRA_BOLD = 'PlusJakartaSans_800ExtraBold';

export const TYPOGRAPHY = {
  display: { fontFamily: EXTRA_BOLD, fontSize: 56, lineHeight: 66, letterSpacing: -1.5 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  figure: { fontFamily: EXTRA_BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: BOLD, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: BOLD, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: BOLD, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

const NARROW_WINDOW_TYPOGRAPHY: typeof TYPOGRAPHY = {
  ...TYPOGRAPHY,
  display: { ...TYPOGRAPHY.display, fontSize: 45, lineHeight: 54 },
  title: { ...TYPOGRAPHY.title, fontSize: 24, lineHeight: 30 },
  figure: { ...TYPOGRAPHY.figure, fontSize: 19, lineHeight: 24 },
  heading: { ...TYPOGRAPHY.heading, fontSize: 15, lineHeight: 20 },
  body: { ...TYPOGRAPHY.body, fontSize: 14, lineHeight: 20 },
  bodyStrong: { ...TYPOGRAPHY.bodyStrong, fontSize: 14, lineHeight: 19 },
};

export function useTypography(): typeof TYPOGRAPHY {
  return use(LayoutModeContext) === 'narrowWindow' ? NARROW_WINDOW_TYPOGRAPHY : TYPOGRAPHY;
}

/** Running text scales to 200 %. Text that is already large scales less, as the system's does. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.2,
  title: 1.4,
  figure: 1.6,
  heading: 2,
  body: 2,
  bodyStrong: 2,
  caption: 2,
  captionStrong: 2,
  label: 1.3,
};
