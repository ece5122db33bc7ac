import fc from 'fast-check';

import { parseBaseUrl } from './parseBaseUrl';

describe('parseBaseUrl', () => {
  it.each([
    ['s.example.com', 'https://s.example.com'],
    [' HTTPS://S.Example.com/ ', 'https://s.example.com'],
    ['https://s.example.com/rest/v3', 'https://s.example.com'],
    ['https://s.example.com/rest/', 'https://s.example.com'],
    ['https://s.example.com/rest/health', 'https://s.example.com'],
    ['https://s.example.com/rest/v2/short-urls', 'https://s.example.com'],
    ['https://s.example.com:443//', 'https://s.example.com'],
    ['\u200Bhttps://s.example.com\n', 'https://s.example.com'],
    ['<https://s.example.com>', 'https://s.example.com'],
    ['ｓ．example．com', 'https://s.example.com'],
    ['nas:8443', 'https://nas:8443'],
    ['[fd00::1]:8443', 'https://[fd00::1]:8443'],
    ['example.com/Shlink/rest/v3/', 'https://example.com/Shlink'],
    ['example.com/restaurant', 'https://example.com/restaurant'],
  ])('reads %j as %s', (input, baseUrl) => {
    expect(parseBaseUrl(input)).toEqual({ ok: true, value: { baseUrl, isPlainHttp: false } });
  });

  it('reports plain http', () => {
    expect(parseBaseUrl('HTTP://192.168.1.20:8080')).toEqual({
      ok: true,
      value: { baseUrl: 'http://192.168.1.20:8080', isPlainHttp: true },
    });
  });

  it.each([
    [' ', 'required'],
    ['ftp://s.example.com', 'unsupportedScheme'],
    ['https://admin@s.example.com', 'containsCredentials'],
    ['admin:secret@s.example.com', 'containsCredentials'],
    ['https://s.example.com/?key=1', 'containsQuery'],
    ['https://s.example.com/#/server', 'containsFragment'],
    ['https://', 'invalid'],
    ['my server', 'invalid'],
    ['s,example.com', 'invalid'],
    ['https//s.example.com', 'invalid'],
    ['https://https://s.example.com', 'invalid'],
    ['s.example.com:99999', 'invalid'],
  ])('refuses %j as %s', (input, error) => {
    expect(parseBaseUrl(input)).toEqual({ ok: false, error });
  });

  it('returns an http(s) URL without a trailing slash, query or fragment for any accepted input', () => {
    const inputs = fc.oneof(fc.string(), fc.domain(), fc.webUrl({ withQueryParameters: true }));

    fc.assert(
      fc.property(inputs, input => {
        const result = parseBaseUrl(input);
        return !result.ok || /^https?:\/\/[^\s?#]*[^\s?#/]$/.test(result.value.baseUrl);
      }),
      { seed: 1 },
    );
  });

  it('gives the same result with and without the API path', () => {
    fc.assert(
      fc.property(fc.webUrl(), url => {
        expect(parseBaseUrl(`${url}/rest/v3`)).toEqual(parseBaseUrl(url));
      }),
      { seed: 1 },
    );
  });
});
