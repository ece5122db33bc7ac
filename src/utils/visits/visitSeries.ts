import type { DailyVisits, VisitSeries } from '../../types/statistics';
import type { VisitScope } from '../../types/visits';
import { getLinkKey } from '../links/getLinkKey';

/** Every link key contains a slash, so none equals the server's key. */
export function getScopeKey(scope: VisitScope): string {
  return scope ? getLinkKey(scope) : 'server';
}

/**
 * Returns the latest cached series that covers `dayCount` days, cut to that length. `cachedSeries` is
 * sorted newest first. Another time zone's series is still shown, so that charts work offline after a zone change.
 */
export function findCachedSeries(
  cachedSeries: VisitSeries[],
  scopeKey: string,
  dayCount: number,
): VisitSeries | null {
  const series = cachedSeries.find(
    ({ scope, days }) => getScopeKey(scope) === scopeKey && days.length >= dayCount,
  );
  if (!series || series.days.length === dayCount) {
    return series ?? null;
  }
  return { ...series, days: series.days.slice(-dayCount), previousTotal: null };
}

/** Returns the days that had ended when they were counted in `timeZone`, each from its latest series. */
export function getCachedFinishedDays(
  cachedSeries: VisitSeries[],
  scopeKey: string,
  timeZone: string,
): DailyVisits[] {
  const entries = cachedSeries
    .filter(series => getScopeKey(series.scope) === scopeKey && series.timeZone === timeZone)
    .reverse()
    .flatMap(series => series.days.slice(0, -1));
  return [...new Map(entries.map(entry => [entry.day, entry])).values()];
}
