import { parseShortUrl } from './parseShortUrl';

const server = {
  baseUrl: 'https://api.example.com',
  domains: [
    { authority: 's.example.com', isDefault: true },
    { authority: 'b.example:8080', isDefault: false },
  ],
};

it.each([
  ['https://s.example.com/sale', null, 'sale'],
  ['S.Example.com/Sale/?utm_source=mail#top', null, 'Sale'],
  ['http://b.example:8080/docs/v2', 'b.example:8080', 'docs/v2'],
  ['https://api.example.com/sale', null, 'sale'],
  ['https://s.example.com/caf%C3%A9', null, 'café'],
  ['https://s.example.com/100%', null, '100%'],
])('reads %s as domain %s and code %s', (text, domain, shortCode) => {
  expect(parseShortUrl(text, server)).toEqual({ domain, shortCode });
});

it.each([
  '',
  'sale',
  'https://s.example.com/',
  'https://example.com/sale',
  'https://s.example.com.evil.example/sale',
])('finds no short URL in %j', text => {
  expect(parseShortUrl(text, server)).toBeNull();
});

it('removes the base path from the short code', () => {
  const serverWithBasePath = { baseUrl: 'https://example.com/go', domains: [] };

  expect(parseShortUrl('https://example.com/go/sale', serverWithBasePath)?.shortCode).toBe('sale');
});
