import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { createFormatters, type Formatters } from '../localization/createFormatters';
import type { LocaleService } from '../types/deviceServices';

const formattersByLocale = new Map<string, Formatters>();

function getCachedFormatters(languageTag: string, locale: LocaleService): Formatters {
  const uses24HourClock = locale.uses24HourClock();
  // An Intl.DateTimeFormat keeps the time zone in which it was constructed.
  const cacheKey = [languageTag, uses24HourClock, locale.getTimeZone()].join();

  const formatters = formattersByLocale.get(cacheKey) ?? createFormatters(languageTag, uses24HourClock);
  formattersByLocale.set(cacheKey, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  const { locale } = useDeviceServices();
  const { language } = useTranslation().i18n;
  return useMemo(() => getCachedFormatters(language, locale), [language, locale]);
}
