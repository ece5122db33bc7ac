import { VISIT_PAGE_SIZE } from '../../../constants/statistics';
import type { BreakdownDimension, VisitBreakdown, VisitCounts, VisitSample } from '../../../types/statistics';
import type { DateRange, Visit } from '../../../types/visits';
import { classifyVisit } from './classifyVisit';
import { countVisits, type VisitSource } from './countVisits';
import { downloadVisitPage, downloadVisitSample } from './downloadVisits';

/** About 5 MB. One tap must not start an unbounded download on mobile data. */
const MAX_VISITS_PER_EXTENSION = 10 * VISIT_PAGE_SIZE;

export function addVisitsToBreakdown(breakdown: VisitBreakdown, visits: Visit[]): VisitBreakdown {
  const visitClasses = visits.map(classifyVisit);

  function addCounts(dimension: BreakdownDimension): VisitCounts {
    const counts = new Map(breakdown.counts[dimension]);
    for (const visitClass of visitClasses) {
      const value = visitClass[dimension];
      counts.set(value, (counts.get(value) ?? 0) + 1);
    }
    return counts;
  }

  return {
    ...breakdown,
    sampledCount: breakdown.sampledCount + visits.length,
    counts: {
      referrer: addCounts('referrer'),
      country: addCounts('country'),
      device: addCounts('device'),
      browser: addCounts('browser'),
    },
  };
}

export function createVisitBreakdown({ range, visits, totalCount }: VisitSample): VisitBreakdown {
  const counts = { referrer: new Map(), country: new Map(), device: new Map(), browser: new Map() };
  return addVisitsToBreakdown(
    { range, counts, sampledCount: 0, totalCount, fetchedAt: new Date().toISOString() },
    visits,
  );
}

export async function loadVisitBreakdown(source: VisitSource, range: DateRange): Promise<VisitBreakdown> {
  return createVisitBreakdown(await downloadVisitSample(source, range));
}

/**
 * Adds older visits to `initialBreakdown`, holding one page at a time, and reports each intermediate
 * result. Visits recorded since the first page precede it in the server's order and are skipped, so no
 * visit is counted twice. If visits were deleted, the result is a new breakdown of the first page.
 */
export async function extendVisitBreakdown(
  source: VisitSource,
  initialBreakdown: VisitBreakdown,
  onPage: (breakdown: VisitBreakdown, progress: number) => void,
): Promise<VisitBreakdown> {
  const { range, totalCount, sampledCount: initialCount } = initialBreakdown;
  const targetCount = Math.min(totalCount, initialCount + MAX_VISITS_PER_EXTENSION);
  let breakdown = initialBreakdown;
  let newVisitCount = (await countVisits(source, range)) - totalCount;
  let hasDeletions = newVisitCount < 0;

  while (!hasDeletions && breakdown.sampledCount < targetCount) {
    const pageIndex = Math.floor((newVisitCount + breakdown.sampledCount) / VISIT_PAGE_SIZE);
    const { items, totalItemCount } = await downloadVisitPage(source, range, pageIndex + 1);
    const isFullPage =
      items.length >= Math.min(VISIT_PAGE_SIZE, totalItemCount - pageIndex * VISIT_PAGE_SIZE);
    hasDeletions = totalItemCount - totalCount < newVisitCount || !isFullPage;
    newVisitCount = totalItemCount - totalCount;
    if (!hasDeletions) {
      const startIndex = newVisitCount + breakdown.sampledCount - pageIndex * VISIT_PAGE_SIZE;
      breakdown = addVisitsToBreakdown(breakdown, items.slice(startIndex));
      onPage(breakdown, Math.min((breakdown.sampledCount - initialCount) / (targetCount - initialCount), 1));
    }
  }
  return hasDeletions ? loadVisitBreakdown(source, range) : breakdown;
}
