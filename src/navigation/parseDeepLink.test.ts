import fc from 'fast-check';

import { parseDeepLink } from './parseDeepLink';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

it.each([
  ['app://links', 'Links'],
  ['linkperch://links/', 'Links'],
  ['app://stats', 'Stats'],
  [' LINKPERCH://Stats?source=widget\n', 'Stats'],
])('opens %j as the %s tab', (deepLink, name) => {
  expect(parseDeepLink(deepLink)).toEqual({ name });
});

it.each([
  ['app://links/abc12', 'abc12', null],
  ['app://links/AbC12/', 'AbC12', null],
  ['app://links/abc12#top', 'abc12', null],
  ['app://links/docs%2Fv2', 'docs/v2', null],
  ['app://links/docs/v2', 'docs/v2', null],
  ['app://links/a%2520b', 'a%20b', null],
  ['app://links/promo?domain=B.example', 'promo', 'b.example'],
  ['app://links/promo?domain=', 'promo', null],
  ['app://links/promo?shortCode=other', 'promo', null],
])('opens %s as the detail of %s on domain %s', (deepLink, shortCode, domain) => {
  expect(parseDeepLink(deepLink)).toEqual({ name: 'LinkDetail', params: { shortCode, domain } });
});

it.each([
  ['https%3A%2F%2Fa.example%2F%3Fx%3D1%26y%3D2%23top', 'https://a.example/?x=1&y=2#top'],
  ['https%3A%2F%2Fa.example%2F&source=mail', 'https://a.example/'],
  ['https://a.example/?x=1&y=a+b%20c#top', 'https://a.example/?x=1&y=a+b%20c#top'],
  ['a.example/?x=1&y=2', 'a.example/?x=1&y=2'],
  ['https://a.example/?x%3D1%26y%3D2', 'https://a.example/?x=1&y=2'],
  ['https://a.example/wiki/Who%3F', 'https://a.example/wiki/Who%3F'],
])('reads the url parameter %s as %s', (parameter, url) => {
  expect(parseDeepLink(`app://create?url=${parameter}`)).toEqual({ name: 'CreateLink', params: { url } });
});

it('ignores parameters that are not documented', () => {
  expect(parseDeepLink('app://create?slug=admin&domain=b.example')).toEqual({
    name: 'CreateLink',
    params: {},
  });
});

it.each([
  '',
  'app://',
  'app://settings',
  'app://links/%E0%A4%A',
  'https://s.example.com/links',
  'app://stats/1',
])('rejects %j', deepLink => {
  expect(parseDeepLink(deepLink)).toBeNull();
});

it('rejects a deep link over 100,000 characters', () => {
  expect(parseDeepLink(`app://create?url=${'a'.repeat(100_000)}`)).toBeNull();
});

it('returns any encoded short code unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), shortCode => {
      expect(parseDeepLink(`app://links/${encodeURIComponent(shortCode)}`)).toEqual({
        name: 'LinkDetail',
        params: { shortCode, domain: null },
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns any encoded URL unchanged', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), url => {
      expect(parseDeepLink(`app://create?url=${encodeURIComponent(url)}`)).toEqual({
        name: 'CreateLink',
        params: { url },
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('never throws', () => {
  const prefix = fc.constantFrom('', 'app://', 'app://links/', 'app://links/a?', 'linkperch://create?url=');
  const suffix = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[%?&=#/:aE0]*$/));
  fc.assert(
    fc.property(prefix, suffix, (start, end) => {
      expect(() => parseDeepLink(start + end)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});
