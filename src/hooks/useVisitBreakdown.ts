import { useCallback, useMemo, useState } from 'react';

import { extendVisitBreakdown, loadVisitBreakdown } from '../services/shlink/visits/visitBreakdown';
import { runServerRequest } from '../store/runServerRequest';
import type { ShlinkError } from '../types/errors';
import type { VisitBreakdown } from '../types/statistics';
import type { VisitScope } from '../types/visits';
import { getRecentRange } from '../utils/visits/localDays';
import type { BreakdownCache } from './useBreakdownCache';
import { useFocusedRequest } from './useFocusedRequest';
import type { RequestThunkFactory } from './useRequest';

export interface VisitBreakdownState {
  breakdown: VisitBreakdown | null;
  error: ShlinkError | null;
  /** From 0 to 1 while more visits are loading, otherwise `null`. */
  progress: number | null;
  loadMore: () => void;
  cancelLoadMore: () => void;
  retry: () => void;
}

interface VisitBreakdownOptions {
  scope: VisitScope;
  dayCount: number;
  cache: BreakdownCache;
  /** The series usually downloads the first page, so the breakdown requests it only afterwards. */
  isSeriesLoading: boolean;
}

export function useVisitBreakdown({
  scope,
  dayCount,
  cache: { breakdown, version, isCurrent, storeBreakdown },
  isSeriesLoading,
}: VisitBreakdownOptions): VisitBreakdownState {
  const [extension, setExtension] = useState<{ version: string; base: VisitBreakdown } | null>(null);
  const [progress, setProgress] = useState(0);
  const extensionBase = extension?.version === version ? extension.base : null;

  const loadFirstPage = useCallback<RequestThunkFactory<void>>(
    signal =>
      runServerRequest(
        async client =>
          storeBreakdown(await loadVisitBreakdown({ client, scope }, getRecentRange(new Date(), dayCount))),
        { signal, verifiesOutage: true },
      ),
    [scope, dayCount, storeBreakdown],
  );
  const firstPageRequest = useFocusedRequest(isCurrent || isSeriesLoading ? null : loadFirstPage);

  const loadFurtherPages = useMemo<RequestThunkFactory<void> | null>(() => {
    if (!extensionBase) {
      return null;
    }
    function storePage(extendedBreakdown: VisitBreakdown, fraction: number): void {
      storeBreakdown(extendedBreakdown);
      setProgress(fraction);
    }
    return signal =>
      runServerRequest(
        async client => {
          storeBreakdown(await extendVisitBreakdown({ client, scope }, extensionBase, storePage));
          setExtension(null);
        },
        { signal, verifiesOutage: true },
      );
  }, [scope, extensionBase, storeBreakdown]);
  const extensionRequest = useFocusedRequest(loadFurtherPages);

  function loadMore(): void {
    setProgress(0);
    setExtension(breakdown && { version, base: breakdown });
    extensionRequest.reload();
  }

  return {
    breakdown,
    error: firstPageRequest.error ?? extensionRequest.error,
    progress: extensionBase && extensionRequest.isLoading ? progress : null,
    loadMore,
    cancelLoadMore: () => setExtension(null),
    retry: extensionRequest.error ? loadMore : firstPageRequest.reload,
  };
}
