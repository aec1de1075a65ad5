import { getDefaultColor } from './categories';

test('defaults to the colour of the category', () => {
  expect(getDefaultColor('work', ['#5B5FD6'])).toBe('#2B86E0');
});

test('gives the second activity of a category a different colour', () => {
  expect(getDefaultColor('work', ['#2B86E0'])).toBe('#A8694A');
});

test('gives the third activity of a category a third colour', () => {
  expect(getDefaultColor('work', ['#2B86E0', '#A8694A'])).toBe('#7D9426');
});

test('recognises a used colour in lower case', () => {
  expect(getDefaultColor('work', ['#2b86e0'])).toBe('#A8694A');
});
