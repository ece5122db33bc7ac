import { getUrlHost, splitShortUrl, stripUrlScheme } from './urlDisplay';

describe('getUrlHost', () => {
  it.each([
    ['HTTPS://WWW.Example.com:8443/a', 'www.example.com'],
    ['https://medium.com/@user/post', 'medium.com'],
    ['https://a.example?email=x@b.example', 'a.example'],
    ['https://user:secret@example.com/', 'example.com'],
    ['http://[::1]:8080/', '[::1]'],
    ['mailto:a@example.com', ''],
  ])('reads the host of %s as %j', (url, expectedHost) => {
    expect(getUrlHost(url)).toBe(expectedHost);
  });
});

describe('stripUrlScheme', () => {
  it.each([
    ['https://example.com/', 'example.com'],
    ['HTTP://example.com/a/', 'example.com/a/'],
    ['market://details?id=org.example', 'market://details?id=org.example'],
  ])('shows %s as %s', (url, expectedText) => {
    expect(stripUrlScheme(url)).toBe(expectedText);
  });
});

describe('splitShortUrl', () => {
  it.each([
    ['https://s.example.com/sale', 'sale', 's.example.com/'],
    ['https://s.example.com/docs/v2', 'docs/v2', 's.example.com/'],
    ['http://example.com:8080/go/sale', 'sale', 'example.com:8080/go/'],
  ])('splits %s before %s', (shortUrl, shortCode, hostPart) => {
    expect(splitShortUrl({ shortUrl, shortCode })).toEqual({ hostPart, shortCode });
  });
});
