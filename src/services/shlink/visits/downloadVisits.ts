import pMap from 'p-map';

import { VISIT_PAGE_SIZE, VISIT_REQUEST_CONCURRENCY } from '../../../constants/statistics';
import type { Page } from '../../../types/shlinkClient';
import type { VisitSample } from '../../../types/statistics';
import type { DateRange, Visit } from '../../../types/visits';
import type { VisitSource } from './countVisits';

export function downloadVisitPage(
  { client, scope }: VisitSource,
  range: DateRange,
  page: number,
): Promise<Page<Visit>> {
  return client.listVisits(scope, { range, page, pageSize: VISIT_PAGE_SIZE });
}

export async function downloadVisitSample(source: VisitSource, range: DateRange): Promise<VisitSample> {
  const { items, totalItemCount } = await downloadVisitPage(source, range, 1);
  return { range, visits: items, totalCount: totalItemCount };
}

export function isSampleComplete({ visits, totalCount }: VisitSample): boolean {
  return visits.length === totalCount;
}

/**
 * Adds the remaining pages to the first one. Visits have no id, so pages that a new visit has shifted
 * cannot be joined: `firstPage` is then returned unchanged.
 */
export async function downloadRemainingVisits(
  source: VisitSource,
  firstPage: VisitSample,
  onProgress: (fraction: number) => void,
): Promise<VisitSample> {
  const { range, totalCount } = firstPage;
  const pageCount = Math.ceil(totalCount / VISIT_PAGE_SIZE);
  const pageNumbers = Array.from({ length: pageCount - 1 }, (_, index) => index + 2);
  let loadedPageCount = 1;

  const pages = await pMap(
    pageNumbers,
    async pageNumber => {
      const page = await downloadVisitPage(source, range, pageNumber);
      loadedPageCount += 1;
      onProgress(loadedPageCount / pageCount);
      return page;
    },
    { concurrency: VISIT_REQUEST_CONCURRENCY },
  );

  const sample = { range, totalCount, visits: firstPage.visits.concat(...pages.map(page => page.items)) };
  const isUnchanged = pages.every(page => page.totalItemCount === totalCount);
  return isUnchanged && isSampleComplete(sample) ? sample : firstPage;
}
