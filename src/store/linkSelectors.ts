import { createSelector } from '@reduxjs/toolkit';

import type { LinkIdentifier, LinkQuery, ShortLink, TagSummary } from '../types/links';
import { getLinkKey } from '../utils/links/getLinkKey';
import { matchesQuery, sortLinks } from '../utils/links/linkQuery';
import { hasMoreRows, isListBehindViewport } from './linkCache';
import { selectIsOffline } from './serversSlice';
import { selectSyncCount } from './sessionSlice';
import type { RootState } from './types';

export function selectLinkQuery(state: RootState): LinkQuery {
  return state.links.query;
}

export function selectLink(state: RootState, link: LinkIdentifier): ShortLink | undefined {
  return state.links.entities[getLinkKey(link)];
}

/** `null` until the server has answered the current query. */
export function selectListEndOffset(state: RootState): number | null {
  return state.links.list?.endOffset ?? null;
}

export const selectHasSavedLinks = createSelector(
  [selectEntities],
  entities => Object.keys(entities).length > 0,
);

export function selectHasMoreLinks(state: RootState): boolean {
  const { list } = state.links;
  return list !== null && hasMoreRows(list) && !selectIsOffline(state);
}

export function selectIsListBehindViewport(state: RootState): boolean {
  return isListBehindViewport(state.links);
}

/** The list shows the saved copy while offline and until the server's rows reach the scroll position. */
export function selectIsShowingSavedCopy(state: RootState): boolean {
  return state.links.list === null || selectIsOffline(state) || selectIsListBehindViewport(state);
}

export function selectVisibleLinks(state: RootState): ShortLink[] {
  return selectIsShowingSavedCopy(state) ? selectMatchingSavedLinks(state) : selectLoadedLinks(state);
}

function selectEntities(state: RootState): Record<string, ShortLink> {
  return state.links.entities;
}

const selectSortedSavedLinks = createSelector(
  [selectEntities, (state: RootState) => state.links.query.sort],
  (entities, sort) => sortLinks(Object.values(entities), sort),
);

/** The sync count is an input because a refresh must apply `hideExpired` at the current time. */
const selectMatchingSavedLinks = createSelector(
  [selectSortedSavedLinks, selectLinkQuery, selectSyncCount],
  (links, query) => {
    const nowMs = Date.now();
    return links.filter(link => matchesQuery(link, query, nowMs));
  },
);

const selectLoadedLinks = createSelector(
  [selectEntities, (state: RootState) => state.links.list?.keys],
  (entities, keys) => (keys ?? []).flatMap(key => entities[key] ?? []),
);

/** The tags of the saved copy, by name. Their counts cover the saved links alone. */
export const selectSavedTags = createSelector([selectEntities], (entities): TagSummary[] => {
  const summaries = new Map<string, TagSummary>();
  for (const link of Object.values(entities)) {
    for (const tag of link.tags) {
      const { linkCount, totalVisits } = summaries.get(tag) ?? { linkCount: 0, totalVisits: 0 };
      summaries.set(tag, { tag, linkCount: linkCount + 1, totalVisits: totalVisits + link.totalVisits });
    }
  }
  return [...summaries.values()].sort((first, second) => (first.tag < second.tag ? -1 : 1));
});
