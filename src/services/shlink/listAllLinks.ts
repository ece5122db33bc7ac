import type { ShortLink } from '../../types/links';
import type { Progress } from '../../types/progress';
import type { ShlinkClient } from '../../types/shlinkClient';
import { findOldestLink } from '../../utils/links/findOldestLink';
import { getLinkKey } from '../../utils/links/getLinkKey';
import { sortLinks } from '../../utils/links/linkQuery';
import type { LinkSearch } from './planLinkSearch';
import { filterSearchResults } from './scanLinks';

const BATCH_SIZE = 1_000;

/**
 * Resolves to every link of `search`, each once. Each request continues from the oldest creation date
 * received, because page numbers would skip or repeat rows when links are created or deleted meanwhile.
 */
export async function listAllLinks(
  client: ShlinkClient,
  search: LinkSearch,
  onProgress?: (progress: Progress) => void,
): Promise<ShortLink[]> {
  const linksByKey = new Map<string, ShortLink>();
  let oldestDate: string | undefined;
  let pageSize = BATCH_SIZE;
  let totalCount: number | undefined;
  let hasMoreLinks: boolean;

  do {
    const page = await client.listLinks({
      ...search.query,
      sort: 'newest',
      createdUntil: oldestDate === undefined ? undefined : new Date(oldestDate),
      page: 1,
      pageSize,
    });
    for (const link of page.items) {
      linksByKey.set(getLinkKey(link), link);
    }
    totalCount = Math.max(totalCount ?? page.totalItemCount, linksByKey.size);
    onProgress?.({ processedCount: linksByKey.size, totalCount });

    // An import can create more than a batch of links in one second. Only a larger page gets past those.
    const nextDate = findOldestLink(page.items)?.dateCreated ?? oldestDate;
    pageSize = nextDate === oldestDate ? pageSize * 2 : BATCH_SIZE;
    oldestDate = nextDate;
    hasMoreLinks = page.pageCount > 1;
  } while (hasMoreLinks);

  return sortLinks(filterSearchResults([...linksByKey.values()], search), search.query.sort);
}
