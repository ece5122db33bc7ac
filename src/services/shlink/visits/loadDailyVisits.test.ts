import { addDays } from 'date-fns/addDays';

import { setClock } from '../../../../tests/support/clock';
import { setUpFakeServer } from '../../../../tests/support/setUpFakeServer';
import {
  addVisitsPerDay,
  createServerClient,
  getDaysAgo,
  listVisitRequests,
} from '../../../../tests/support/visits';
import type { VisitPageRequest } from '../../../types/shlinkClient';
import { sumDailyVisits } from '../../../utils/visits/dailyVisits';
import { getLocalDay, listLocalDays } from '../../../utils/visits/localDays';
import type { VisitSource } from './countVisits';
import { loadDailyVisits, type DailyVisitsRequest } from './loadDailyVisits';

const LINK = { domain: null, shortCode: 'sale' };
const now = new Date(2030, 0, 30, 12);
const server = setUpFakeServer({ getNow: () => now });

beforeEach(() => {
  // The loader times its requests with `Date`, so a fixed clock also fixes how much it downloads.
  setClock(now);
  server.addLink(LINK);
});

function loadDays(
  request: Partial<DailyVisitsRequest> = {},
  client: VisitSource['client'] = createServerClient(server),
) {
  return loadDailyVisits({ client, scope: LINK }, { dayCount: 30, now, ...request });
}

function createEqualDays(human: number, bot: number) {
  return listLocalDays(getLocalDay(now), 30).map(day => ({ day, human, bot }));
}

/** Records one human visit just before the first request that `shouldAddVisit` selects. */
function createInterruptedClient(
  shouldAddVisit: (request: VisitPageRequest) => boolean,
): VisitSource['client'] {
  let hasAddedVisit = false;
  return {
    listVisits(scope, request) {
      if (!hasAddedVisit && shouldAddVisit(request)) {
        hasAddedVisit = true;
        server.addVisits(LINK, { date: now, isBot: false });
      }
      return createServerClient(server).listVisits(scope, request);
    },
  };
}

describe('a first load', () => {
  it('shows 0 for days without visits', async () => {
    expect(await loadDays()).toEqual(createEqualDays(0, 0));
  });

  it.each([
    ['one page', 20, 2],
    ['several pages', 100, 10],
    ['more than is worth downloading', 3_000, 400],
  ])('is exact for %s', async (_description, human, bot) => {
    addVisitsPerDay(server, LINK, { human, bot, now });

    expect(await loadDays()).toEqual(createEqualDays(human, bot));
  });

  it('takes one request for 1,000 visits', async () => {
    server.addVisits(LINK, { count: 1_000, date: getDaysAgo(3, now) });

    await loadDays();

    expect(server.requests).toHaveLength(1);
  });

  it('downloads a small total instead of counting it', async () => {
    addVisitsPerDay(server, LINK, { human: 100, now });

    await loadDays();

    expect(server.requests.map(({ query }) => query.page).sort()).toEqual(['1', '2', '3']);
  });

  it.each([30, 90])('receives at most 750 kB for 200,000 visits in %d days', async dayCount => {
    addVisitsPerDay(server, LINK, { dayCount, human: Math.ceil(200_000 / dayCount), now });

    await loadDays({ dayCount });

    expect(server.requests.reduce((sum, { responseBytes }) => sum + responseBytes, 0)).toBeLessThanOrEqual(
      750_000,
    );
  });

  it('sends a bounded page size with every request', async () => {
    addVisitsPerDay(server, LINK, { human: 3_000, now });

    await loadDays();

    expect(new Set(server.requests.map(({ query }) => query.itemsPerPage))).toEqual(new Set(['1000', '1']));
  });

  it('omits excludeBots unless it is true, because its presence enables the filter', async () => {
    addVisitsPerDay(server, LINK, { human: 3_000, now });

    await loadDays();

    expect(new Set(server.requests.map(({ query }) => query.excludeBots))).toEqual(
      new Set([undefined, 'true']),
    );
  });

  it('keeps at most five requests in flight', async () => {
    addVisitsPerDay(server, LINK, { human: 3_000, now });
    const pendingCounts: number[] = [];
    let pendingCount = 0;

    await loadDays(
      {},
      {
        listVisits(scope, request) {
          pendingCounts.push((pendingCount += 1));
          return createServerClient(server)
            .listVisits(scope, request)
            .finally(() => (pendingCount -= 1));
        },
      },
    );

    expect(Math.max(...pendingCounts)).toBe(5);
  });

  it('does not count each empty day before the first visit', async () => {
    addVisitsPerDay(server, LINK, { dayCount: 3, human: 20_000, now });

    const days = await loadDays({ dayCount: 90 });

    expect(sumDailyVisits(days)).toBe(60_000);
    expect(server.requests.length).toBeLessThan(60);
  });

  it('requests each of the two counts of a day once', async () => {
    addVisitsPerDay(server, LINK, { human: 3_000, bot: 400, now });

    await loadDays();

    expect(listVisitRequests(server, { pageSize: 1 })).toHaveLength(60);
  });

  it('finds visits on a day that the first page only seems to cover', async () => {
    server.addVisits(LINK, { count: 7, date: getDaysAgo(2, now), isBot: true });
    server.addVisits(LINK, { count: 9_000, date: getDaysAgo(20, now), isBot: false });

    const days = await loadDays();

    expect(days.at(-3)).toMatchObject({ human: 0, bot: 7 });
  });

  it('reports rising progress up to 1', async () => {
    addVisitsPerDay(server, LINK, { human: 3_000, now });
    const fractions: number[] = [];

    await loadDays({ onProgress: fraction => fractions.push(fraction) });

    expect(fractions).toEqual(Array.from({ length: 30 }, (_, index) => (index + 1) / 30));
  });

  it.each([
    ['a page', 100, { page: '3' }],
    ['a count', 3_000, { excludeBots: 'true' }],
  ])('fails instead of returning a partial series if %s fails', async (_description, human, query) => {
    addVisitsPerDay(server, LINK, { human, now });
    server.failNextRequest({ query, status: 500 });

    await expect(loadDays()).rejects.toMatchObject({ details: { kind: 'serverError' } });
  });

  it('sends no further request once it is cancelled', async () => {
    addVisitsPerDay(server, LINK, { human: 3_000, now });
    const controller = new AbortController();
    const client = createServerClient(server).withSignal(controller.signal);

    const abortLoad = () => {
      controller.abort();
      server.clearRequests();
    };

    const load = loadDays({ onBreakdown: abortLoad }, client);

    await expect(load).rejects.toMatchObject({ details: { kind: 'cancelled' } });
    expect(server.requests).toEqual([]);
  });
});

describe('a visit that arrives during the load', () => {
  const isTodayCount = ({ range }: VisitPageRequest) => getLocalDay(range.start) === getLocalDay(now);

  it('does not shift a visit from one page into the next', async () => {
    addVisitsPerDay(server, LINK, { human: 100, bot: 10, now });

    const days = await loadDays(
      {},
      createInterruptedClient(({ page }) => page === 2),
    );

    expect(days.slice(0, -1)).toEqual(createEqualDays(100, 10).slice(0, -1));
    expect(days.at(-1)).toMatchObject({ human: 101, bot: 10 });
  });

  it.each([
    ['humans', true],
    ['all visits', undefined],
  ])("is counted as human if it precedes today's count of %s", async (_description, excludeBots) => {
    addVisitsPerDay(server, LINK, { human: 3_000, bot: 400, now });
    const client = createInterruptedClient(
      request => isTodayCount(request) && request.excludeBots === excludeBots,
    );

    expect((await loadDays({}, client)).at(-1)).toMatchObject({ human: 3_001, bot: 400 });
  });

  it("does not lower today's bot count when the other days are cached", async () => {
    addVisitsPerDay(server, LINK, { human: 3_000, bot: 400, now });
    const client = createInterruptedClient(request => isTodayCount(request) && request.excludeBots === true);
    const cachedDays = createEqualDays(3_000, 400).slice(0, -1);

    expect(await loadDays({ cachedDays }, client)).toEqual(createEqualDays(3_000, 400));
  });
});

describe('a load with cached days', () => {
  const cachedDays = createEqualDays(3_000, 400).slice(0, -1);

  beforeEach(() => addVisitsPerDay(server, LINK, { human: 3_000, bot: 400, now }));

  it('takes four counts and no page', async () => {
    await loadDays({ cachedDays });

    expect(server.requests.map(({ query }) => query.itemsPerPage)).toEqual(['1', '1', '1', '1']);
  });

  it("includes today's new visits", async () => {
    server.addVisits(LINK, { count: 5, date: now, isBot: true });

    expect((await loadDays({ cachedDays })).at(-1)).toMatchObject({ human: 3_000, bot: 405 });
  });

  it('counts the day that has ended since', async () => {
    const days = await loadDays({ cachedDays, now: addDays(now, 1) });

    expect(days.slice(-2)).toMatchObject([
      { human: 3_000, bot: 400 },
      { human: 0, bot: 0 },
    ]);
  });

  it('discards them after visits were imported', async () => {
    server.addVisits(LINK, { count: 2, date: getDaysAgo(29, now), isBot: false });

    expect((await loadDays({ cachedDays }))[0]).toMatchObject({ human: 3_002 });
  });

  it('discards them after visits were deleted', async () => {
    server.removeLink(LINK);
    server.addLink(LINK);

    expect(await loadDays({ cachedDays })).toEqual(createEqualDays(0, 0));
  });

  it('counts only the missing days of a longer range', async () => {
    await loadDays({ cachedDays: cachedDays.slice(-20) });

    const humanCounts = listVisitRequests(server).filter(({ query }) => query.excludeBots);
    expect(humanCounts).toHaveLength(10);
  });
});
