export const LANGUAGES = ['en', 'sk', 'cs', 'de', 'es', 'fr', 'it', 'pl', 'pt'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the supported language of a BCP 47 tag. */
export function findLanguage(languageTag: string): Language | undefined {
  const languageCode = languageTag.toLowerCase().split('-')[0];
  return LANGUAGES.find((language) => language === languageCode);
}

/** Returns the first supported language of `languageTags`, else English. */
export function getDefaultLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(findLanguage).find((language) => language !== undefined) ?? 'en';
}
