import type { Language } from '../types/settings';
import { englishTranslations } from './translations/englishTranslations';
import { germanTranslations } from './translations/germanTranslations';
import { spanishTranslations } from './translations/spanishTranslations';

type Translations = typeof englishTranslations;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export const FALLBACK_LANGUAGE: Language = 'en';

/** Metro inlines imports, so a language's files are evaluated only when its function is called. */
export const translationLoaders: Record<Language, () => Translations> = {
  en: () => englishTranslations,
  de: () => germanTranslations,
  es: () => spanishTranslations,
};
