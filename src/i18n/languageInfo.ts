import type { Language } from '@/domain/languages';

interface LanguageInfo {
  /** The name of the language in that language. */
  name: string;
  flag: string;
  /** Selects the formats if the device has no regional variant of the language. */
  defaultTag: string;
}

export const LANGUAGE_INFO: Record<Language, LanguageInfo> = {
  en: { name: 'English', flag: '🇬🇧', defaultTag: 'en-GB' },
  sk: { name: 'Slovenčina', flag: '🇸🇰', defaultTag: 'sk-SK' },
  cs: { name: 'Čeština', flag: '🇨🇿', defaultTag: 'cs-CZ' },
  de: { name: 'Deutsch', flag: '🇩🇪', defaultTag: 'de-DE' },
  es: { name: 'Español', flag: '🇪🇸', defaultTag: 'es-ES' },
  fr: { name: 'Français', flag: '🇫🇷', defaultTag: 'fr-FR' },
  it: { name: 'Italiano', flag: '🇮🇹', defaultTag: 'it-IT' },
  pl: { name: 'Polski', flag: '🇵🇱', defaultTag: 'pl-PL' },
  pt: { name: 'Português', flag: '🇵🇹', defaultTag: 'pt-PT' },
};
