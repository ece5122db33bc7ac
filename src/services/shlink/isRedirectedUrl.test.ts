import { isRedirectedUrl } from './isRedirectedUrl';

it.each([
  'https://login.example.com/rest/health',
  'https://s.example.com:8443/rest/health',
  'http://s.example.com/rest/health',
  'https://s.example.com/login?next=/rest/health',
])('detects a redirect to %s', responseUrl => {
  expect(isRedirectedUrl('https://s.example.com/rest/health', responseUrl)).toBe(true);
});

it.each([
  [
    "https://s.example.com/rest/v3/short-urls?searchTerm=it's",
    'https://s.example.com/rest/v3/short-urls?searchTerm=it%27s',
  ],
  ['https://bücher.example/rest/health', 'https://xn--bcher-kva.example/rest/health'],
  ['http://[::1]:8080/rest/v3/short-urls/a%2Fb', 'http://[::1]:8080/rest/v3/short-urls/a%2fb'],
])('treats %s and %s as the same URL', (requestUrl, responseUrl) => {
  expect(isRedirectedUrl(requestUrl, responseUrl)).toBe(false);
});
