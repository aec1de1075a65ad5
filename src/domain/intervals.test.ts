import { clipIntervals, isOverlapping, mergeIntervals } from './intervals';

function buildInterval(startTime: number, endTime: number) {
  return { startTime, endTime };
}

test('merges unsorted intervals that overlap', () => {
  expect(mergeIntervals([buildInterval(5, 20), buildInterval(0, 10)])).toEqual([
    { startTime: 0, endTime: 20 },
  ]);
});

test('merges an interval into one that contains it', () => {
  expect(mergeIntervals([buildInterval(0, 20), buildInterval(5, 10)])).toEqual([
    { startTime: 0, endTime: 20 },
  ]);
});

test('keeps adjacent intervals separate', () => {
  expect(mergeIntervals([buildInterval(0, 10), buildInterval(10, 20)])).toHaveLength(2);
});

test('does not mutate the merged intervals', () => {
  const firstInterval = buildInterval(0, 10);

  mergeIntervals([firstInterval, buildInterval(5, 20)]);

  expect(firstInterval.endTime).toBe(10);
});

test('does not treat adjacent intervals as overlapping', () => {
  expect(isOverlapping(buildInterval(0, 10), buildInterval(10, 20))).toBe(false);
});

test('clips to the bounds and omits an interval outside them', () => {
  expect(clipIntervals([buildInterval(0, 5), buildInterval(0, 30)], buildInterval(5, 20))).toEqual([
    { startTime: 5, endTime: 20 },
  ]);
});
