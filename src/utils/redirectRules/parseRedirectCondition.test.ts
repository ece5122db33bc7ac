import { parseRedirectCondition } from './parseRedirectCondition';

it.each([
  ['language', 'DE', 'de'],
  ['language', 'es-419', 'es-419'],
  ['geolocation-country-code', ' gb\n', 'GB'],
  ['ip-address', '192.0.2.7', '192.0.2.7'],
  ['ip-address', ' 192.0.*.* ', '192.0.*.*'],
  ['ip-address', '10.0.0.0/8', '10.0.0.0/8'],
  ['query-param', 'a&b c', 'a&b c'],
])('reads the %s value %j as %j', (type, input, matchValue) => {
  expect(parseRedirectCondition({ type, matchKey: 'ref', matchValue: input })).toMatchObject({
    ok: true,
    value: { matchValue },
  });
});

it.each([
  ['device', null, 'choiceRequired'],
  ['after-date', null, 'dateRequired'],
  ['language', 'German', 'invalidLanguage'],
  ['geolocation-country-code', 'UK', 'invalidCountry'],
  ['geolocation-city-name', ' ', 'required'],
  ['geolocation-city-name', 'x'.repeat(513), 'tooLong'],
  ['ip-address', '192.0.2.256', 'invalidAddress'],
  ['ip-address', '192.0.2.0/33', 'invalidAddress'],
  ['ip-address', '192.0.*.0/24', 'invalidAddress'],
  ['ip-address', '192.0.2.1*', 'invalidAddress'],
  ['ip-address', '2001:db8::1', 'invalidAddress'],
])('rejects an invalid %s value (case %#)', (type, matchValue, errorCode) => {
  expect(parseRedirectCondition({ type, matchKey: null, matchValue })).toEqual({
    ok: false,
    error: { matchValue: errorCode },
  });
});

it.each([
  ['', 'required'],
  ['source=mail', 'invalidParameterName'],
])('rejects the parameter name %j', (matchKey, errorCode) => {
  expect(parseRedirectCondition({ type: 'any-value-query-param', matchKey, matchValue: null })).toEqual({
    ok: false,
    error: { matchKey: errorCode },
  });
});
