import { z } from 'zod/v3';
import { createJsonReply, NO_CONTENT_REPLY, ProblemError, type Reply } from '../http/replies';
import type { ServerContext } from '../ServerContext';
import type { LinkStore } from '../store/LinkStore';
import type { VisitsSummary } from '../types';
import { hasFeature } from '../versionFeatures';
import { getQueryList, parseBody, type ApiRequest, type ApiRoute } from './apiRequest';
import { createPage, UNLIMITED_PAGE_SIZE } from './pagination';

interface TagStats {
  tag: string;
  shortUrlsCount: number;
  visitsSummary: VisitsSummary;
}

const renameSchema = z.object({ oldName: z.string(), newName: z.string() });

function computeTagStats(store: LinkStore): TagStats[] {
  const statsByTag = new Map<string, TagStats>();
  for (const tag of Array.from(store.tags).sort()) {
    statsByTag.set(tag, { tag, shortUrlsCount: 0, visitsSummary: { total: 0, nonBots: 0, bots: 0 } });
  }
  for (const { tags, visitsSummary } of store.listLinks()) {
    for (const stats of tags.flatMap(tag => statsByTag.get(tag) ?? [])) {
      stats.shortUrlsCount += 1;
      stats.visitsSummary.total += visitsSummary.total;
      stats.visitsSummary.nonBots += visitsSummary.nonBots;
      stats.visitsSummary.bots += visitsSummary.bots;
    }
  }
  return Array.from(statsByTag.values());
}

/** Always sorted by name, the only order that the app requests. */
function listTagStats({ query }: ApiRequest, { store, settings }: ServerContext): Reply {
  const tagStats = store.getCachedResult(['tagStats'], () => computeTagStats(store));
  const serializeStats = ({ tag, shortUrlsCount, visitsSummary }: TagStats): unknown => ({
    tag,
    shortUrlsCount,
    ...(hasFeature(settings, 'aggregateVisitsSummary') && { visitsSummary }),
    ...(!hasFeature(settings, 'visitsCountRemoved') && { visitsCount: visitsSummary.total }),
  });
  return createJsonReply({
    tags: createPage(tagStats, query, UNLIMITED_PAGE_SIZE, serializeStats),
  });
}

function assertTagOperationAllowed({ settings }: ServerContext, operation: string): void {
  if (settings.keyRoles.some(role => role !== 'NO_ORPHAN_VISITS')) {
    throw new ProblemError(403, 'forbidden-tag-operation', `You are not allowed to ${operation} tags`);
  }
}

function renameTag({ body }: ApiRequest, context: ServerContext): Reply {
  const { store } = context;
  const { oldName, newName } = parseBody(renameSchema, body);
  assertTagOperationAllowed(context, 'rename');
  if (!store.tags.has(oldName)) {
    throw new ProblemError(404, 'tag-not-found', `Tag with name "${oldName}" could not be found`, {
      tag: oldName,
    });
  }
  if (newName !== oldName && store.tags.has(newName)) {
    const detail = `You cannot rename tag ${oldName} to ${newName}, because it already exists`;
    throw new ProblemError(409, 'tag-conflict', detail, { oldName, newName });
  }
  store.replaceTag(oldName, [newName]);
  return NO_CONTENT_REPLY;
}

function deleteTags({ query }: ApiRequest, context: ServerContext): Reply {
  assertTagOperationAllowed(context, 'delete');
  for (const tag of getQueryList(query, 'tags')) {
    context.store.replaceTag(tag, []);
  }
  return NO_CONTENT_REPLY;
}

export const TAG_ROUTES: ApiRoute[] = [
  { method: 'get', path: '/tags/stats', handle: listTagStats },
  { method: 'put', path: '/tags', handle: renameTag },
  { method: 'delete', path: '/tags', handle: deleteTags },
];
