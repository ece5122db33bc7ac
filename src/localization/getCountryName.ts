import type { TFunction } from 'i18next';

/** Hermes has no `Intl.DisplayNames`, so the names are translations. An unknown code is returned as it is. */
export function getCountryName(t: TFunction, countryCode: string): string {
  return t(`countries.${countryCode}`, { defaultValue: countryCode });
}
