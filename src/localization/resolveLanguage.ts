import type { Language, LanguagePreference } from '../types/settings';
import { FALLBACK_LANGUAGE, resources } from './resources';

function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/-.*/, '').toLowerCase();
}

function hasTranslations(languageCode: string): languageCode is Language {
  return Object.keys(resources).includes(languageCode);
}

/** Returns the first translated language among `preference` and the phone's `languageTags`. */
export function resolveLanguage(preference: LanguagePreference, languageTags: string[]): Language {
  return [preference, ...languageTags.map(getLanguageCode)].find(hasTranslations) ?? FALLBACK_LANGUAGE;
}

/** Returns the phone's regional variant of `language`, such as `en-GB`, or `language` if it has none. */
export function resolveFormatLanguageTag(language: string, languageTags: string[]): string {
  return languageTags.find(languageTag => getLanguageCode(languageTag) === language) ?? language;
}
