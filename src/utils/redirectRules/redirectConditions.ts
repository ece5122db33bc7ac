import {
  hasServerFeature,
  REDIRECT_CONDITION_TYPES,
  type RedirectConditionType,
} from '../servers/serverFeatures';

const BASIC_DEVICES = ['android', 'ios', 'desktop'] as const;
export const DEVICES = [...BASIC_DEVICES, 'mobile', 'windows', 'macos', 'linux', 'chromeos'] as const;
export const BROWSERS = ['chrome', 'firefox', 'edge', 'safari', 'opera', 'android_browser'] as const;

export function listDevices(serverVersion: string): readonly (typeof DEVICES)[number][] {
  return hasServerFeature(serverVersion, 'extendedDeviceTypes') ? DEVICES : BASIC_DEVICES;
}

export function isKnownConditionType(type: string): type is RedirectConditionType {
  return REDIRECT_CONDITION_TYPES.some(knownType => knownType === type);
}

export function hasMatchKey(type: string): boolean {
  return ['query-param', 'any-value-query-param', 'valueless-query-param'].includes(type);
}
