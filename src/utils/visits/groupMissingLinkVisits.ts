import type { LinkIdentifier } from '../../types/links';
import type { ServerProfile } from '../../types/servers';
import type { Visit } from '../../types/visits';
import { getLinkKey } from '../links/getLinkKey';
import { parseShortUrl } from '../urls/parseShortUrl';

export interface MissingLink extends LinkIdentifier {
  visitCount: number;
  lastVisitedAtMs: number;
}

interface MissingLinkGroups {
  /** Most visited first, and among equals the most recently visited. */
  missingLinks: MissingLink[];
  /** Visits whose `visitedUrl` is absent or is not a short URL of the server. */
  unlistedVisitCount: number;
}

export function groupMissingLinkVisits(
  visits: Pick<Visit, 'date' | 'visitedUrl'>[],
  server: Pick<ServerProfile, 'baseUrl' | 'domains'>,
): MissingLinkGroups {
  // The URL parser is slow on a phone, and most visits repeat a URL.
  const visitedUrls = new Set(visits.map(({ visitedUrl }) => visitedUrl));
  const linksByUrl = new Map([...visitedUrls].map(url => [url, url ? parseShortUrl(url, server) : null]));
  const missingLinksByKey = new Map<string, MissingLink>();
  let unlistedVisitCount = 0;

  for (const { date, visitedUrl } of visits) {
    const link = linksByUrl.get(visitedUrl);
    if (!link) {
      unlistedVisitCount += 1;
      continue;
    }
    const key = getLinkKey(link);
    const { visitCount = 0, lastVisitedAtMs = 0 } = missingLinksByKey.get(key) ?? {};
    missingLinksByKey.set(key, {
      ...link,
      visitCount: visitCount + 1,
      lastVisitedAtMs: Math.max(lastVisitedAtMs, Date.parse(date)),
    });
  }

  const missingLinks = [...missingLinksByKey.values()].sort(
    (first, second) => second.visitCount - first.visitCount || second.lastVisitedAtMs - first.lastVisitedAtMs,
  );
  return { missingLinks, unlistedVisitCount };
}
