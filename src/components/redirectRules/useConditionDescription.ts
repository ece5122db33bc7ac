import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { getCountryName } from '../../localization/getCountryName';
import { getLanguageName } from '../../localization/getLanguageName';
import type { RedirectCondition } from '../../types/redirectRules';
import { BROWSERS, DEVICES, isKnownConditionType } from '../../utils/redirectRules/redirectConditions';

/** Returns a function that puts a condition in plain words. An unknown type or value is shown as it is stored. */
export function useConditionDescription(): (condition: RedirectCondition) => string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return ({ type, matchKey, matchValue }) => {
    if (!isKnownConditionType(type)) {
      return t('redirectRules.descriptions.unknown', {
        value: [type, matchKey, matchValue].filter(Boolean).join(' · '),
      });
    }
    const device = DEVICES.find(item => type === 'device' && item === matchValue);
    if (device) {
      return t(`redirectRules.devices.${device}`);
    }
    const browser = BROWSERS.find(item => type === 'browser' && item === matchValue);
    if (browser) {
      return t('redirectRules.descriptions.browser', { value: t(`redirectRules.browsers.${browser}`) });
    }
    const value = matchValue ?? '';
    if (type === 'geolocation-country-code') {
      return t(`redirectRules.descriptions.${type}`, { value: getCountryName(t, value) });
    }
    if (type === 'language') {
      return t(`redirectRules.descriptions.${type}`, { value: getLanguageName(t, value) });
    }
    const isDate = (type === 'before-date' || type === 'after-date') && !Number.isNaN(Date.parse(value));
    return t(`redirectRules.descriptions.${type}`, {
      key: matchKey ?? '',
      value: isDate ? formatDateTime(value) : value,
    });
  };
}
