import { createInstance, type i18n } from 'i18next';

import type { Language } from '../types/settings';
import { FALLBACK_LANGUAGE, resources } from './resources';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With inline `resources` and `initAsync: false`, the instance is ready before `init` returns.
  void instance.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources,
    initAsync: false,
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}
