import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

export const TranslateContext = createContext<TFunction | null>(null);

/** Shares one `useTranslation` result: that hook copies the i18next instance for every component. */
export function useTranslate(): TFunction {
  const t = use(TranslateContext);
  if (!t) throw new Error('useTranslate requires a TranslateContext provider');
  return t;
}
