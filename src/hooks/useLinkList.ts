import { useEffect, useState } from 'react';

import { loadLinkList, loadNextLinkPage, syncLinkCache } from '../store/linkReadThunks';
import {
  selectHasMoreLinks,
  selectHasSavedLinks,
  selectIsListBehindViewport,
  selectLinkQuery,
  selectListEndOffset,
  selectVisibleLinks,
} from '../store/linkSelectors';
import { selectIsOffline } from '../store/serversSlice';
import type { ShlinkError } from '../types/errors';
import type { LinkQuery, ShortLink } from '../types/links';
import { isQueryFiltered } from '../utils/links/linkQuery';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useFocusedRequest } from './useFocusedRequest';
import { useRequest } from './useRequest';

export type LinkListStatus = 'loading' | 'failed' | 'empty' | 'noResults' | 'ready';

export interface NextLinkPage {
  isAvailable: boolean;
  error: ShlinkError | null;
  load: () => void;
  retry: () => void;
}

export interface LinkListState {
  links: ShortLink[];
  status: LinkListStatus;
  isLoading: boolean;
  error: ShlinkError | null;
  nextPage: NextLinkPage;
}

/** Loads the current query on every sync, and fills the saved copy whenever no such load is running. */
export function useLinkList(): LinkListState {
  const dispatch = useAppDispatch();
  const query = useAppSelector(selectLinkQuery);
  const links = useAppSelector(selectVisibleLinks);
  const hasResponse = useAppSelector(selectListEndOffset) !== null;
  const isSavedCopyFinal = useAppSelector(state => selectIsOffline(state) && selectHasSavedLinks(state));
  const { isLoading, error } = useRequest(loadLinkList, query);
  const nextPage = useNextLinkPage(isLoading, links.length === 0);

  const isLoaded = !isLoading && error === null;
  useEffect(() => {
    if (!isLoaded) {
      return;
    }
    const abortController = new AbortController();
    void dispatch(syncLinkCache(abortController.signal));
    return () => abortController.abort();
  }, [dispatch, isLoaded]);

  function getStatus(): LinkListStatus {
    if (links.length > 0 || nextPage.isAvailable) {
      return 'ready';
    }
    if (hasResponse || isSavedCopyFinal) {
      return isQueryFiltered(query) ? 'noResults' : 'empty';
    }
    return error ? 'failed' : 'loading';
  }

  return { links, status: getStatus(), isLoading, error, nextPage };
}

/** The list reports its end only once, so a page that is requested during a reload waits for that reload. */
function useNextLinkPage(isReloading: boolean, isListEmpty: boolean): NextLinkPage {
  const query = useAppSelector(selectLinkQuery);
  const endOffset = useAppSelector(selectListEndOffset);
  const isAvailable = useAppSelector(selectHasMoreLinks);
  const isBehindViewport = useAppSelector(selectIsListBehindViewport);
  const [requestedPage, setRequestedPage] = useState<{ query: LinkQuery; endOffset: number | null }>();

  const isRequested = requestedPage?.query === query && requestedPage.endOffset === endOffset;
  const shouldLoad = isAvailable && !isReloading && (isRequested || isListEmpty || isBehindViewport);
  const { error, reload } = useFocusedRequest(shouldLoad ? loadNextLinkPage : null, endOffset);

  return { isAvailable, error, load: () => setRequestedPage({ query, endOffset }), retry: reload };
}
