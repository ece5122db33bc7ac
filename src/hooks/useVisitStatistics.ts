import { useMemo, useState } from 'react';

import { DEFAULT_CHART_DAY_COUNT } from '../constants/statistics';
import type { ChartDayCount } from '../types/statistics';
import type { VisitScope } from '../types/visits';
import { getScopeKey } from '../utils/visits/visitSeries';
import { useBreakdownCache } from './useBreakdownCache';
import { useVisitBreakdown, type VisitBreakdownState } from './useVisitBreakdown';
import { useVisitSeries, type VisitSeriesState } from './useVisitSeries';

export interface VisitStatistics {
  dayCount: ChartDayCount;
  setDayCount: (dayCount: ChartDayCount) => void;
  chart: VisitSeriesState;
  sources: VisitBreakdownState;
}

/** Loads a scope's chart and breakdown while the screen is focused, and again on every sync. */
export function useVisitStatistics(linkOrServer: VisitScope): VisitStatistics {
  const domain = linkOrServer?.domain ?? null;
  const shortCode = linkOrServer?.shortCode;
  const scope = useMemo(() => (shortCode === undefined ? null : { domain, shortCode }), [domain, shortCode]);
  const [dayCount, setDayCount] = useState(DEFAULT_CHART_DAY_COUNT);

  const cache = useBreakdownCache(`${dayCount}:${getScopeKey(scope)}`);
  const chart = useVisitSeries(scope, dayCount, cache.storeBreakdown);
  const sources = useVisitBreakdown({ scope, dayCount, cache, isSeriesLoading: chart.isLoading });
  return { dayCount, setDayCount, chart, sources };
}
