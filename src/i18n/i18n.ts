// Hermes has no `Intl.PluralRules`, without which i18next picks wrong Slavic plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/domain/languages';

import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** A bundle is evaluated when its language is first selected. */
const BUNDLE_LOADERS: Record<Language, () => object> = {
  en: () => en,
  sk: () => require('./locales/sk.json'),
  cs: () => require('./locales/cs.json'),
  de: () => require('./locales/de.json'),
  es: () => require('./locales/es.json'),
  fr: () => require('./locales/fr.json'),
  it: () => require('./locales/it.json'),
  pl: () => require('./locales/pl.json'),
  pt: () => require('./locales/pt.json'),
};

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en } },
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** Takes effect synchronously, because every bundle is part of the app. */
export function setLanguage(i18n: I18n, language: Language): void {
  if (i18n.language === language) return;
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', BUNDLE_LOADERS[language]());
  }
  void i18n.changeLanguage(language);
}
