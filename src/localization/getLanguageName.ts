import type { TFunction } from 'i18next';

/** Returns "Portuguese (pt-BR)" for a tag with a region. An unknown tag is returned as it is. */
export function getLanguageName(t: TFunction, languageTag: string): string {
  const languageCode = /^[a-z]{2}(?=$|[-_])/i.exec(languageTag)?.[0];
  if (languageCode === undefined) {
    return languageTag;
  }
  const name: string = t(`languages.${languageCode.toLowerCase()}`, { defaultValue: languageTag });
  return languageCode === languageTag || name === languageTag ? name : `${name} (${languageTag})`;
}
