import { clamp, parseDecimal, parseDuration, roundToStep } from './numbers';

describe('parseDecimal', () => {
  test.each([
    ['38,5', 38.5],
    ['38.5', 38.5],
    [' 38 ', 38],
    ['38,', 38],
    [',5', 0.5],
    ['0', 0],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each(['', ' ', ',', 'abc', '-1', '1e3', '0x10', '1,000.5', '1,2,3', '3 8', 'Infinity'])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('parseDuration', () => {
  test.each([
    ['3', '30', 210],
    ['', '45', 45],
    ['8', '', 480],
    ['', '', 0],
    ['1,5', '', 90],
    ['', '90', 90],
    ['0.33', '', 20],
  ])('parses %j hours and %j minutes as %d minutes', (hourText, minuteText, expected) => {
    expect(parseDuration(hourText, minuteText)).toBe(expected);
  });

  test.each([
    ['x', '30'],
    ['1', '-5'],
  ])('rejects %j hours and %j minutes', (hourText, minuteText) => {
    expect(parseDuration(hourText, minuteText)).toBeNull();
  });
});

test.each([
  [-1, 0],
  [4, 4],
  [11, 10],
])('clamps %d to %d in the range 0 to 10', (value, expected) => {
  expect(clamp(value, 0, 10)).toBe(expected);
});

test.each([
  [77.4, 75],
  [77.5, 80],
])('rounds %d to %d with a step of 5', (value, expected) => {
  expect(roundToStep(value, 5)).toBe(expected);
});
