import { DEFAULT_LINK_QUERY } from '../constants/defaultLinkQuery';
import { MAX_CACHED_LINK_COUNT } from '../constants/limits';
import { CANCELLED } from '../constants/results';
import { LINK_CACHE_SYNC_INTERVAL_MS } from '../constants/timeouts';
import { planLinkSearch } from '../services/shlink/planLinkSearch';
import { scanLinks, type LinkScan } from '../services/shlink/scanLinks';
import type { Result } from '../types/errors';
import type { LinkIdentifier, LinkQuery, ShortLink } from '../types/links';
import { getLinkKey } from '../utils/links/getLinkKey';
import { selectIsShowingSavedCopy } from './linkSelectors';
import {
  cacheSynced,
  linkRemoved,
  linksReceived,
  listExtended,
  listLoaded,
  savedCopyScrolled,
  type CompletedScan,
  type LinkList,
} from './linksSlice';
import { runLinkRead } from './runLinkRead';
import type { ServerRequestOptions } from './runServerRequest';
import { selectActiveServer } from './serversSlice';
import type { AppThunk } from './types';

interface ScanRequest extends ServerRequestOptions {
  query: LinkQuery;
  startOffset: number;
  /** The scan covers at least one page, and ends on the first page boundary from this offset on. */
  minimumEndOffset: number;
}

/** Loads the current query from its first row. It reloads every loaded row, which keeps the scroll position. */
export function loadLinkList(signal: AbortSignal, minimumEndOffset = 0): AppThunk<Promise<Result<LinkScan>>> {
  return async (dispatch, getState) => {
    const { query, list } = getState().links;
    const result = await dispatch(
      requestScan({
        query,
        startOffset: 0,
        minimumEndOffset: Math.max(minimumEndOffset, list?.endOffset ?? 0),
        signal,
      }),
    );
    if (query !== getState().links.query) {
      return CANCELLED;
    }
    if (result.ok) {
      dispatch(listLoaded(result.value));
    }
    return result;
  };
}

/** Appends a page, or reloads all rows with it if they have moved on the server since they were loaded. */
export function loadNextLinkPage(signal: AbortSignal): AppThunk<Promise<Result<LinkScan>>> {
  return async (dispatch, getState) => {
    const { query, list, viewedSavedRowCount } = getState().links;
    if (!list) {
      return CANCELLED;
    }
    // The user has scrolled further in the saved copy than the server's rows reach.
    const missingRowCount = viewedSavedRowCount - list.keys.length;
    if (missingRowCount > 0) {
      return dispatch(loadLinkList(signal, list.endOffset + missingRowCount));
    }
    const minimumEndOffset = list.endOffset + 1;
    const result = await dispatch(
      requestScan({ query, startOffset: list.endOffset, minimumEndOffset, signal }),
    );

    const { query: currentQuery, list: currentList, writeCount } = getState().links;
    const isPageOutdated = currentQuery !== query || currentList?.endOffset !== list.endOffset;
    if (isPageOutdated) {
      return CANCELLED;
    }
    if (hasListShifted(currentList, result, writeCount)) {
      return dispatch(loadLinkList(signal, minimumEndOffset));
    }
    if (result.ok) {
      dispatch(listExtended(result.value));
    }
    return result;
  };
}

export function reportViewedRowCount(rowCount: number): AppThunk {
  return (dispatch, getState) => {
    if (selectIsShowingSavedCopy(getState())) {
      dispatch(savedCopyScrolled(rowCount));
    }
  };
}

/** Replaces the saved copy with the newest links, at most once per interval. A failure waits for the next sync. */
export function syncLinkCache(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { lastSyncedAt } = getState().links;
    // The absolute value keeps a clock that was set back from postponing the sync.
    if (
      lastSyncedAt !== null &&
      Math.abs(Date.now() - Date.parse(lastSyncedAt)) < LINK_CACHE_SYNC_INTERVAL_MS
    ) {
      return;
    }
    const result = await dispatch(
      requestScan({
        query: DEFAULT_LINK_QUERY,
        startOffset: 0,
        minimumEndOffset: MAX_CACHED_LINK_COUNT,
        signal,
        verifiesOutage: true,
      }),
    );
    if (result.ok) {
      dispatch(cacheSynced({ scan: result.value, syncedAt: new Date().toISOString() }));
    }
  };
}

/** Updates one cached link, or removes it if the server no longer has it. */
export function loadLink(link: LinkIdentifier, signal?: AbortSignal): AppThunk<Promise<Result<ShortLink>>> {
  return async dispatch => {
    const result = await dispatch(runLinkRead(client => client.getLink(link), { signal }));
    if (result.ok) {
      dispatch(linksReceived([result.value]));
    } else if (result.error.kind === 'linkNotFound') {
      dispatch(linkRemoved(link));
    }
    return result;
  };
}

function requestScan({
  query,
  startOffset,
  minimumEndOffset,
  ...options
}: ScanRequest): AppThunk<Promise<Result<CompletedScan>>> {
  return async (dispatch, getState) => {
    const server = selectActiveServer(getState());
    if (!server) {
      return CANCELLED;
    }
    const search = planLinkSearch(query, server);
    const range = {
      // The page size of a search changes if the server reports other domains between two pages.
      startOffset: Math.floor(startOffset / search.pageSize) * search.pageSize,
      endOffset: Math.max(Math.ceil(minimumEndOffset / search.pageSize), 1) * search.pageSize,
    };
    const { entities } = getState().links;
    const result = await dispatch(runLinkRead(client => scanLinks(client, search, range), options));
    if (!result.ok) {
      return result;
    }
    const concurrentKeys = Object.keys(getState().links.entities).filter(key => !(key in entities));
    return { ok: true, value: { ...result.value, concurrentKeys } };
  };
}

/** Shlink pages by offset, so appending `nextPage` after rows have moved would skip or repeat some. */
function hasListShifted(list: LinkList, nextPage: Result<LinkScan>, writeCount: number): boolean {
  if (!nextPage.ok) {
    // Shlink answers 500 when deletions have moved the page past the end.
    return nextPage.error.kind === 'serverError';
  }
  const loadedKeys = new Set(list.keys);
  return (
    writeCount !== list.writeCount ||
    nextPage.value.totalRowCount !== list.totalRowCount ||
    nextPage.value.links.some(link => loadedKeys.has(getLinkKey(link)))
  );
}
