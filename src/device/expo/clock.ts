import type { Clock } from '../clock';

export function createSystemClock(): Clock {
  return {
    getTime: () => Date.now(),
    getMonotonicTime: () => performance.now(),
  };
}
