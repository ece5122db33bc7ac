import type { Visit } from '../../../types/visits';
import { classifyVisit } from './classifyVisit';

const EMPTY_VISIT: Visit = {
  date: '2030-01-01T10:00:00+00:00',
  isBot: false,
  referrer: '',
  userAgent: '',
  countryCode: null,
  visitedUrl: null,
};

const IPHONE_SAFARI =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.5 Mobile/15E148 Safari/604.1';
const ANDROID_TABLET_CHROME =
  'Mozilla/5.0 (Linux; Android 14; SM-X710) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/126.0.0.0 Safari/537.36';
const WINDOWS_FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:128.0) Gecko/20100101 Firefox/128.0';

it('has no values for a visit without details', () => {
  expect(classifyVisit(EMPTY_VISIT)).toEqual({ referrer: null, country: null, device: null, browser: null });
});

it.each([
  ['https://News.Example.org/item?id=1', 'news.example.org'],
  ['http://www.example.org:8080/', 'example.org'],
  ['https://medium.example/@user/post', 'medium.example'],
  ['android-app://com.google.android.gm/', 'com.google.android.gm'],
  ['example.org/page', 'example.org'],
  ['  ', null],
])('groups the referrer "%s" under %s', (referrer, expectedHost) => {
  expect(classifyVisit({ ...EMPTY_VISIT, referrer }).referrer).toBe(expectedHost);
});

it.each([
  ['mobile', 'Safari', IPHONE_SAFARI],
  ['tablet', 'Chrome', ANDROID_TABLET_CHROME],
  ['desktop', 'Firefox', WINDOWS_FIREFOX],
  [null, null, 'unrecognizable'],
])('recognizes device %s and browser %s', (device, browser, userAgent) => {
  expect(classifyVisit({ ...EMPTY_VISIT, userAgent })).toMatchObject({ device, browser });
});

it("follows the server's bot flag instead of the user agent", () => {
  expect(classifyVisit({ ...EMPTY_VISIT, userAgent: IPHONE_SAFARI, isBot: true }).device).toBe('bot');
});
