import { createInternalError } from '../http/replies';
import type { ServerContext } from '../ServerContext';
import type { StoredLink } from '../store/LinkStore';
import type { FakeLink } from '../types';
import { hasFeature } from '../versionFeatures';
import { formatServerDate } from './dates';

export function buildShortUrl(link: Pick<FakeLink, 'domain' | 'shortCode'>, context: ServerContext): string {
  const host = link.domain ?? context.settings.defaultDomain;
  const origin = context.origin === `http://${host}` ? context.origin : `https://${host}`;
  return `${origin}${context.basePath}/${link.shortCode}`;
}

export function serializeLink(link: StoredLink, context: ServerContext): Record<string, unknown> {
  const { settings } = context;
  if (link.isTitleCorrupt) {
    throw createInternalError();
  }
  return {
    shortUrl: buildShortUrl(link, context),
    shortCode: link.shortCode,
    longUrl: link.longUrl,
    dateCreated: formatServerDate(link.dateCreated, settings),
    tags: [...link.tags].sort(),
    meta: {
      validSince: link.validSince && formatServerDate(link.validSince, settings),
      validUntil: link.validUntil && formatServerDate(link.validUntil, settings),
      maxVisits: link.maxVisits,
    },
    domain: link.domain,
    title: link.title,
    crawlable: link.crawlable,
    forwardQuery: link.forwardQuery,
    ...(hasFeature(settings, 'linkVisitsSummary') && { visitsSummary: link.visitsSummary }),
    ...(hasFeature(settings, 'hasRedirectRules') && { hasRedirectRules: link.redirectRules.length > 0 }),
    ...(!hasFeature(settings, 'visitsCountRemoved') && {
      visitsCount: link.visitsSummary.total,
      deviceLongUrls: { android: null, ios: null, desktop: null },
    }),
  };
}
