import { buildShortUrl } from './buildShortUrl';

const BASE_URL = 'https://api.example.com:8443/go';
const DOMAINS = [{ authority: 's.example.com', isDefault: true }];

describe('buildShortUrl', () => {
  it.each([
    [null, DOMAINS, 'https://s.example.com/go/sale'],
    ['b.example.com', DOMAINS, 'https://b.example.com/go/sale'],
    [null, [], 'https://api.example.com:8443/go/sale'],
  ])('builds domain %j with the known domains %j as %s', (domain, domains, expectedUrl) => {
    expect(buildShortUrl({ domain, shortCode: 'sale' }, { baseUrl: BASE_URL, domains })).toBe(expectedUrl);
  });
});
