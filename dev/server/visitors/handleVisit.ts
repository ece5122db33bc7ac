import type { Request } from 'express';
import { buildShortUrl } from '../api/serializeLink';
import { createHtmlReply, createRedirectReply, type Reply } from '../http/replies';
import type { ServerContext } from '../ServerContext';
import type { StoredLink } from '../store/LinkStore';
import type { OrphanVisitType } from '../types';
import { selectDestination } from './selectDestination';
import { isBotUserAgent } from './visitorProfiles';

function isLinkEnabled({ visitsSummary, maxVisits, validSince, validUntil }: StoredLink, now: Date): boolean {
  return (
    visitsSummary.total < (maxVisits ?? Infinity) && (validSince ?? now) <= now && (validUntil ?? now) >= now
  );
}

/** Redirects a short URL and records the visit. A host that is not a registered domain is the default domain. */
export function handleVisit(request: Request, context: ServerContext): Reply {
  const { store, settings } = context;
  const now = settings.getNow();
  const shortCode = [request.params.shortCode ?? []].flat().join('/');
  const domain = store.listDomains().includes(request.host) ? request.host : null;
  const userAgent = request.get('User-Agent') ?? '';
  const queryString = request.originalUrl.split('?').slice(1).join('?');

  function recordVisit(target: StoredLink | OrphanVisitType, redirectUrl?: string): void {
    if (request.method !== 'HEAD') {
      const visitedUrl = buildShortUrl({ domain, shortCode }, context) + (queryString && `?${queryString}`);
      const referer = request.get('Referer') ?? '';
      const isBot = isBotUserAgent(userAgent);
      store.addVisits(target, { isBot, userAgent, referer, countryCode: null, visitedUrl, redirectUrl }, now);
    }
  }

  if (shortCode === '' || (shortCode.includes('/') && !settings.multiSegmentSlugs)) {
    recordVisit(shortCode === '' ? 'base_url' : 'regular_404');
    return createHtmlReply(404);
  }
  const link = store.findLink(domain, shortCode) ?? store.findLink(null, shortCode);
  if (!link || !isLinkEnabled(link, now)) {
    recordVisit('invalid_short_url');
    return createHtmlReply(404, 'Invalid short URL');
  }

  const acceptLanguage = request.get('Accept-Language') ?? '';
  const destination = selectDestination(link, { userAgent, acceptLanguage, queryString, date: now });
  recordVisit(link, destination);
  return createRedirectReply(destination.replace(/[^!-~]+/g, encodeURIComponent));
}
