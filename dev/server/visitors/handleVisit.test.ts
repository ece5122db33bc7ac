import { setUpFakeServer } from '../../../tests/support/setUpFakeServer';

const NOW = new Date('2030-01-01T10:00:00Z');

const server = setUpFakeServer({ getNow: () => NOW });

it('redirects a short URL to its long URL', async () => {
  server.addLink({ shortCode: 'sale', longUrl: 'https://shop.example.com/spring' });

  expect(await server.openShortUrl('sale')).toEqual({
    status: 302,
    location: 'https://shop.example.com/spring',
  });
});

it.each([
  ['Mozilla/5.0 (X11; Linux x86_64) Firefox/140.0', { total: 1, nonBots: 1, bots: 0 }],
  ['Mozilla/5.0 (compatible; Googlebot/2.1)', { total: 1, nonBots: 0, bots: 1 }],
])('classifies a visit by the user agent %s', async (userAgent, expectedSummary) => {
  server.addLink({ shortCode: 'sale' });

  await server.openShortUrl('sale', { userAgent });

  expect(server.getVisitsSummary('sale')).toEqual(expectedSummary);
});

it('selects the link by host when two domains share a code', async () => {
  server.addLink({ shortCode: 'sale', longUrl: 'https://example.com/first' });
  const link = server.addLink({
    shortCode: 'sale',
    domain: 'b.example.com',
    longUrl: 'https://example.com/second',
  });

  expect((await server.openShortUrl(link)).location).toBe('https://example.com/second');
});

it('redirects to the first rule whose conditions match', async () => {
  server.addLink({ shortCode: 'app' });
  server.setRedirectRules('app', [
    { longUrl: 'https://example.com/ios', conditions: [{ type: 'device', matchValue: 'ios' }] },
    { longUrl: 'https://example.com/android', conditions: [{ type: 'device', matchValue: 'android' }] },
  ]);

  const { location } = await server.openShortUrl('app', { userAgent: 'Mozilla/5.0 (Linux; Android 10)' });

  expect(location).toBe('https://example.com/android');
});

it.each([
  ['reached its limit', { maxVisits: 2 }],
  ['has expired', { validUntil: '2030-01-01T09:59:59Z' }],
  ['is not valid yet', { validSince: '2030-01-01T10:00:01Z' }],
])('records an orphan visit instead of redirecting when the link %s', async (_description, limits) => {
  server.addLink({ shortCode: 'sale', visitCount: 2, ...limits });

  const { status } = await server.openShortUrl('sale');

  const overview = await fetch(`${server.baseUrl}/rest/v3/visits`, {
    headers: { 'X-Api-Key': server.apiKey },
  });
  expect(status).toBe(404);
  expect(await overview.json()).toMatchObject({
    visits: { nonOrphanVisits: { total: 2 }, orphanVisits: { total: 1 } },
  });
});
