import type { LocaleService } from '../../src/types/deviceServices';

export function createFakeLocale(languageTags = ['en-US'], is24HourClock = false): LocaleService {
  return {
    getLanguageTags: () => languageTags,
    // Not configurable, because it must agree with the local time that Date uses.
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: () => is24HourClock,
  };
}
