import { LINK_PAGE_SIZE } from '../../constants/limits';
import type { ShortLink } from '../../types/links';
import type { Page, ShlinkClient } from '../../types/shlinkClient';
import { getLinkKey } from '../../utils/links/getLinkKey';
import { matchesSearchTerm } from '../../utils/links/linkQuery';
import type { LinkSearch } from './planLinkSearch';

/** A multiple of every `LinkSearch.pageSize`, so that a later scan starts on a page boundary. */
const MAX_SCAN_PAGE_SIZE = 1_000;

export interface LinkScan {
  links: ShortLink[];
  /** The number of server rows up to the end of the last requested page. */
  endOffset: number;
  /** The number of server rows when the scan began, before any local filtering. */
  totalRowCount: number;
}

interface ScanRange {
  /** Zero, or the `endOffset` of an earlier scan of the same search. */
  startOffset: number;
  /** A multiple of the search's page size. */
  endOffset: number;
}

/**
 * Downloads the server rows in `range`, and stops at the last page because Shlink answers 500 past it.
 * A locally filtered search continues until it has a page of matches.
 */
export async function scanLinks(
  client: ShlinkClient,
  search: LinkSearch,
  range: ScanRange,
): Promise<LinkScan> {
  const pageSize = range.startOffset === 0 ? Math.min(range.endOffset, MAX_SCAN_PAGE_SIZE) : search.pageSize;
  const linksByKey = new Map<string, ShortLink>();
  let endOffset = range.startOffset;
  let totalRowCount: number | undefined;
  let page: Page<ShortLink>;
  let needsMoreRows: boolean;

  do {
    page = await client.listLinks({ ...search.query, page: endOffset / pageSize + 1, pageSize });
    for (const link of filterSearchResults(page.items, search)) {
      linksByKey.set(getLinkKey(link), link);
    }
    totalRowCount ??= page.totalItemCount;
    endOffset += pageSize;
    needsMoreRows =
      endOffset < range.endOffset || (search.isFilteredLocally && linksByKey.size < LINK_PAGE_SIZE);
  } while (needsMoreRows && page.page < page.pageCount);

  return { links: [...linksByKey.values()], endOffset, totalRowCount };
}

export function filterSearchResults(links: ShortLink[], search: LinkSearch): ShortLink[] {
  return search.isFilteredLocally
    ? links.filter(link => matchesSearchTerm(link, search.query.searchTerm))
    : links;
}
