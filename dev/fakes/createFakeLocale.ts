import type { LocaleService } from '../../src/types/deviceServices';

export interface FakeLocale extends LocaleService {
  languageTags: string[];
  is24HourClock: boolean;
}

export function createFakeLocale(languageTags = ['en-US']): FakeLocale {
  const locale: FakeLocale = {
    languageTags,
    is24HourClock: false,
    getLanguageTags: () => locale.languageTags,
    // Not configurable, because it must agree with the local time that Date uses.
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: () => locale.is24HourClock,
  };
  return locale;
}
