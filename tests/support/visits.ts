import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';

import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import type { LinkRef } from '../../dev/server/types';
import { createShlinkClient } from '../../src/services/shlink/createShlinkClient';

export function createServerClient({ baseUrl, apiKey }: FakeShlinkServer) {
  return createShlinkClient({ baseUrl, credentials: { apiKey, customHeaders: {} } });
}

/** Returns a time in the first hours of the local day that is `dayCount` days before `now`. */
export function getDaysAgo(dayCount: number, now = new Date()): Date {
  return setHours(subDays(now, dayCount), 1);
}

/** Adds the same visits to each of the last `dayCount` days, in date order. */
export function addVisitsPerDay(
  server: FakeShlinkServer,
  link: LinkRef,
  { dayCount = 30, human = 0, bot = 0, now = new Date() },
) {
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const date = getDaysAgo(daysAgo, now);
    server.addVisits(link, { count: bot, date, isBot: true });
    server.addVisits(link, { count: human, date, isBot: false });
  }
}

/** Returns the logged requests for the visits of a link or of the whole server. */
export function listVisitRequests(server: FakeShlinkServer, { pageSize }: { pageSize?: number } = {}) {
  return server.requests
    .filter(({ path }) => /.\/visits$|\/non-orphan$/.test(path))
    .filter(({ query }) => pageSize === undefined || query.itemsPerPage === String(pageSize));
}
