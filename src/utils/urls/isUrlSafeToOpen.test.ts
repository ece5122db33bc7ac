import { isUrlSafeToOpen } from './isUrlSafeToOpen';

it.each(['https://example.com', 'mailto:a@example.com', 'market://details?id=org.example'])(
  'accepts %j',
  url => {
    expect(isUrlSafeToOpen(url)).toBe(true);
  },
);

it.each([
  'JavaScript:alert(1)',
  ' javascript:alert(1)',
  'java\nscript:alert(1)',
  'data:text/html,a',
  'file:///a',
  'example.com',
])('refuses %j', url => {
  expect(isUrlSafeToOpen(url)).toBe(false);
});
