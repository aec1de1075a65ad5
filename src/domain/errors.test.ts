import { DayOverflowError } from './errors';

test('exposes the excess minutes of a day', () => {
  expect(new DayOverflowError(20).excessMinutes).toBe(20);
});
