import { buildLink } from '../../../tests/support/buildLink';
import { getLinkState } from './getLinkState';

const NOW = '2030-01-02T00:00:00Z';
const PAST = '2030-01-01T00:00:00Z';
const FUTURE = '2030-01-03T00:00:00Z';

it.each([
  [{}, 'active'],
  [{ validSince: PAST, validUntil: FUTURE, maxVisits: 2, totalVisits: 1 }, 'active'],
  [{ validSince: NOW, validUntil: NOW }, 'active'],
  [{ maxVisits: 2, totalVisits: 2 }, 'limitReached'],
  [{ maxVisits: 0 }, 'limitReached'],
  [{ validUntil: PAST, maxVisits: 2, totalVisits: 2 }, 'expired'],
  [{ validUntil: '2030-01-02T00:30:00+01:00' }, 'expired'],
  [{ validSince: FUTURE, validUntil: PAST }, 'scheduled'],
])('derives the state of a link with %j as %s', (fields, expectedState) => {
  expect(getLinkState(buildLink(fields), Date.parse(NOW))).toBe(expectedState);
});
