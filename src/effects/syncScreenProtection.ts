import type { Effect } from './effect';

export const syncScreenProtection: Effect<boolean> = {
  // Android mounts no overlay in the background, so there the lock needs the protection too.
  select: ({ settings }, { device }) =>
    settings.privacyCover || (settings.biometricLock && device.application.platform === 'android'),
  apply: (isEnabled, { screen }) => screen.setProtection(isEnabled),
};
