import type { Clock } from '@/device/clock';

/** Wednesday, 13 January 2027, 09:41 in the local time zone. */
export const DEFAULT_TIME = new Date(2027, 0, 13, 9, 41).getTime();

/** A clock that moves only when a test moves it. */
export function createFakeClock(initialTime = DEFAULT_TIME) {
  let time = initialTime;
  let monotonicTime = 0;
  const clock: Clock = { getTime: () => time, getMonotonicTime: () => monotonicTime };
  return {
    ...clock,
    advanceBy(durationMs: number) {
      time += durationMs;
      monotonicTime += durationMs;
    },
    /** Changes the wall clock only, as the user or a sleeping device does. */
    setTime(nextTime: number | Date) {
      time = Number(nextTime);
    },
  };
}

export function createIdGenerator(prefix = 'id') {
  let count = 0;
  return () => `${prefix}-${(count += 1)}`;
}
