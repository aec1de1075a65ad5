import { useEffect } from 'react';

import { useServices } from './services';

/** Hides the splash screen once the calling component is mounted. */
export function useHideSplashScreen(): void {
  const { application } = useServices().device;
  useEffect(() => application.hideSplashScreen(), [application]);
}
