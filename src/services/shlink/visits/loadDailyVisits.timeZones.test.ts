import fc from 'fast-check';

import { setUpFakeServer } from '../../../../tests/support/setUpFakeServer';
import { setUpTimeZone } from '../../../../tests/support/timeZone';
import { createServerClient } from '../../../../tests/support/visits';
import { groupVisitsByDay } from '../../../utils/visits/dailyVisits';
import { getLocalDay, getRecentRange, listLocalDays } from '../../../utils/visits/localDays';
import { countDailyVisits } from './countDailyVisits';
import { countFinishedDay } from './countVisits';
import { downloadVisitSample } from './downloadVisits';
import { loadDailyVisits } from './loadDailyVisits';

const LINK = { domain: null, shortCode: 'sale' };
const DAY_COUNT = 7;
const HALF_HOUR_MS = 30 * 60 * 1000;
const PROPERTY_OPTIONS = { seed: 20_300_101, numRuns: 8 };

/** Each time is about three days after a clock change, if the zone has one. */
const ZONE_CASES = [
  ['UTC', '2024-03-01T12:00:00Z'],
  ['Asia/Kolkata', '2025-01-02T20:00:00Z'],
  ['Pacific/Kiritimati', '2024-06-01T12:00:00Z'],
  ['Europe/Berlin', '2024-04-03T12:00:00Z'],
  ['America/New_York', '2024-11-06T12:00:00Z'],
  ['America/Santiago', '2024-04-10T12:00:00Z'],
  ['America/Santiago', '2024-09-11T12:00:00Z'],
  ['America/Havana', '2024-11-06T12:00:00Z'],
  ['Australia/Lord_Howe', '2024-04-10T12:00:00Z'],
];

interface VisitBatch {
  date: Date;
  count: number;
  isBot: boolean;
}

const server = setUpFakeServer();
const setTimeZone = setUpTimeZone();

/** Batches in random order, each on a half hour or one second before it, where days can end. */
function createBatchesArbitrary(now: Date, maxCount: number): fc.Arbitrary<VisitBatch[]> {
  const date = fc
    .tuple(fc.noBias(fc.nat(48 * (DAY_COUNT + 1))), fc.constantFrom(0, 1_000))
    .map(([halfHourCount, offsetMs]) => new Date(now.getTime() - halfHourCount * HALF_HOUR_MS - offsetMs));
  const batch = fc.record({ date, count: fc.integer({ min: 1, max: maxCount }), isBot: fc.boolean() });
  return fc.array(batch, { maxLength: 60, size: 'max' });
}

function createHalfHourlyBatches(now: Date): VisitBatch[] {
  return Array.from(
    { length: 48 * (DAY_COUNT + 1) },
    (_, index) => now.getTime() - index * HALF_HOUR_MS,
  ).flatMap(timeMs => [
    { date: new Date(timeMs), count: 1, isBot: false },
    { date: new Date(timeMs - 1_000), count: 1, isBot: true },
  ]);
}

function storeBatches(batches: VisitBatch[]) {
  server.reset();
  server.addLink(LINK);
  batches.forEach(batch => server.addVisits(LINK, batch));
  return { client: createServerClient(server), scope: LINK };
}

/** Assigns days with Intl and an explicit zone, independently of the code under test. */
function getExpectedDays(batches: VisitBatch[], now: Date, timeZone: string) {
  const dayFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const sumBatches = (day: string, isBot: boolean) =>
    batches
      .filter(batch => batch.isBot === isBot && dayFormat.format(batch.date) === day)
      .reduce((sum, { count }) => sum + count, 0);
  return listLocalDays(dayFormat.format(now), DAY_COUNT).map(day => ({
    day,
    human: sumBatches(day, false),
    bot: sumBatches(day, true),
  }));
}

it('counts a visit at midnight on the day that it starts', async () => {
  setTimeZone('UTC');
  const source = storeBatches([{ date: new Date('2030-01-02T00:00:00Z'), count: 1, isBot: false }]);

  const days = [await countFinishedDay(source, '2030-01-01'), await countFinishedDay(source, '2030-01-02')];

  expect(days.map(({ human }) => human)).toEqual([0, 1]);
});

describe.each(ZONE_CASES)('in %s at %s', (timeZone, nowText) => {
  const now = new Date(nowText);

  beforeEach(() => setTimeZone(timeZone));

  it('gives the same series by downloading and by counting', async () => {
    const property = fc.asyncProperty(createBatchesArbitrary(now, 5), async batches => {
      const source = storeBatches(batches);
      const days = listLocalDays(getLocalDay(now), DAY_COUNT);

      const { visits } = await downloadVisitSample(source, getRecentRange(now, DAY_COUNT));
      const countedDays = await countDailyVisits(source, days, now);

      expect(groupVisitsByDay(visits, days)).toEqual(countedDays);
      expect(countedDays).toEqual(getExpectedDays(batches, now, timeZone));
    });

    await fc.assert(property, { ...PROPERTY_OPTIONS, examples: [[createHalfHourlyBatches(now)]] });
  });

  it('is exact for any total and order, with a cache that an import has outdated', async () => {
    const batchesArbitrary = createBatchesArbitrary(now, 150);
    const property = fc.asyncProperty(batchesArbitrary, fc.nat(2), async (batches, importedCount) => {
      const source = storeBatches(batches);
      const cachedDays = getExpectedDays(batches.slice(importedCount), now, timeZone).slice(2, -1);

      const days = await loadDailyVisits(source, { dayCount: DAY_COUNT, now, cachedDays });

      expect(days).toEqual(getExpectedDays(batches, now, timeZone));
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
