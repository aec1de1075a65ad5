export const CATEGORIES = [
  'sleep',
  'work',
  'study',
  'commute',
  'chores',
  'care',
  'social_media',
  'leisure',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_COLORS: Record<Category, string> = {
  sleep: '#5B5FD6',
  work: '#2B86E0',
  study: '#9455D8',
  commute: '#C98208',
  chores: '#E5692F',
  care: '#C257B8',
  social_media: '#E5486C',
  leisure: '#1B9AAE',
  other: '#74818F',
};

/** Colours that no category defaults to. None is mint, which is reserved for free time. */
const ALTERNATE_COLORS = [
  '#A8694A',
  '#7D9426',
  '#3F6BA8',
  '#B8456F',
  '#7A6BB0',
  '#9C8A3A',
  '#CF4B3C',
  '#4F8794',
  '#A06C97',
] as const;

export const ACTIVITY_COLORS: readonly string[] = [
  ...Object.values(CATEGORY_COLORS),
  ...ALTERNATE_COLORS,
];

/** Returns the category's colour if it is unused, else the least used alternate colour. */
export function getDefaultColor(category: Category, usedColors: readonly string[]): string {
  const countUses = (color: string) =>
    usedColors.filter((usedColor) => usedColor.toUpperCase() === color).length;
  if (countUses(CATEGORY_COLORS[category]) === 0) return CATEGORY_COLORS[category];
  return ALTERNATE_COLORS.reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}
