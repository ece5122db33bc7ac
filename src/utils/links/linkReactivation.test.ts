import { getRaisedLimit } from './linkReactivation';

it.each([
  [50, 50, 100],
  [10, 4_000, 4_010],
  [0, 0, 1],
  [600_000, 600_000, 1_000_000],
  [1_000_000, 1_000_000, null],
])('raises a limit of %d at %d visits to %p', (maxVisits, totalVisits, expectedLimit) => {
  expect(getRaisedLimit({ maxVisits, totalVisits })).toBe(expectedLimit);
});
