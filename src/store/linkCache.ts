import { original } from '@reduxjs/toolkit';

import type { ShortLink } from '../types/links';
import { findOldestLink } from '../utils/links/findOldestLink';
import { getLinkKey } from '../utils/links/getLinkKey';
import { compareLinks, matchesQuery } from '../utils/links/linkQuery';
import type { CompletedScan, LinkList, LinksState } from './linksSlice';

export function hasMoreRows({ endOffset, totalRowCount }: LinkList | CompletedScan): boolean {
  return endOffset < totalRowCount;
}

/** The links before the current action. Reading them through `state` would create a proxy for each. */
export function getOriginalEntities(state: LinksState): Readonly<Record<string, ShortLink>> {
  return original(state.entities) ?? state.entities;
}

/** An unchanged link keeps its object, so its row does not render again and storage is not rewritten. */
export function storeLinks(state: LinksState, links: ShortLink[]): void {
  const storedLinks = getOriginalEntities(state);
  for (const link of links) {
    const key = getLinkKey(link);
    const storedLink = storedLinks[key];
    if (!storedLink || !areLinksEqual(storedLink, link)) {
      state.entities[key] = link;
    }
  }
}

export function removeLinks(state: LinksState, keys: string[]): void {
  if (keys.length === 0) {
    return;
  }
  for (const key of keys) {
    delete state.entities[key];
  }
  if (state.list) {
    state.list.keys = state.list.keys.filter(key => key in state.entities);
  }
}

/** Removes the links that `scan`, an unfiltered scan from the newest link on, would contain if they existed. */
export function removeLinksDeletedElsewhere(state: LinksState, scan: CompletedScan): void {
  const existingKeys = new Set([...scan.links.map(getLinkKey), ...(scan.concurrentKeys ?? [])]);
  const isComplete = !hasMoreRows(scan);
  const oldestLink = findOldestLink(scan.links);
  const deletedKeys = Object.entries(getOriginalEntities(state))
    .filter(([key]) => !existingKeys.has(key))
    .filter(([, link]) => isComplete || (oldestLink && compareLinks(link, oldestLink, 'newest') < 0))
    .map(([key]) => key);
  removeLinks(state, deletedKeys);
}

/** Adds a saved link to the loaded rows or removes it from them, as the current query requires. */
export function updateListMembership(state: LinksState, link: ShortLink, nowMs: number): void {
  const { list, query } = state;
  if (!list) {
    return;
  }
  const linkKey = getLinkKey(link);
  if (!matchesQuery(link, query, nowMs)) {
    list.keys = list.keys.filter(key => key !== linkKey);
    return;
  }
  if (list.keys.includes(linkKey)) {
    return;
  }
  const entities = getOriginalEntities(state);
  const index = list.keys.findIndex(
    key => entities[key] && compareLinks(link, entities[key], query.sort) <= 0,
  );
  if (index !== -1) {
    list.keys.splice(index, 0, linkKey);
  } else if (!hasMoreRows(list)) {
    list.keys.push(linkKey);
  }
}

/** Whether replacing the saved copy with the loaded rows would remove the rows that the user is viewing. */
export function isListBehindViewport({ list, viewedSavedRowCount }: LinksState): boolean {
  return list !== null && hasMoreRows(list) && list.keys.length < viewedSavedRowCount;
}

function areLinksEqual(first: ShortLink, second: ShortLink): boolean {
  const fieldNames = Object.keys(second) as (keyof ShortLink)[];
  return fieldNames.every(name =>
    name === 'tags'
      ? JSON.stringify(first.tags) === JSON.stringify(second.tags)
      : first[name] === second[name],
  );
}
