import { getDefaultLanguage } from './languages';

test('defaults to the first supported device language', () => {
  expect(getDefaultLanguage(['ja-JP', 'sk-SK', 'de-DE'])).toBe('sk');
});

test('ignores the region and the case of a language tag', () => {
  expect(getDefaultLanguage(['PT-br'])).toBe('pt');
});

test('defaults to English if no device language is supported', () => {
  expect(getDefaultLanguage(['ja-JP', 'ko'])).toBe('en');
});
