import { setUpFakeServer } from '../../../../tests/support/setUpFakeServer';
import { createServerClient } from '../../../../tests/support/visits';
import type { VisitBreakdown } from '../../../types/statistics';
import { getRecentRange } from '../../../utils/visits/localDays';
import { extendVisitBreakdown, loadVisitBreakdown } from './visitBreakdown';

const LINK = { domain: null, shortCode: 'sale' };
const now = new Date(2030, 0, 30, 12);
const server = setUpFakeServer({ getNow: () => now });

const createSource = () => ({ client: createServerClient(server), scope: LINK });
const getReferrerCounts = ({ counts }: VisitBreakdown) => Object.fromEntries(counts.referrer);

function addReferredVisits(count: number, host: string) {
  server.addVisits(LINK, { count, referer: `https://${host}/` });
}

function loadFirstBreakdown() {
  return loadVisitBreakdown(createSource(), getRecentRange(now, 30));
}

beforeEach(() => {
  server.addLink(LINK);
  addReferredVisits(1_500, 'old.example');
  addReferredVisits(1_000, 'recent.example');
});

it('starts with the latest 1,000 visits', async () => {
  const breakdown = await loadFirstBreakdown();

  expect(breakdown).toMatchObject({ sampledCount: 1_000, totalCount: 2_500 });
  expect(getReferrerCounts(breakdown)).toEqual({ 'recent.example': 1_000 });
});

it('reports the breakdown and the progress after each page', async () => {
  const onPage = jest.fn();

  await extendVisitBreakdown(createSource(), await loadFirstBreakdown(), onPage);

  expect(onPage.mock.calls).toMatchObject([
    [{ sampledCount: 2_000 }, 2 / 3],
    [{ sampledCount: 2_500 }, 1],
  ]);
});

it('adds at most 10,000 visits at a time', async () => {
  addReferredVisits(1_000_000, 'viral.example');

  const breakdown = await extendVisitBreakdown(createSource(), await loadFirstBreakdown(), () => {});

  expect(breakdown.sampledCount).toBe(11_000);
});

it.each([0, 1, 1_000, 1_700])('counts each visit once when %d arrive between pages', async arrivalCount => {
  const firstBreakdown = await loadFirstBreakdown();
  let remainingArrivalCount = 2;
  const addArrivals = () => remainingArrivalCount-- > 0 && addReferredVisits(arrivalCount, 'new.example');
  addArrivals();

  const breakdown = await extendVisitBreakdown(createSource(), firstBreakdown, addArrivals);

  expect(getReferrerCounts(breakdown)).toEqual({ 'recent.example': 1_000, 'old.example': 1_500 });
});

it('starts again after visits were deleted', async () => {
  const firstBreakdown = await loadFirstBreakdown();
  server.removeLink(LINK);
  server.addLink(LINK);
  addReferredVisits(3, 'new.example');

  const breakdown = await extendVisitBreakdown(createSource(), firstBreakdown, () => {});

  expect(getReferrerCounts(breakdown)).toEqual({ 'new.example': 3 });
});
