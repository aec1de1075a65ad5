import { findArcAt, getArcs } from './donutGeometry';

const SIZE = 100;
const SEGMENTS = [
  { key: 'sleep', value: 360 },
  { key: 'work', value: 720 },
  { key: 'free', value: 360 },
];

describe('getArcs', () => {
  test('divides a full turn in proportion to the values', () => {
    expect(getArcs(SEGMENTS)).toEqual([
      { key: 'sleep', value: 360, start: 0, end: 0.25 },
      { key: 'work', value: 720, start: 0.25, end: 0.75 },
      { key: 'free', value: 360, start: 0.75, end: 1 },
    ]);
  });

  test('gives a single segment the full turn', () => {
    expect(getArcs([{ value: 5 }])).toEqual([{ value: 5, start: 0, end: 1 }]);
  });
});

describe('findArcAt', () => {
  test.each([
    ['at the top', 'sleep', { x: 50, y: 5 }],
    ['on the boundary at the right', 'work', { x: 95, y: 50 }],
    ['at the bottom', 'work', { x: 50, y: 95 }],
    ['just left of the top', 'free', { x: 49, y: 5 }],
    ['in the corner outside the ring', 'sleep', { x: 100, y: 0 }],
  ])('a point %s selects "%s"', (_position, expectedKey, point) => {
    expect(findArcAt(getArcs(SEGMENTS), point, SIZE)?.key).toBe(expectedKey);
  });

  test('a point in the hole selects no arc', () => {
    expect(findArcAt(getArcs(SEGMENTS), { x: 50, y: 26 }, SIZE)).toBeUndefined();
  });
});
