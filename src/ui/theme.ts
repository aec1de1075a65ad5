import { createContext, use } from 'react';

const LIGHT_COLORS = {
  background: '#F5F4EF',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEBE4',
  surfaceSelected: '#FFFFFF',
  border: '#E3E2DA',
  text: '#14201C',
  textMuted: '#5A6661',
  accent: '#08745A',
  onAccent: '#FFFFFF',
  accentMuted: '#DCF3E9',
  freeTime: '#2BD9A0',
  hero: '#0C3B30',
  heroTrack: '#FFFFFF24',
  onHero: '#FFFFFF',
  onHeroMuted: '#A9D3C5',
  warning: '#8F5500',
  warningMuted: '#FCEFD6',
  danger: '#B9322A',
  dangerMuted: '#FBE6E3',
  onActivity: '#FFFFFF',
  controlOff: '#B5BAB4',
  toast: '#14201C',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0C1210',
  surface: '#171F1C',
  surfaceMuted: '#232D29',
  surfaceSelected: '#3A4742',
  border: '#29342F',
  text: '#EEF3F0',
  textMuted: '#9AA8A2',
  accent: '#4BE0AE',
  onAccent: '#06231B',
  accentMuted: '#12362B',
  hero: '#0F4235',
  warning: '#F5BE62',
  warningMuted: '#372A11',
  danger: '#FF8E84',
  dangerMuted: '#3A1B18',
  controlOff: '#4E5C56',
  toast: '#3A4742',
};

export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const RADII = { tile: 13, field: 16, card: 24, hero: 28, full: 999 };
export const SIZES = { target: 44, button: 54, tile: 40 };

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}

/** True inside a card or a sheet, where a control needs a muted background to stand out. */
export const OnSurfaceContext = createContext(false);

/** Returns the background of a neutral control for the view that contains it. */
export function useControlColor(): string {
  const colors = useColors();
  return use(OnSurfaceContext) ? colors.surfaceMuted : colors.surface;
}
