import { BUILT_IN_KEYS } from '@/domain/builtInActivities';
import { type Language, LANGUAGES } from '@/domain/languages';

import { createBuiltInNameGetter } from './activityName';
import { createI18n, setLanguage } from './i18n';
import { LANGUAGE_INFO } from './languageInfo';

/** The CLDR cardinal plural categories. */
const PLURAL_FORMS: Record<Language, string[]> = {
  en: ['one', 'other'],
  sk: ['one', 'few', 'many', 'other'],
  cs: ['one', 'few', 'many', 'other'],
  de: ['one', 'other'],
  es: ['one', 'many', 'other'],
  fr: ['one', 'many', 'other'],
  it: ['one', 'many', 'other'],
  pl: ['one', 'few', 'many', 'other'],
  pt: ['one', 'many', 'other'],
};

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

interface Bundle {
  [key: string]: string | Bundle;
}

function createI18nWithLanguage(language: Language) {
  const i18n = createI18n();
  setLanguage(i18n, language);
  return i18n;
}

function flattenBundle(bundle: Bundle, prefix = ''): [key: string, text: string][] {
  return Object.entries(bundle).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenBundle(value, `${prefix}${key}.`),
  );
}

/** Returns the texts of `language` by dotted key, without the English fallback. */
function loadTexts(language: Language): Map<string, string> {
  const bundle = createI18nWithLanguage(language).getResourceBundle(language, 'translation');
  return new Map(flattenBundle(bundle));
}

const ENGLISH_TEXTS = loadTexts('en');
const SIMPLE_KEYS = [...ENGLISH_TEXTS.keys()].filter((key) => !PLURAL_SUFFIX.test(key));

/** Returns each English plural key in each plural form of `language`. */
function listPluralKeys(language: Language): string[] {
  return [...ENGLISH_TEXTS.keys()]
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) => PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));
}

/** A plural form that English lacks, such as `_few`, maps to the English `_other` form. */
function getEnglishText(key: string): string {
  return ENGLISH_TEXTS.get(key) ?? ENGLISH_TEXTS.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
}

function listPlaceholders(text: string): string[] {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

function listBuiltInNames(language: Language): string[] {
  return BUILT_IN_KEYS.map(createBuiltInNameGetter(createI18nWithLanguage(language).t));
}

describe.each(LANGUAGES)('the %s bundle', (language) => {
  const texts = loadTexts(language);

  it('has a text for every English key', () => {
    const missingKeys = SIMPLE_KEYS.filter((key) => !texts.get(key));

    expect(missingKeys).toEqual([]);
  });

  it('has a text for every plural form of the language', () => {
    const missingKeys = listPluralKeys(language).filter((key) => !texts.get(key));

    expect(missingKeys).toEqual([]);
  });

  it('has no surplus key', () => {
    const expectedKeys = [...SIMPLE_KEYS, ...listPluralKeys(language)];

    const surplusKeys = [...texts.keys()].filter((key) => !expectedKeys.includes(key));

    expect(surplusKeys).toEqual([]);
  });

  it('has the same placeholders as English', () => {
    const mismatchedTexts = [...texts].filter(
      ([key, text]) =>
        listPlaceholders(text).join() !== listPlaceholders(getEnglishText(key)).join(),
    );

    expect(mismatchedTexts).toEqual([]);
  });

  it('has unique built-in activity names, ignoring case', () => {
    const names = listBuiltInNames(language).map((name) => name.toLowerCase());

    const duplicateNames = names.filter((name, index) => names.indexOf(name) !== index);

    expect(duplicateNames).toEqual([]);
  });

  it('has built-in activity names of at most 30 characters', () => {
    const overlongNames = listBuiltInNames(language).filter((name) => name.length > 30);

    expect(overlongNames).toEqual([]);
  });
});

describe('plural selection', () => {
  it('runs on the Intl.PluralRules polyfill', () => {
    expect(Intl.PluralRules).toHaveProperty('polyfill', true);
  });

  it.each([
    ['sk', 1, '1 potvrdený deň'],
    ['sk', 2, '2 potvrdené dni'],
    ['sk', 5, '5 potvrdených dní'],
    ['cs', 1, '1 potvrzený den'],
    ['cs', 2, '2 potvrzené dny'],
    ['cs', 5, '5 potvrzených dní'],
    ['pl', 1, '1 potwierdzony dzień'],
    ['pl', 2, '2 potwierdzone dni'],
    ['pl', 5, '5 potwierdzonych dni'],
  ] as const)('selects the %s form for a count of %i', (language, count, expectedText) => {
    const { t } = createI18nWithLanguage(language);

    expect(t('review.confirmedDays', { count })).toBe(expectedText);
  });
});

describe('bundle loading', () => {
  it('loads only English by default', () => {
    expect(Object.keys(createI18n().store.data)).toEqual(['en']);
  });

  it('loads only English and the selected language', () => {
    expect(Object.keys(createI18nWithLanguage('sk').store.data)).toEqual(['en', 'sk']);
  });
});

describe('the language list', () => {
  it('names each language in that language', () => {
    expect(LANGUAGES.map((language) => LANGUAGE_INFO[language].name)).toEqual([
      'English',
      'Slovenčina',
      'Čeština',
      'Deutsch',
      'Español',
      'Français',
      'Italiano',
      'Polski',
      'Português',
    ]);
  });

  it('shows the Slovak flag for Slovenčina', () => {
    expect(LANGUAGE_INFO.sk).toMatchObject({ name: 'Slovenčina', flag: '🇸🇰' });
  });
});
