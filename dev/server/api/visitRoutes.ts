import { createInvalidDataError, createJsonReply, type Reply } from '../http/replies';
import type { ServerContext } from '../ServerContext';
import { selectVisits } from '../store/selectVisits';
import { summarizeVisits } from '../store/summarizeVisits';
import { toUnixSecond } from '../store/toUnixSecond';
import { createVisitRuns, type VisitBatch, type VisitRun } from '../store/visitRuns';
import type { Query } from '../types';
import { hasFeature } from '../versionFeatures';
import { getQueryValue, getRequestedLink, type ApiRequest, type ApiRoute } from './apiRequest';
import { parseLenientDate } from './dates';
import { createPage, UNLIMITED_PAGE_SIZE } from './pagination';
import { createVisitSerializer } from './serializeVisit';

const ORPHAN_TYPES = ['invalid_short_url', 'base_url', 'regular_404'];

function createVisitsReply(
  query: Query,
  context: ServerContext,
  cacheKey: unknown[],
  getBatches: () => VisitBatch[],
): Reply {
  const readSecond = (name: string): number | undefined => {
    const text = getQueryValue(query, name);
    return text ? toUnixSecond(parseLenientDate(text, context.settings)) : undefined;
  };
  const getRuns = (isBot: boolean): VisitRun[] =>
    context.store.getCachedResult([...cacheKey, isBot], () =>
      createVisitRuns(getBatches().filter(batch => batch.isBot === isBot)),
    );

  // The presence of the parameter enables the filter, even with the value `false`.
  const runs = 'excludeBots' in query ? getRuns(false) : [...getRuns(false), ...getRuns(true)];
  const visits = selectVisits(runs, readSecond('startDate') ?? -Infinity, readSecond('endDate') ?? Infinity);
  return createJsonReply({
    visits: createPage(visits, query, UNLIMITED_PAGE_SIZE, createVisitSerializer(context)),
  });
}

function getNonOrphanBatches({ store }: ServerContext): VisitBatch[] {
  return store.listLinks().flatMap(link => link.visitBatches);
}

function getOrphanBatches({ store, settings }: ServerContext): VisitBatch[] {
  return settings.keyRoles.includes('NO_ORPHAN_VISITS') ? [] : store.orphanBatches;
}

function getOverview(_request: ApiRequest, context: ServerContext): Reply {
  const { store, settings } = context;
  const nonOrphanVisits = store.getCachedResult(['nonOrphanSummary'], () =>
    summarizeVisits(getNonOrphanBatches(context)),
  );
  const orphanVisits = summarizeVisits(getOrphanBatches(context));
  return createJsonReply({
    visits: {
      ...(hasFeature(settings, 'aggregateVisitsSummary') && { nonOrphanVisits, orphanVisits }),
      ...(!hasFeature(settings, 'visitsCountRemoved') && {
        visitsCount: nonOrphanVisits.total,
        orphanVisitsCount: orphanVisits.total,
      }),
    },
  });
}

function listLinkVisits(request: ApiRequest, context: ServerContext): Reply {
  const link = getRequestedLink(request, context);
  return createVisitsReply(request.query, context, ['linkVisits', link.id], () => link.visitBatches);
}

function listNonOrphanVisits({ query }: ApiRequest, context: ServerContext): Reply {
  return createVisitsReply(query, context, ['nonOrphanVisits'], () => getNonOrphanBatches(context));
}

function listOrphanVisits({ query }: ApiRequest, context: ServerContext): Reply {
  const type = hasFeature(context.settings, 'orphanTypeFilter') ? getQueryValue(query, 'type') : undefined;
  if (type !== undefined && !ORPHAN_TYPES.includes(type)) {
    throw createInvalidDataError(['type']);
  }
  return createVisitsReply(query, context, ['orphanVisits', type, context.settings.keyRoles], () =>
    getOrphanBatches(context).filter(batch => type === undefined || batch.orphanType === type),
  );
}

function deleteLinkVisits(request: ApiRequest, context: ServerContext): Reply {
  const link = getRequestedLink(request, context);
  const deletedVisits = link.visitsSummary.total;
  context.store.updateLink(link, { visitBatches: [], visitsSummary: summarizeVisits([]) });
  return createJsonReply({ deletedVisits });
}

export const VISIT_ROUTES: ApiRoute[] = [
  { method: 'get', path: '/visits', handle: getOverview },
  { method: 'get', path: '/visits/non-orphan', handle: listNonOrphanVisits },
  { method: 'get', path: '/visits/orphan', handle: listOrphanVisits },
  { method: 'get', path: '/short-urls/*shortCode/visits', handle: listLinkVisits },
  {
    method: 'delete',
    path: '/short-urls/*shortCode/visits',
    handle: deleteLinkVisits,
    feature: 'visitDeletion',
  },
];
