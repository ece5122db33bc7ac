import { COUNTRY_CODES } from '../constants/countryCodes';
import { createI18n } from './createI18n';
import { getCountryName } from './getCountryName';

const { t } = createI18n('en');

it('has a name for every country that a redirect rule accepts', () => {
  expect(COUNTRY_CODES.filter(code => getCountryName(t, code) === code)).toEqual([]);
});

it('returns an unknown code as it is', () => {
  expect(getCountryName(t, 'ZZ')).toBe('ZZ');
});
