import type { Category } from './categories';

/** The activities that templates use and the picker suggests, in the order of suggestion. */
export const BUILT_IN_CATEGORIES = {
  sleep: 'sleep',
  work: 'work',
  commute: 'commute',
  meals: 'chores',
  personalCare: 'care',
  study: 'study',
  socialMedia: 'social_media',
  chores: 'chores',
  family: 'care',
  exercise: 'leisure',
  childcare: 'care',
  errands: 'other',
  calendarBusy: 'other',
} as const satisfies Record<string, Category>;

export type BuiltInKey = keyof typeof BUILT_IN_CATEGORIES;

export const BUILT_IN_KEYS = Object.keys(BUILT_IN_CATEGORIES) as BuiltInKey[];

/** Returns the name of a built-in activity in the app language. */
export type GetBuiltInName = (key: BuiltInKey) => string;
