import { getById, groupBy, toggleValue, updateById } from './records';

test('throws an error that names an unknown ID', () => {
  expect(() => getById([{ id: 'a' }], 'b')).toThrow('No record has id b');
});

test('updates a record at its index', () => {
  const records = [
    { id: 'a', count: 1 },
    { id: 'b', count: 2 },
  ];

  expect(updateById(records, 'a', { count: 3 })).toEqual([
    { id: 'a', count: 3 },
    { id: 'b', count: 2 },
  ]);
});

test('groups items in the order of first occurrence', () => {
  expect([...groupBy([3, 2, 1], (value) => value % 2)]).toEqual([
    [1, [3, 1]],
    [0, [2]],
  ]);
});

test.each([
  [7, [6]],
  [5, [6, 7, 5]],
])('toggles %d in [6, 7]', (value, expected) => {
  expect(toggleValue([6, 7], value)).toEqual(expected);
});
