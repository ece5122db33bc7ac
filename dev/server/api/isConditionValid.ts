import { isIP } from 'node:net';
import type { FakeRedirectCondition, ServerSettings } from '../types';
import { hasFeature, type Feature } from '../versionFeatures';

interface ConditionType {
  feature: Feature;
  isValueValid: (value: string, settings: ServerSettings) => boolean;
}

const BASIC_DEVICES = ['android', 'ios', 'desktop'];
const EXTENDED_DEVICES = ['mobile', 'windows', 'macos', 'linux', 'chromeos'];
const BROWSERS = ['chrome', 'firefox', 'edge', 'safari', 'opera', 'android_browser'];

function isDevice(value: string, settings: ServerSettings): boolean {
  return (
    BASIC_DEVICES.includes(value) ||
    (EXTENDED_DEVICES.includes(value) && hasFeature(settings, 'extendedDevices'))
  );
}

/** Accepts an address, a CIDR block, or an IPv4 address with `*` for whole octets. */
function isAddressPattern(value: string): boolean {
  const [, address = '', prefixLength] = /^([^/]+)(?:\/(\d+))?$/.exec(value) ?? [];
  if (prefixLength === undefined) {
    return (
      isIP(
        address
          .split('.')
          .map(octet => (octet === '*' ? '0' : octet))
          .join('.'),
      ) !== 0
    );
  }
  return isIP(address) !== 0 && Number(prefixLength) <= (isIP(address) === 4 ? 32 : 128);
}

const isNonEmpty = (value: string): boolean => value !== '';
const isDate = (value: string): boolean => !Number.isNaN(Date.parse(value));

const CONDITION_TYPES = new Map<string, ConditionType>([
  ['device', { feature: 'redirectRules', isValueValid: isDevice }],
  ['language', { feature: 'redirectRules', isValueValid: isNonEmpty }],
  ['query-param', { feature: 'redirectRules', isValueValid: isNonEmpty }],
  ['ip-address', { feature: 'ipAddressCondition', isValueValid: isAddressPattern }],
  [
    'geolocation-country-code',
    { feature: 'geolocationConditions', isValueValid: value => /^[A-Z]{2}$/.test(value) },
  ],
  ['geolocation-city-name', { feature: 'geolocationConditions', isValueValid: isNonEmpty }],
  ['any-value-query-param', { feature: 'valuelessQueryConditions', isValueValid: () => true }],
  ['valueless-query-param', { feature: 'valuelessQueryConditions', isValueValid: () => true }],
  ['before-date', { feature: 'dateConditions', isValueValid: isDate }],
  ['after-date', { feature: 'dateConditions', isValueValid: isDate }],
  ['browser', { feature: 'browserCondition', isValueValid: value => BROWSERS.includes(value) }],
]);

export function isConditionValid(
  { type, matchValue }: FakeRedirectCondition,
  settings: ServerSettings,
): boolean {
  const conditionType = CONDITION_TYPES.get(type);
  return (
    conditionType !== undefined &&
    hasFeature(settings, conditionType.feature) &&
    conditionType.isValueValid(matchValue?.trim() ?? '', settings)
  );
}
