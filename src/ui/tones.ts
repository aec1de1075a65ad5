import type { ColorName } from './theme';

/** Amber states a fact, such as exceeding a plan. Red is for errors and deletion. */
export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  accent: { background: 'accentMuted', foreground: 'accent' },
  warning: { background: 'warningMuted', foreground: 'warning' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
