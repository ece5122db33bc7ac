import { isDownloadPreferable } from './downloadCost';

it.each([
  ['counts on a slow connection without compression', { pageMs: 290, countMs: 80 }, false],
  ['downloads from a server that compresses', { pageMs: 100, countMs: 80 }, true],
  ['downloads on a connection with high latency', { pageMs: 810, countMs: 600 }, true],
  ['counts on a local network', { pageMs: 60, countMs: 5 }, false],
  ['counts if a download saves little time', { pageMs: 6, countMs: 5 }, false],
  ['counts if five concurrent pages could time out', { pageMs: 5_000, countMs: 3_000 }, false],
])('%s', (_description, durations, expectedResult) => {
  expect(isDownloadPreferable({ pageCount: 9, dayCount: 27 }, durations)).toBe(expectedResult);
});

it.each([
  [40, true],
  [41, false],
])('on a very fast connection, downloads %i pages: %s', (pageCount, expectedResult) => {
  expect(isDownloadPreferable({ pageCount, dayCount: 89 }, { pageMs: 82, countMs: 80 })).toBe(expectedResult);
});
