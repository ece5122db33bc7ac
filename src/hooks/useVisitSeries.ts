import { useCallback, useMemo, useState } from 'react';

import { selectCachedSeries } from '../store/statsSlice';
import { loadVisitSeries } from '../store/statsThunks';
import type { ShlinkError } from '../types/errors';
import type { VisitBreakdown, VisitSeries } from '../types/statistics';
import type { VisitScope } from '../types/visits';
import { findCachedSeries, getScopeKey } from '../utils/visits/visitSeries';
import { useAppSelector } from './useAppStore';
import { useFocusedRequest } from './useFocusedRequest';

/** Limits how often a load renders the screen. */
const PROGRESS_STEP_COUNT = 20;

export interface VisitSeriesState {
  /** The saved series until the server has answered. */
  series: VisitSeries | null;
  error: ShlinkError | null;
  isLoading: boolean;
  /** From 0 to 1 during a load that takes several requests, otherwise `null`. */
  progress: number | null;
  retry: () => void;
}

/** `scope` and `onBreakdown` must be memoized. */
export function useVisitSeries(
  scope: VisitScope,
  dayCount: number,
  onBreakdown: (breakdown: VisitBreakdown) => void,
): VisitSeriesState {
  const cachedSeries = useAppSelector(selectCachedSeries);
  const series = useMemo(
    () => findCachedSeries(cachedSeries, getScopeKey(scope), dayCount),
    [cachedSeries, scope, dayCount],
  );
  const [progress, setProgress] = useState<number | null>(null);

  const { error, isLoading, reload } = useFocusedRequest(
    useCallback(
      (signal: AbortSignal) => {
        signal.addEventListener('abort', () => setProgress(null));
        const onProgress = (fraction: number): void =>
          setProgress(fraction < 1 ? Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT : null);
        return loadVisitSeries({ scope, dayCount, signal, onProgress, onBreakdown });
      },
      [scope, dayCount, onBreakdown],
    ),
  );

  return { series, error, isLoading, progress: isLoading ? progress : null, retry: reload };
}
