export const MINIMUM_SERVER_VERSION = '3.5';

/** The keys are Shlink's condition types. */
const CONDITION_MINIMUM_VERSIONS = {
  device: '4.0',
  language: '4.0',
  'query-param': '4.0',
  'ip-address': '4.2',
  'geolocation-country-code': '4.3',
  'geolocation-city-name': '4.3',
  'any-value-query-param': '4.5',
  'valueless-query-param': '4.5',
  'before-date': '5.0',
  'after-date': '5.0',
  browser: '5.1',
};

const FEATURE_MINIMUM_VERSIONS = {
  redirectRules: '4.0',
  missingLinkVisits: '4.0',
  domainFilter: '4.3',
  /** The `device` values other than `android`, `ios` and `desktop`. */
  extendedDeviceTypes: '4.5',
  ...CONDITION_MINIMUM_VERSIONS,
};

export type RedirectConditionType = keyof typeof CONDITION_MINIMUM_VERSIONS;

export type ServerFeature = keyof typeof FEATURE_MINIMUM_VERSIONS;

export const REDIRECT_CONDITION_TYPES = Object.keys(CONDITION_MINIMUM_VERSIONS) as RedirectConditionType[];

function parseVersion(version: string): { major: number; minor: number } | null {
  const match = /^v?(\d+)\.(\d+)/.exec(version);
  return match && { major: Number(match[1]), minor: Number(match[2]) };
}

/** A development build reports a version such as `latest`, which counts as the newest. */
function isVersionAtLeast(version: string, minimumVersion: string): boolean {
  const actual = parseVersion(version);
  const minimum = parseVersion(minimumVersion);
  if (!actual || !minimum) return true;
  return actual.major === minimum.major ? actual.minor >= minimum.minor : actual.major > minimum.major;
}

export function hasServerFeature(version: string, feature: ServerFeature): boolean {
  return isVersionAtLeast(version, FEATURE_MINIMUM_VERSIONS[feature]);
}

export function isServerVersionSupported(version: string): boolean {
  return isVersionAtLeast(version, MINIMUM_SERVER_VERSION);
}
