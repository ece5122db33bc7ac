import { buildShortUrl } from '../api/serializeLink';
import type { DataMethods } from '../createDataMethods';
import type { ServerContext } from '../ServerContext';
import { addDailyVisits, DAY_MS } from './addDailyVisits';
import { addSampleLinks } from './addSampleLinks';
import { FEATURED_LINKS } from './featuredLinks';
import { ORDINARY_LINKS } from './ordinaryLinks';

/** Typing mistakes, a deleted link and the two links that are disabled. */
const MISSING_LINK_VISIT_COUNTS = {
  'spring-sael': 118,
  beta: 74,
  'old-shop': 53,
  rsvp: 38,
  slide: 21,
  ep24: 8,
};

export function loadSampleData(server: DataMethods, context: ServerContext): void {
  const now = context.settings.getNow();
  addSampleLinks(server, [...FEATURED_LINKS, ...ORDINARY_LINKS], now);

  const period = { start: new Date(now.getTime() - 20 * DAY_MS), end: now, now };
  for (const [shortCode, count] of Object.entries(MISSING_LINK_VISIT_COUNTS)) {
    const visitedUrl = buildShortUrl({ domain: null, shortCode }, context);
    addDailyVisits({ ...period, count, seed: count }, input => {
      server.addOrphanVisits({ ...input, visitedUrl });
    });
  }
  server.addOrphanVisits({ type: 'base_url', count: 45, range: period });
}
