import { VISIT_PAGE_SIZE } from '../../../constants/statistics';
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
