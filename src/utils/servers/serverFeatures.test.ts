import { hasServerFeature, isServerVersionSupported } from './serverFeatures';

it.each([
  ['2.10.3', false],
  ['3.4.9', false],
  ['3.5.0', true],
  ['3.10.0', true],
  ['4.0.0-beta.1', true],
  ['10.0.0', true],
  ['latest', true],
  ['%SHLINK_VERSION%', true],
])('reports support for version %s as %s', (version, isSupported) => {
  expect(isServerVersionSupported(version)).toBe(isSupported);
});

describe.each([
  ['redirectRules', '3.7.4', '4.0.0'],
  ['missingLinkVisits', '3.7.4', '4.0.0'],
  ['ip-address', '4.1.1', '4.2.0'],
  ['domainFilter', '4.2.5', '4.3.0'],
  ['geolocation-country-code', '4.2.5', '4.3.0'],
  ['valueless-query-param', '4.4.6', '4.5.0'],
  ['extendedDeviceTypes', '4.4.6', '4.5.0'],
  ['before-date', '4.6.0', '5.0.0'],
  ['browser', '5.0.2', '5.1.0'],
] as const)('the feature %s', (feature, previousVersion, firstVersion) => {
  it(`is absent in ${previousVersion}`, () => {
    expect(hasServerFeature(previousVersion, feature)).toBe(false);
  });

  it.each([firstVersion, 'latest'])('is present in %s', version => {
    expect(hasServerFeature(version, feature)).toBe(true);
  });
});
