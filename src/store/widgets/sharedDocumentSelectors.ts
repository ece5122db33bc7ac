import { min } from 'date-fns/min';

import type { SharedServer, WidgetSnapshot } from '../../types/sharedDocuments';
import { formatApiDate } from '../../utils/formatApiDate';
import { getLinkTitle } from '../../utils/links/getLinkTitle';
import { selectActiveServer, selectActiveServerId } from '../serversSlice';
import { selectServerTotals, selectTopLinks } from '../statsSlice';
import type { RootState } from '../types';

const WIDGET_LINK_COUNT = 3;

export function selectSharedServer(state: RootState): SharedServer | null {
  const server = selectActiveServer(state);
  return server && { id: server.id, name: server.name, baseUrl: server.baseUrl, apiKeyRef: server.apiKeyRef };
}

/** `null` until both the totals and the top links of the active server have loaded. */
export function selectWidgetSnapshot(state: RootState): WidgetSnapshot | null {
  const serverId = selectActiveServerId(state);
  const totals = selectServerTotals(state);
  const topLinks = selectTopLinks(state);
  if (serverId === null || !totals || !topLinks) {
    return null;
  }
  return {
    serverId,
    ...totals.value,
    top: topLinks.value
      .slice(0, WIDGET_LINK_COUNT)
      .map(link => ({ title: getLinkTitle(link), shortUrl: link.shortUrl, visits: link.totalVisits })),
    updatedAt: formatApiDate(min([totals.fetchedAt, topLinks.fetchedAt])),
  };
}
