import { type ColorName, COLORS } from './theme';
import { TONES } from './tones';

const NEUTRAL_BACKGROUNDS: ColorName[] = ['background', 'surface', 'surfaceMuted'];

/** The backgrounds on which the screens put each text colour. */
const BACKGROUNDS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  text: [...NEUTRAL_BACKGROUNDS, 'surfaceSelected', 'accentMuted'],
  textMuted: [...NEUTRAL_BACKGROUNDS, 'accentMuted'],
  accent: NEUTRAL_BACKGROUNDS,
  warning: ['background', 'surface'],
  danger: ['background', 'surface'],
  background: ['text'],
  onAccent: ['accent'],
  onHero: ['hero', 'toast'],
  onHeroMuted: ['hero'],
  freeTime: ['hero', 'toast'],
};

const COLOR_PAIRS = [
  ...Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([foreground, backgrounds]) =>
    backgrounds.map((background) => ({ foreground: foreground as ColorName, background })),
  ),
  ...Object.values(TONES),
];

/** Returns the relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const getChannel = (index: number) => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('#777777 on white has the reference contrast ratio of 4.48', () => {
  expect(getContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(['light', 'dark'] as const)('the %s theme', (colorScheme) => {
  const colors = COLORS[colorScheme];

  test.each(COLOR_PAIRS)(
    '$foreground on $background has a contrast ratio of at least 4.5',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
