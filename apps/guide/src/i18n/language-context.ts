import type { Language } from '@trails/content';
import { createContext, use } from 'react';
import { getTranslator, type Translator } from './translator';

export interface LanguageSelection {
  language: Language;
  setLanguage(language: Language): void;
}

export const LanguageContext = createContext<LanguageSelection | null>(null);

export function useLanguageSelection(): LanguageSelection {
  const selection = use(LanguageContext);
  if (!selection) throw new Error('useLanguageSelection requires a LanguageContext provider');
  return selection;
}

export function useTranslator(): Translator {
  return getTranslator(useLanguageSelection().language);
}
