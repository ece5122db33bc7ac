import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_LINK_QUERY } from '../constants/defaultLinkQuery';
import type { LinkScan } from '../services/shlink/scanLinks';
import type { LinkIdentifier, LinkQuery, ShortLink } from '../types/links';
import { getLinkKey } from '../utils/links/getLinkKey';
import { isQueryFiltered } from '../utils/links/linkQuery';
import {
  getOriginalEntities,
  isListBehindViewport,
  removeLinks,
  removeLinksDeletedElsewhere,
  storeLinks,
  updateListMembership,
} from './linkCache';
import { activeServerChanged } from './serversSlice';

/** The rows that the server has returned for the current query. */
export interface LinkList extends Omit<LinkScan, 'links'> {
  keys: string[];
  /** The slice's `writeCount` when the rows were loaded. A later write may have moved the page boundaries. */
  writeCount: number;
}

export interface CompletedScan extends LinkScan {
  /** The links that other responses added during the scan, which may therefore be newer than it. */
  concurrentKeys?: string[];
}

/** A create request that the server may have committed although it reported no success. */
export interface UnconfirmedCreate {
  attemptedAt: string;
  /** The cached links to the same long URL before the attempt. */
  existingKeys: string[];
  /** The form that made the attempt. */
  formId?: string;
}

export interface LinksState {
  serverId: string | null;
  /** The saved copy, by link key. */
  entities: Record<string, ShortLink>;
  lastSyncedAt: string | null;

  query: LinkQuery;
  /** `null` until the server has answered the current query. */
  list: LinkList | null;
  /** How far the user has scrolled into the saved copy, until `list` has at least as many rows. */
  viewedSavedRowCount: number;
  /** Grows with every confirmed write, which makes the response to an earlier read stale. */
  writeCount: number;
  unconfirmedCreates: Record<string, UnconfirmedCreate>;
}

const initialState: LinksState = {
  serverId: null,
  entities: {},
  lastSyncedAt: null,
  query: DEFAULT_LINK_QUERY,
  list: null,
  viewedSavedRowCount: 0,
  writeCount: 0,
  unconfirmedCreates: {},
};

const linksSlice = createSlice({
  name: 'links',
  initialState,
  reducers: {
    queryChanged(state, { payload }: PayloadAction<Partial<LinkQuery>>) {
      const query = { ...state.query, ...payload };
      if (JSON.stringify(query) !== JSON.stringify(state.query)) {
        state.query = query;
        state.list = null;
        state.viewedSavedRowCount = 0;
      }
    },
    savedCopyScrolled(state, { payload: viewedRowCount }: PayloadAction<number>) {
      state.viewedSavedRowCount = viewedRowCount;
    },
    listLoaded(state, { payload: scan }: PayloadAction<CompletedScan>) {
      const { links, endOffset, totalRowCount } = scan;
      storeLinks(state, links);
      state.list = { keys: links.map(getLinkKey), endOffset, totalRowCount, writeCount: state.writeCount };
      if (!isListBehindViewport(state)) {
        state.viewedSavedRowCount = 0;
      }
      if (!isQueryFiltered(state.query) && state.query.sort === 'newest') {
        removeLinksDeletedElsewhere(state, scan);
      }
    },
    listExtended(state, { payload: scan }: PayloadAction<LinkScan>) {
      storeLinks(state, scan.links);
      if (state.list) {
        state.list.keys.push(...scan.links.map(getLinkKey));
        state.list.endOffset = scan.endOffset;
      }
    },
    cacheSynced(state, { payload }: PayloadAction<{ scan: CompletedScan; syncedAt: string }>) {
      storeLinks(state, payload.scan.links);
      removeLinksDeletedElsewhere(state, payload.scan);
      state.lastSyncedAt = payload.syncedAt;
    },
    linksReceived(state, { payload: links }: PayloadAction<ShortLink[]>) {
      storeLinks(state, links);
    },
    linkSaved(state, { payload }: PayloadAction<{ link: ShortLink; nowMs: number }>) {
      storeLinks(state, [payload.link]);
      updateListMembership(state, payload.link, payload.nowMs);
      state.writeCount += 1;
    },
    linkRemoved(state, { payload: link }: PayloadAction<LinkIdentifier>) {
      removeLinks(state, [getLinkKey(link)]);
      state.writeCount += 1;
    },
    /** The tag was renamed on the server, or deleted if `newName` is `null`. */
    tagReplaced(state, { payload }: PayloadAction<{ oldName: string; newName: string | null }>) {
      const replaceTag = (tags: string[]): string[] =>
        tags.flatMap(tag => (tag === payload.oldName ? (payload.newName ?? []) : tag));
      for (const [key, link] of Object.entries(getOriginalEntities(state))) {
        if (link.tags.includes(payload.oldName)) {
          state.entities[key] = { ...link, tags: replaceTag(link.tags) };
        }
      }
      if (state.query.tags.includes(payload.oldName)) {
        state.query.tags = replaceTag(state.query.tags);
        state.list = null;
      }
      state.writeCount += 1;
    },
    createLeftUnconfirmed(
      state,
      { payload }: PayloadAction<{ draftKey: string; attempt: UnconfirmedCreate }>,
    ) {
      state.unconfirmedCreates[payload.draftKey] = payload.attempt;
    },
    createConfirmed(state, { payload: draftKey }: PayloadAction<string>) {
      delete state.unconfirmedCreates[draftKey];
    },
  },
  extraReducers: builder => {
    builder.addCase(activeServerChanged, (_state, { payload: serverId }) => ({ ...initialState, serverId }));
  },
});

export const linksReducer = linksSlice.reducer;
export const {
  queryChanged,
  savedCopyScrolled,
  listLoaded,
  listExtended,
  cacheSynced,
  linksReceived,
  linkSaved,
  linkRemoved,
  tagReplaced,
  createLeftUnconfirmed,
  createConfirmed,
} = linksSlice.actions;
