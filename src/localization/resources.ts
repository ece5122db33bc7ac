import type { Language } from '../types/settings';
import { englishTranslations } from './translations/englishTranslations';

type Translations = typeof englishTranslations;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export const FALLBACK_LANGUAGE: Language = 'en';

export const resources = {
  en: { translation: englishTranslations },
} satisfies Partial<Record<Language, { translation: Translations }>>;
