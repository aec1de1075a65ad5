const LOCK_TIMEOUT_MS = 30_000;

export interface ClockReading {
  time: number;
  monotonicTime: number;
}

/**
 * Returns whether the time in the background requires authentication. Both clocks count, because
 * the monotonic clock stops while the device sleeps and the user can change the wall clock.
 */
export function shouldLock(background: ClockReading, foreground: ClockReading): boolean {
  const wallClockMs = foreground.time - background.time;
  const monotonicMs = foreground.monotonicTime - background.monotonicTime;
  return wallClockMs < 0 || Math.max(wallClockMs, monotonicMs) > LOCK_TIMEOUT_MS;
}
