import { createInstance, type i18n } from 'i18next';

import { createCountFormatter } from './createFormatters';
import { resolveLanguage } from './resolveLanguage';
import { translationLoaders } from './resources';

/** The language of `languageTag` selects the translations, and its region the number format. */
export function createI18n(languageTag: string): i18n {
  const language = resolveLanguage([languageTag]);
  const instance = createInstance();
  // With inline `resources` and `initAsync: false`, the instance is ready before `init` returns.
  void instance.init({
    lng: languageTag,
    fallbackLng: language,
    resources: { [language]: { translation: translationLoaders[language]() } },
    initAsync: false,
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  // The built-in formatter constructs an Intl.NumberFormat for each distinct set of interpolated values.
  instance.services.formatter?.add('number', createCountFormatter(languageTag));
  return instance;
}
