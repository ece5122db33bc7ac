import { setUpTimeZone } from '../../../tests/support/timeZone';
import { getLocalDay, getLocalDayRange, getRecentRange, listLocalDays } from './localDays';

const setTimeZone = setUpTimeZone();

it.each([
  ['UTC', '2030-01-01'],
  ['Asia/Kolkata', '2030-01-02'],
  ['America/Los_Angeles', '2030-01-01'],
])('assigns an instant to the local day in %s', (timeZone, expectedDay) => {
  setTimeZone(timeZone);

  expect(getLocalDay(new Date('2030-01-01T20:00:00+01:00'))).toBe(expectedDay);
});

it.each([
  ['24 hours', 'UTC', '2030-01-01', '2030-01-01T00:00:00Z', '2030-01-01T23:59:59Z'],
  ['23 hours', 'Europe/Berlin', '2024-03-31', '2024-03-30T23:00:00Z', '2024-03-31T21:59:59Z'],
  ['25 hours', 'Europe/Berlin', '2024-10-27', '2024-10-26T22:00:00Z', '2024-10-27T22:59:59Z'],
  ['no midnight', 'America/Santiago', '2024-09-08', '2024-09-08T04:00:00Z', '2024-09-09T02:59:59Z'],
  ['a repeated last hour', 'America/Santiago', '2024-04-06', '2024-04-06T03:00:00Z', '2024-04-07T03:59:59Z'],
])('covers a day with %s to its last second', (_description, timeZone, day, start, end) => {
  setTimeZone(timeZone);

  expect(getLocalDayRange(day)).toEqual({ start: new Date(start), end: new Date(end) });
});

it('lists each day once across a clock change', () => {
  setTimeZone('Europe/Berlin');

  expect(listLocalDays('2024-10-28', 3)).toEqual(['2024-10-26', '2024-10-27', '2024-10-28']);
});

it('ends the previous period one second before the current one starts', () => {
  setTimeZone('UTC');
  const now = new Date('2030-01-14T10:00:00Z');

  expect(getRecentRange(now, 7).start).toEqual(new Date('2030-01-08T00:00:00Z'));
  expect(getRecentRange(now, 7, 7)).toEqual({
    start: new Date('2030-01-01T00:00:00Z'),
    end: new Date('2030-01-07T23:59:59Z'),
  });
});
