import type { Effect } from './effect';

export const syncScreenProtection: Effect<boolean> = {
  select: (data) => data.settings.privacyCover,
  apply: (isEnabled, { screen }) => screen.setProtection(isEnabled),
};
