import type { Language, LanguagePreference } from '../types/settings';
import { FALLBACK_LANGUAGE, translationLoaders } from './resources';

function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/-.*/, '').toLowerCase();
}

function hasTranslations(languageCode: string): languageCode is Language {
  return Object.keys(translationLoaders).includes(languageCode);
}

/** Returns the first translated language among `languageTags`. */
export function resolveLanguage(languageTags: string[]): Language {
  return languageTags.map(getLanguageCode).find(hasTranslations) ?? FALLBACK_LANGUAGE;
}

/** Returns the app's language in the phone's regional variant, such as `en-GB`, if the phone has one. */
export function resolveLanguageTag(preference: LanguagePreference, phoneLanguageTags: string[]): string {
  const language = preference === 'system' ? resolveLanguage(phoneLanguageTags) : preference;
  return phoneLanguageTags.find(languageTag => getLanguageCode(languageTag) === language) ?? language;
}
