import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_CACHED_SERIES_COUNT } from '../constants/statistics';
import type { ShortLink } from '../types/links';
import type { TopLink, VisitSeries } from '../types/statistics';
import type { VisitTotals } from '../types/visits';
import { getLinkKey } from '../utils/links/getLinkKey';
import { getScopeKey } from '../utils/visits/visitSeries';
import { linkRemoved, linkSaved, linksReceived } from './linksSlice';
import { activeServerChanged } from './serversSlice';

export interface Fetched<Value> {
  value: Value;
  fetchedAt: string;
}

export interface StatsState {
  serverId: string | null;
  totals: Fetched<VisitTotals> | null;
  /** Most visited first. */
  topLinks: Fetched<TopLink[]> | null;
  /** Most recently loaded first, with one entry per scope and number of days. */
  series: VisitSeries[];
}

const initialState: StatsState = { serverId: null, totals: null, topLinks: null, series: [] };

function toTopLink({ domain, shortCode, shortUrl, longUrl, title, totalVisits }: ShortLink): TopLink {
  return { domain, shortCode, shortUrl, longUrl, title, totalVisits };
}

function updateTopLinks({ topLinks }: StatsState, links: ShortLink[]): void {
  for (const link of links) {
    const topLink = topLinks?.value.find(candidate => getLinkKey(candidate) === getLinkKey(link));
    if (topLink) {
      Object.assign(topLink, toTopLink(link));
      topLinks?.value.sort((first, second) => second.totalVisits - first.totalVisits);
    }
  }
}

const statsSlice = createSlice({
  name: 'stats',
  initialState,
  reducers: {
    totalsLoaded(state, { payload }: PayloadAction<Fetched<VisitTotals>>) {
      state.totals = payload;
    },
    topLinksLoaded(state, { payload }: PayloadAction<Fetched<ShortLink[]>>) {
      state.topLinks = { ...payload, value: payload.value.map(toTopLink) };
    },
    seriesLoaded(state, { payload: series }: PayloadAction<VisitSeries>) {
      const otherSeries = state.series.filter(
        ({ scope, days }) =>
          getScopeKey(scope) !== getScopeKey(series.scope) || days.length !== series.days.length,
      );
      state.series = [series, ...otherSeries].slice(0, MAX_CACHED_SERIES_COUNT);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(activeServerChanged, (_state, { payload: serverId }) => ({ ...initialState, serverId }))
      .addCase(linkSaved, (state, { payload }) => updateTopLinks(state, [payload.link]))
      .addCase(linksReceived, (state, { payload: links }) => updateTopLinks(state, links))
      .addCase(linkRemoved, (state, { payload: link }) => {
        const linkKey = getLinkKey(link);
        state.series = state.series.filter(({ scope }) => getScopeKey(scope) !== linkKey);
        if (state.topLinks) {
          state.topLinks.value = state.topLinks.value.filter(topLink => getLinkKey(topLink) !== linkKey);
        }
      });
  },
  selectors: {
    selectServerTotals: state => state.totals,
    selectTopLinks: state => state.topLinks,
    selectCachedSeries: state => state.series,
  },
});

export const statsReducer = statsSlice.reducer;
export const { totalsLoaded, topLinksLoaded, seriesLoaded } = statsSlice.actions;
export const { selectServerTotals, selectTopLinks, selectCachedSeries } = statsSlice.selectors;
