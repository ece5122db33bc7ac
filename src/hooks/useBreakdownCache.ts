import { useCallback, useState } from 'react';

import { selectSyncCount } from '../store/sessionSlice';
import type { VisitBreakdown } from '../types/statistics';
import { useAppSelector } from './useAppStore';

export interface BreakdownCache {
  breakdown: VisitBreakdown | null;
  /** Changes with the chart's range, with every sync and with every change to a link. */
  version: string;
  /** `false` if `breakdown` is missing or belongs to an earlier `version`. */
  isCurrent: boolean;
  storeBreakdown: (breakdown: VisitBreakdown) => void;
}

interface CacheEntry {
  chartKey: string;
  version: string;
  breakdown: VisitBreakdown;
}

/** Holds one chart's breakdown while its screen is mounted, so returning to it downloads no visits. */
export function useBreakdownCache(chartKey: string): BreakdownCache {
  const version = useAppSelector(state => [chartKey, selectSyncCount(state), state.links.writeCount].join());
  const [entry, setEntry] = useState<CacheEntry | null>(null);

  const storeBreakdown = useCallback(
    (breakdown: VisitBreakdown) => setEntry({ chartKey, version, breakdown }),
    [chartKey, version],
  );

  return {
    breakdown: entry?.chartKey === chartKey ? entry.breakdown : null,
    version,
    isCurrent: entry?.version === version,
    storeBreakdown,
  };
}
