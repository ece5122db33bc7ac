import type { VisitSeries } from '../../types/statistics';
import { listLocalDays } from './localDays';
import { findCachedSeries, getCachedFinishedDays, getScopeKey } from './visitSeries';

const SERVER_KEY = getScopeKey(null);

function createSeries({ lastDay = '2030-01-30', dayCount = 3, human = 1 } = {}): VisitSeries {
  const days = listLocalDays(lastDay, dayCount).map(day => ({ day, human, bot: 0 }));
  return { scope: null, timeZone: 'UTC', days, previousTotal: 9, fetchedAt: `${lastDay}T10:00:00Z` };
}

describe('findCachedSeries', () => {
  it('cuts a longer series and drops its comparison', () => {
    const series = findCachedSeries([createSeries({ dayCount: 30 })], SERVER_KEY, 7);

    expect(series).toEqual({ ...createSeries({ dayCount: 7 }), previousTotal: null });
  });

  it('does not pad a shorter series', () => {
    expect(findCachedSeries([createSeries({ dayCount: 7 })], SERVER_KEY, 30)).toBeNull();
  });

  it('does not return the series of the same code on another domain', () => {
    const series = { ...createSeries(), scope: { domain: 'b.example', shortCode: 'promo' } };

    expect(findCachedSeries([series], getScopeKey({ domain: null, shortCode: 'promo' }), 3)).toBeNull();
  });
});

describe('getCachedFinishedDays', () => {
  it('leaves out the day that was in progress', () => {
    const days = getCachedFinishedDays([createSeries()], SERVER_KEY, 'UTC');

    expect(days.map(({ day }) => day)).toEqual(['2030-01-28', '2030-01-29']);
  });

  it('ignores days counted in another time zone', () => {
    expect(getCachedFinishedDays([createSeries()], SERVER_KEY, 'Asia/Tokyo')).toEqual([]);
  });

  it('takes a day from the latest series that has it', () => {
    const cachedSeries = [createSeries({ dayCount: 2, human: 7 }), createSeries({ human: 1 })];

    expect(getCachedFinishedDays(cachedSeries, SERVER_KEY, 'UTC').map(({ human }) => human)).toEqual([1, 7]);
  });
});
