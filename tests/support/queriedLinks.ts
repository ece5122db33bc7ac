import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';

/** The codes that `addQueriedLinks` adds, newest first. */
export const ALL_CODES = ['talk', 'beta', 'sale'];

/** Adds an active link, one at its visit limit and an expired one. */
export function addQueriedLinks(server: FakeShlinkServer) {
  server.addLink({
    shortCode: 'sale',
    longUrl: 'https://shop.example.org/',
    tags: ['promo', 'shop'],
    visitCount: 5,
  });
  server.addLink({
    shortCode: 'beta',
    longUrl: 'https://app.test/',
    tags: ['promo'],
    visitCount: 3,
    maxVisits: 3,
  });
  server.addLink({
    shortCode: 'talk',
    longUrl: 'https://talks.test/',
    tags: ['events'],
    validUntil: '2020-01-01T00:00:00Z',
  });
}
