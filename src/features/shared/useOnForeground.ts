import { useEffect, useEffectEvent } from 'react';

import { useServices } from './services';

/** Calls `listener` each time the user returns to the app. */
export function useOnForeground(listener: () => void): void {
  const { application } = useServices().device;
  const callListener = useEffectEvent(listener);
  useEffect(
    () =>
      application.subscribeToStatus((status) => {
        if (status === 'active') callListener();
      }),
    [application],
  );
}
