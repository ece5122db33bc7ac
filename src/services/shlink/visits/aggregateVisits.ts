import pMap from 'p-map';

import { VISIT_PAGE_SIZE, VISIT_REQUEST_CONCURRENCY } from '../../../constants/statistics';
import type { DailyVisits, VisitBreakdown, VisitSample } from '../../../types/statistics';
import type { Visit } from '../../../types/visits';
import { addVisitsToDays, groupVisitsByDay } from '../../../utils/visits/dailyVisits';
import { listLaterPageNumbers } from '../listLaterPageNumbers';
import { ShlinkRequestError } from '../ShlinkRequestError';
import { countVisits, type VisitSource } from './countVisits';
import { downloadVisitPage } from './downloadVisits';
import { addVisitsToBreakdown, createVisitBreakdown } from './visitBreakdown';

/** What is kept of downloaded visits. It holds no visit records. */
interface VisitAggregate {
  days: DailyVisits[];
  breakdown: VisitBreakdown;
}

export function aggregateSample(sample: VisitSample, days: string[]): VisitAggregate {
  return { days: groupVisitsByDay(sample.visits, days), breakdown: createVisitBreakdown(sample) };
}

export function isAggregateComplete({ breakdown }: VisitAggregate): boolean {
  return breakdown.sampledCount === breakdown.totalCount;
}

/** Returns `null` if the range no longer holds `totalCount` visits, so that its pages have shifted. */
async function downloadUnshiftedPage(
  source: VisitSource,
  { range, totalCount }: VisitBreakdown,
  pageNumber: number,
): Promise<Visit[] | null> {
  try {
    const page = await downloadVisitPage(source, range, pageNumber);
    return page.totalItemCount === totalCount ? page.items : null;
  } catch (error) {
    // After a deletion the page can be past the end, which Shlink answers with status 500.
    const isServerError = error instanceof ShlinkRequestError && error.details.kind === 'serverError';
    if (isServerError && (await countVisits(source, range)) < totalCount) {
      return null;
    }
    throw error;
  }
}

/**
 * Adds each remaining page to `firstPage` as it arrives and then drops it. Visits have no id, so shifted
 * pages cannot be joined: the download then stops and returns `firstPage` unchanged.
 */
export async function aggregateRemainingPages(
  source: VisitSource,
  firstPage: VisitAggregate,
  onProgress: (fraction: number) => void,
): Promise<VisitAggregate> {
  const { totalCount } = firstPage.breakdown;
  const pageCount = Math.ceil(totalCount / VISIT_PAGE_SIZE);
  let aggregate = firstPage;
  let hasShifted = false;

  async function addPage(pageNumber: number): Promise<void> {
    const visits = hasShifted ? null : await downloadUnshiftedPage(source, firstPage.breakdown, pageNumber);
    if (!visits) {
      hasShifted = true;
      return;
    }
    aggregate = {
      days: addVisitsToDays(aggregate.days, visits),
      breakdown: addVisitsToBreakdown(aggregate.breakdown, visits),
    };
    onProgress(aggregate.breakdown.sampledCount / totalCount);
  }

  await pMap(listLaterPageNumbers(pageCount), addPage, { concurrency: VISIT_REQUEST_CONCURRENCY });
  return isAggregateComplete(aggregate) ? aggregate : firstPage;
}
