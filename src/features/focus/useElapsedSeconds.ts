import { useSyncExternalStore } from 'react';

import { getElapsedMs } from '@/domain/focusTime';
import type { FocusSession } from '@/domain/schemas';
import { useServices } from '@/features/shared/services';

const POLL_INTERVAL_MS = 200;

function subscribeToTicks(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Renders the calling component once a second. The time is derived, so a tick writes nothing. */
export function useElapsedSeconds(session: FocusSession): number {
  const { clock } = useServices().device;
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.floor(getElapsedMs(session, clock.getTime()) / 1000),
  );
}
