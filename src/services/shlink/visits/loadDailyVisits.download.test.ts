import { setUpFakeServer } from '../../../../tests/support/setUpFakeServer';
import { addVisitsPerDay, createServerClient, listVisitRequests } from '../../../../tests/support/visits';
import type { VisitPageRequest } from '../../../types/shlinkClient';
import { sumDailyVisits } from '../../../utils/visits/dailyVisits';
import { getLocalDay, listLocalDays } from '../../../utils/visits/localDays';
import type { VisitSource } from './countVisits';
import { loadDailyVisits, type DailyVisitsRequest } from './loadDailyVisits';

const LINK = { domain: null, shortCode: 'sale' };
const DAY_COUNT = 90;
const COMPRESSING_SERVER = { pageMs: 100, countMs: 80 };
const UNCOMPRESSED_SERVER = { pageMs: 290, countMs: 80 };
const SLOW_CONNECTION = { pageMs: 4_000, countMs: 80 };

const now = new Date(2030, 0, 30, 12);
const server = setUpFakeServer({ getNow: () => now });
const listPageRequests = () => listVisitRequests(server, { pageSize: 1_000 });

beforeEach(() => {
  server.addLink(LINK);
});

afterEach(() => jest.restoreAllMocks());

function addDailyVisits(human: number, bot = 0) {
  addVisitsPerDay(server, LINK, { dayCount: DAY_COUNT, human, bot, now });
  return listLocalDays(getLocalDay(now), DAY_COUNT).map(day => ({ day, human, bot }));
}

/** Advances `Date.now` by the given durations only, so that the loader's decision is deterministic. */
function createTimedClient(
  { pageMs, countMs }: typeof COMPRESSING_SERVER,
  onRequest: (request: VisitPageRequest) => void = () => {},
): VisitSource['client'] {
  let clockMs = now.getTime();
  jest.spyOn(Date, 'now').mockImplementation(() => clockMs);
  return {
    async listVisits(scope, request) {
      const endMs = clockMs + (request.pageSize === 1 ? countMs : pageMs);
      onRequest(request);
      const page = await createServerClient(server).listVisits(scope, request);
      clockMs = Math.max(clockMs, endMs);
      return page;
    },
  };
}

function loadDays(client: VisitSource['client'], request: Partial<DailyVisitsRequest> = {}) {
  return loadDailyVisits({ client, scope: LINK }, { dayCount: DAY_COUNT, now, ...request });
}

describe('27,000 visits in 90 days', () => {
  it.each([
    ['downloads them from a server that compresses', COMPRESSING_SERVER, 27],
    ['counts them if pages are slow', UNCOMPRESSED_SERVER, 1],
  ])('%s', async (_description, durations, expectedPageCount) => {
    const expectedDays = addDailyVisits(270, 30);

    expect(await loadDays(createTimedClient(durations))).toEqual(expectedDays);
    expect(listPageRequests()).toHaveLength(expectedPageCount);
  });

  it('adds every downloaded page to the breakdown', async () => {
    addDailyVisits(270, 30);
    const onBreakdown = jest.fn();

    await loadDays(createTimedClient(COMPRESSING_SERVER), { onBreakdown });

    expect(onBreakdown.mock.calls[0][0].counts.device.get('bot')).toBe(2_700);
  });

  describe('with a visit that arrives during the download', () => {
    const addVisit = ({ page }: VisitPageRequest) => page === 8 && server.addVisits(LINK, { date: now });

    it('counts it once', async () => {
      const expectedDays = addDailyVisits(270, 30);

      const days = await loadDays(createTimedClient(COMPRESSING_SERVER, addVisit));

      expect(days).toEqual([...expectedDays.slice(0, -1), { day: getLocalDay(now), human: 271, bot: 30 }]);
    });

    it('stops downloading', async () => {
      addDailyVisits(270, 30);

      await loadDays(createTimedClient(COMPRESSING_SERVER, addVisit));

      expect(listPageRequests().length).toBeLessThan(20);
    });
  });

  it.each([
    ['the download', COMPRESSING_SERVER],
    ['counting', UNCOMPRESSED_SERVER],
  ])('shows none that were deleted during %s', async (_description, durations) => {
    addDailyVisits(270, 30);
    let requestCount = 0;
    const client = createTimedClient(durations, () => {
      requestCount += 1;
      if (requestCount === 20) {
        server.removeLink(LINK);
        server.addLink(LINK);
      }
    });

    expect(sumDailyVisits(await loadDays(client))).toBe(0);
  });
});

it('counts a small total if five concurrent pages would time out', async () => {
  const expectedDays = addDailyVisits(70);

  expect(await loadDays(createTimedClient(SLOW_CONNECTION))).toEqual(expectedDays);
  expect(listPageRequests()).toHaveLength(1);
});

it('does not count the humans of a day that the first page covers', async () => {
  addDailyVisits(70);

  await loadDays(createTimedClient(SLOW_CONNECTION));

  const coveredFinishedDayCount = Math.floor(1_000 / 70) - 1;
  const humanCounts = server.requests.filter(({ query }) => query.excludeBots);
  expect(humanCounts).toHaveLength(DAY_COUNT - coveredFinishedDayCount);
});
