import { MAX_STORED_VALUE_BYTES } from '../constants/limits';
import { MAX_CACHED_SERIES_COUNT } from '../constants/statistics';
import type { VisitSeries } from '../types/statistics';
import { listLocalDays } from '../utils/visits/localDays';
import { linkRemoved } from './linksSlice';
import { storedStatsSchema } from './persistence/storedSchemas';
import { activeServerChanged } from './serversSlice';
import { seriesLoaded, statsReducer } from './statsSlice';

function createSeries(shortCode: string, dayCount = 90): VisitSeries {
  return {
    scope: { domain: null, shortCode },
    timeZone: 'America/Argentina/Buenos_Aires',
    days: listLocalDays('2030-01-30', dayCount).map(day => ({ day, human: 12_345_678, bot: 12_345_678 })),
    previousTotal: 0,
    fetchedAt: '2030-01-30T10:00:00.000Z',
  };
}

function createState(allSeries: VisitSeries[]) {
  return allSeries
    .map(series => seriesLoaded(series))
    .reduce(statsReducer, statsReducer(undefined, activeServerChanged('a')));
}

const createManySeries = () => Array.from({ length: 200 }, (_, index) => createSeries(`link-${index}`));

it('keeps only the most recently loaded series', () => {
  const { series } = createState(createManySeries());

  expect(series).toHaveLength(MAX_CACHED_SERIES_COUNT);
  expect(series[0]?.scope?.shortCode).toBe('link-199');
});

it('uses less than half of the storage limit when full', () => {
  const storedText = JSON.stringify(JSON.stringify(createState(createManySeries())));

  expect(storedText.length).toBeLessThan(MAX_STORED_VALUE_BYTES / 2);
});

it('keeps one series per link and range', () => {
  const { series } = createState([createSeries('a', 30), createSeries('a', 7), createSeries('a', 30)]);

  expect(series.map(({ days }) => days.length)).toEqual([30, 7]);
});

it('forgets the series of a deleted link, whose code can be used again', () => {
  const state = createState([createSeries('a'), createSeries('b')]);

  expect(statsReducer(state, linkRemoved({ domain: null, shortCode: 'a' })).series).toEqual([
    createSeries('b'),
  ]);
});

it('forgets the series of the previous server', () => {
  expect(statsReducer(createState([createSeries('a')]), activeServerChanged('b')).series).toEqual([]);
});

it('rejects a stored series with a day that is no date', () => {
  const state = createState([{ ...createSeries('a'), days: [{ day: '2030-02-31', human: 1, bot: 0 }] }]);

  expect(storedStatsSchema.safeParse(state).success).toBe(false);
});
