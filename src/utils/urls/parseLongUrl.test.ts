import fc from 'fast-check';

import { parseLongUrl } from './parseLongUrl';

describe('parseLongUrl', () => {
  it.each([
    ' https://example.com/a ',
    'example.com/a',
    '//example.com/a',
    '\u202Ahttps://example.\u200Bcom/a\u202C\n',
    '<https://example.com/a>',
    '“example.com/a”',
  ])('reads %j as https://example.com/a', input => {
    expect(parseLongUrl(input)).toEqual({ ok: true, value: 'https://example.com/a' });
  });

  it.each(['example.com:8443/a', 'example.com?next=https://other.example', 'münchen.de', 'medium.com/@user'])(
    'adds https:// to %s',
    input => {
      expect(parseLongUrl(input)).toEqual({ ok: true, value: `https://${input}` });
    },
  );

  it.each([
    'http://nas:8080',
    'https://Example.com/A/../b?q=a+b&sig=%2f#Top',
    'https://ja.example.org/wiki/東京',
    'http://[::1]:8080/',
  ])('keeps %s as typed', input => {
    expect(parseLongUrl(input)).toEqual({ ok: true, value: input });
  });

  it.each([
    ['', 'required'],
    ['javascript:alert(1)', 'unsupportedScheme'],
    ['mailto:a@example.com', 'unsupportedScheme'],
    ['htps://example.com', 'unsupportedScheme'],
    ['not a url', 'invalid'],
    ['example', 'invalid'],
    ['a@example.com', 'invalid'],
    ['192.168.1.20:8080', 'invalid'],
    ['https://', 'invalid'],
    ['https:/example.com', 'invalid'],
    ['https://https://example.com', 'invalid'],
    ['https://example.com/a b', 'containsWhitespace'],
    ['https://example.com/a\nhttps://example.com/b', 'containsWhitespace'],
  ])('refuses %j as %s', (input, error) => {
    expect(parseLongUrl(input)).toEqual({ ok: false, error });
  });

  it('accepts 2,000 characters', () => {
    expect(parseLongUrl('https://example.com/'.padEnd(2000, 'a')).ok).toBe(true);
  });

  it.each([
    ['https://example.com/', 2001],
    ['example.com/', 1993],
  ])('refuses %s padded to %i characters', (prefix, length) => {
    expect(parseLongUrl(prefix.padEnd(length, 'a'))).toEqual({ ok: false, error: 'tooLong' });
  });

  it('keeps any valid URL as typed', () => {
    fc.assert(
      fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), url => {
        expect(parseLongUrl(` ${url}\n`)).toEqual({ ok: true, value: url });
      }),
      { seed: 1 },
    );
  });

  it('accepts only http(s) URLs without whitespace', () => {
    const prefixes = fc.constantFrom('', 'https://', 'example.com', 'data:');

    fc.assert(
      fc.property(prefixes, fc.string({ unit: 'binary' }), (prefix, suffix) => {
        const result = parseLongUrl(prefix + suffix);
        return !result.ok || /^https?:\/\/\S+$/i.test(result.value);
      }),
      { seed: 1 },
    );
  });
});
