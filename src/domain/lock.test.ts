import { shouldLock } from './lock';

const background = { time: 1_000_000, monotonicTime: 5_000 };

function readClocksAfter(wallClockMs: number, monotonicMs: number) {
  return {
    time: background.time + wallClockMs,
    monotonicTime: background.monotonicTime + monotonicMs,
  };
}

test('does not lock after 30 seconds in the background', () => {
  expect(shouldLock(background, readClocksAfter(30_000, 30_000))).toBe(false);
});

test('locks after 31 seconds in the background', () => {
  expect(shouldLock(background, readClocksAfter(31_000, 31_000))).toBe(true);
});

test('locks if the wall clock went backwards', () => {
  expect(shouldLock(background, readClocksAfter(-1, 1_000))).toBe(true);
});

test('locks after 40 seconds of sleep, which stops the monotonic clock', () => {
  expect(shouldLock(background, readClocksAfter(40_000, 1_000))).toBe(true);
});

test('locks if the wall clock was set back to hide the timeout', () => {
  expect(shouldLock(background, readClocksAfter(1_000, 40_000))).toBe(true);
});
