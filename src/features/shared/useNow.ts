import { useEffect, useState } from 'react';

import { MS_PER_MINUTE } from '@/domain/dates';

import { useAppState, useServices } from './services';
import { useOnForeground } from './useOnForeground';

/** Returns the Unix time, refreshed each minute, after each commit and on return to the app. */
export function useNow(): number {
  const { clock } = useServices().device;
  const commitCount = useAppState((state) => state.commitCount);
  const [reading, setReading] = useState(() => ({ now: clock.getTime(), commitCount }));
  if (reading.commitCount !== commitCount) setReading({ now: clock.getTime(), commitCount });

  useOnForeground(() => setReading({ now: clock.getTime(), commitCount }));
  useEffect(() => {
    const intervalId = setInterval(
      () => setReading({ now: clock.getTime(), commitCount }),
      MS_PER_MINUTE,
    );
    return () => clearInterval(intervalId);
  }, [clock, commitCount]);
  return reading.now;
}
