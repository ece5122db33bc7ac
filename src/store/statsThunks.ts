import { TOP_LINK_COUNT } from '../constants/statistics';
import { countPreviousPeriod } from '../services/shlink/visits/countVisits';
import { loadDailyVisits, type DailyVisitsRequest } from '../services/shlink/visits/loadDailyVisits';
import type { Result } from '../types/errors';
import type { ShortLink } from '../types/links';
import type { VisitSeries } from '../types/statistics';
import type { VisitScope, VisitTotals } from '../types/visits';
import { getCachedFinishedDays, getScopeKey } from '../utils/visits/visitSeries';
import { topLinksRequested, totalsRequested } from './activityActions';
import { linksReceived } from './linksSlice';
import { runLinkRead } from './runLinkRead';
import { runServerRequest } from './runServerRequest';
import { selectCachedSeries, seriesLoaded, topLinksLoaded, totalsLoaded } from './statsSlice';
import type { AppThunk } from './types';

interface VisitSeriesRequest extends Pick<DailyVisitsRequest, 'dayCount' | 'onProgress' | 'onBreakdown'> {
  scope: VisitScope;
  signal: AbortSignal;
}

export function loadServerTotals(signal?: AbortSignal): AppThunk<Promise<Result<VisitTotals>>> {
  return async dispatch => {
    dispatch(totalsRequested());
    const result = await dispatch(
      runLinkRead(client => client.getVisitTotals(), { signal, verifiesOutage: true }),
    );
    if (result.ok) {
      dispatch(totalsLoaded({ value: result.value, fetchedAt: new Date().toISOString() }));
    }
    return result;
  };
}

export function loadTopLinks(signal?: AbortSignal): AppThunk<Promise<Result<ShortLink[]>>> {
  return async dispatch => {
    dispatch(topLinksRequested());
    const result = await dispatch(
      runLinkRead(
        async client => {
          const page = await client.listLinks({ sort: 'mostVisited', page: 1, pageSize: TOP_LINK_COUNT });
          return page.items.filter(link => link.totalVisits > 0);
        },
        { signal, verifiesOutage: true },
      ),
    );
    if (result.ok) {
      // The link cache lets Detail open a top link offline.
      dispatch(linksReceived(result.value));
      dispatch(topLinksLoaded({ value: result.value, fetchedAt: new Date().toISOString() }));
    }
    return result;
  };
}

/** A failure to count the previous period only hides the comparison. */
export function loadVisitSeries({
  scope,
  signal,
  ...request
}: VisitSeriesRequest): AppThunk<Promise<Result<VisitSeries>>> {
  return async (dispatch, getState, { services }) => {
    const now = new Date();
    const timeZone = services.locale.getTimeZone();
    const cachedDays = getCachedFinishedDays(selectCachedSeries(getState()), getScopeKey(scope), timeZone);

    const result = await dispatch(
      runServerRequest(
        async client => {
          const source = { client, scope };
          const [days, previousTotal] = await Promise.all([
            loadDailyVisits(source, { ...request, now, cachedDays }),
            countPreviousPeriod(source, request.dayCount, now).catch(() => null),
          ]);
          return { scope, timeZone, days, previousTotal, fetchedAt: now.toISOString() };
        },
        { signal, verifiesOutage: true },
      ),
    );
    if (result.ok) {
      dispatch(seriesLoaded(result.value));
    }
    return result;
  };
}
