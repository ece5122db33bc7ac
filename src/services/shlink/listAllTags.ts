import pMap from 'p-map';

import type { TagSummary } from '../../types/links';
import type { ShlinkClient } from '../../types/shlinkClient';
import { listLaterPageNumbers } from './listLaterPageNumbers';

const TAG_PAGE_SIZE = 2_000;
const MAX_CONCURRENT_REQUESTS = 3;

/** Resolves to every tag, in the server's order by name. */
export async function listAllTags(client: ShlinkClient): Promise<TagSummary[]> {
  const firstPage = await client.listTags({ page: 1, pageSize: TAG_PAGE_SIZE });
  const laterPages = await pMap(
    listLaterPageNumbers(firstPage.pageCount),
    page => client.listTags({ page, pageSize: TAG_PAGE_SIZE }),
    { concurrency: MAX_CONCURRENT_REQUESTS },
  );

  // A tag created between two requests shifts the pages, so that one tag appears on both.
  const summaries = [firstPage, ...laterPages].flatMap(page => page.items);
  return [...new Map(summaries.map(summary => [summary.tag, summary])).values()];
}
