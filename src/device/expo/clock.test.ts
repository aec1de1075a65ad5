import { createSystemClock } from './clock';

const clock = createSystemClock();

beforeEach(() => jest.useFakeTimers({ now: 5000 }));
afterEach(() => jest.useRealTimers());

test('the time follows a change of the system clock', () => {
  jest.setSystemTime(1000);

  expect(clock.getTime()).toBe(1000);
});

test('the monotonic time ignores a change of the system clock', () => {
  const startTime = clock.getMonotonicTime();

  jest.setSystemTime(1000);
  jest.advanceTimersByTime(30);

  expect(clock.getMonotonicTime() - startTime).toBe(30);
});
