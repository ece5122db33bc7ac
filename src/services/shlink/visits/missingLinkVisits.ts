import { MISSING_LINK_DAY_COUNT, VISIT_PAGE_SIZE } from '../../../constants/statistics';
import type { Page, ShlinkClient } from '../../../types/shlinkClient';
import type { Visit } from '../../../types/visits';
import { getRecentRange } from '../../../utils/visits/localDays';

function listLatestVisits(client: ShlinkClient, pageSize: number): Promise<Page<Visit>> {
  const range = getRecentRange(new Date(), MISSING_LINK_DAY_COUNT);
  return client.listMissingLinkVisits({ range, page: 1, pageSize });
}

export async function countMissingLinkVisits(client: ShlinkClient): Promise<number> {
  return (await listLatestVisits(client, 1)).totalItemCount;
}

/** Downloads only the newest page, because scanners can leave millions of these visits. */
export function downloadMissingLinkVisits(client: ShlinkClient): Promise<Page<Visit>> {
  return listLatestVisits(client, VISIT_PAGE_SIZE);
}
