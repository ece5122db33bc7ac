import { BOT_USER_AGENT, describeContract, HUMAN_USER_AGENT } from './describeContract';

const ALL_TIME = { start: new Date('2000-01-01T00:00:00Z'), end: new Date('2037-01-01T00:00:00Z') };
const FIRST_PAGE = { page: 1, pageSize: 100, range: ALL_TIME };

describeContract('visits', fixture => {
  /** Records a human visit, then a bot visit. */
  async function createVisitedLink() {
    const link = await fixture.createLink();
    await fixture.openShortCode(link.shortCode, { Referer: `https://example.com/${fixture.prefix}` });
    await fixture.openShortCode(link.shortCode, { 'User-Agent': BOT_USER_AGENT });
    return link;
  }

  it("are split into human and bot in the link's totals", async () => {
    const link = await createVisitedLink();

    expect(await fixture.client.getLink(link)).toMatchObject({
      totalVisits: 2,
      humanVisits: 1,
      botVisits: 1,
    });
  });

  it("are added to the server's totals", async () => {
    const totalsBefore = await fixture.client.getVisitTotals();

    await createVisitedLink();

    // Other visitors of a real server can add to the totals meanwhile.
    const totalsAfter = await fixture.client.getVisitTotals();
    expect(totalsAfter.human).toBeGreaterThan(totalsBefore.human);
    expect(totalsAfter.bot).toBeGreaterThan(totalsBefore.bot);
  });

  it('are listed newest first', async () => {
    const page = await fixture.client.listVisits(await createVisitedLink(), FIRST_PAGE);

    expect(page.items).toMatchObject([
      { isBot: true, userAgent: BOT_USER_AGENT, referrer: '' },
      { isBot: false, userAgent: HUMAN_USER_AGENT, referrer: `https://example.com/${fixture.prefix}` },
    ]);
  });

  it("are included in the server's list", async () => {
    await createVisitedLink();

    const page = await fixture.client.listVisits(null, FIRST_PAGE);

    expect(page.items.map(visit => visit.referrer)).toContain(`https://example.com/${fixture.prefix}`);
  });

  it.each([
    [false, 2],
    [true, 1],
  ])('are counted by a one-item page with excludeBots %s as %i', async (excludeBots, expectedCount) => {
    const link = await createVisitedLink();

    const page = await fixture.client.listVisits(link, { ...FIRST_PAGE, pageSize: 1, excludeBots });

    expect(page.totalItemCount).toBe(expectedCount);
  });

  it.each([
    [-1_000, 0],
    [0, 1],
    [1_000, 0],
  ])('in the one second that is %i ms from a visit number %i', async (offsetMs, expectedCount) => {
    const link = await fixture.createLink();
    await fixture.openShortCode(link.shortCode);
    const { items } = await fixture.client.listVisits(link, FIRST_PAGE);
    const second = new Date(Date.parse(items[0]?.date ?? '') + offsetMs);

    const page = await fixture.client.listVisits(link, {
      ...FIRST_PAGE,
      range: { start: second, end: second },
    });

    expect(page.totalItemCount).toBe(expectedCount);
  });

  fixture.itWithFeature('missingLinkVisits')('to an existing link are not listed as missing', async () => {
    const link = await fixture.createLink({ customSlug: fixture.prefix });
    await fixture.openShortCode(link.shortCode);

    const page = await fixture.client.listMissingLinkVisits(FIRST_PAGE);

    expect(page.items.filter(visit => visit.visitedUrl?.includes(fixture.prefix))).toEqual([]);
  });

  // The API can delete orphan visits only all at once, so none is recorded on a real server.
  const itWithOrphanVisit = fixture.isFakeServer ? fixture.itWithFeature('missingLinkVisits') : it.skip;

  itWithOrphanVisit('to a missing link are listed with the requested URL', async () => {
    await fixture.openShortCode(fixture.prefix);

    const page = await fixture.client.listMissingLinkVisits(FIRST_PAGE);

    expect(page.items.map(visit => new URL(visit.visitedUrl ?? '').pathname)).toEqual([`/${fixture.prefix}`]);
  });
});
