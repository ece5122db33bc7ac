import { getRequestError, setUpShlinkClient } from '../../../tests/support/setUpShlinkClient';

const FIRST_PAGE = { page: 1, pageSize: 20 };
const RANGE = {
  start: new Date('2030-01-01T00:00:00+02:00'),
  end: new Date('2030-01-01T23:59:59.999+02:00'),
};
const VISIT_PAGE = { ...FIRST_PAGE, range: RANGE };

const fixture = setUpShlinkClient({ multiSegmentSlugs: true, resolveTitle: () => 'Page title' });

function getLastRequest() {
  return fixture.server.requests.at(-1);
}

describe('addressing a link', () => {
  it.each([
    ['b.example.com', { domain: 'b.example.com' }],
    [null, {}],
  ])('sends the domain %j as the query %j', async (domain, expectedQuery) => {
    const link = fixture.server.addLink({ shortCode: 'sale', domain });

    await fixture.client.deleteLink(link);

    expect(getLastRequest()?.query).toEqual(expectedQuery);
  });

  it.each(['a%20b', 'docs/v2', 'a?b#c', 'a+b&c', 'größe', 'v1.2', '...', 'visits'])(
    'reads the code %j',
    async shortCode => {
      const link = fixture.server.addLink({ shortCode });

      expect((await fixture.client.getLink(link)).shortCode).toBe(shortCode);
    },
  );

  it.each(['', '.', '..', 'a/../b', 'docs/visits', 'docs/redirect-rules'])(
    'sends no deletion for the code %j, which would reach another route',
    async shortCode => {
      const error = await getRequestError(fixture.client.deleteLink({ domain: null, shortCode }));

      expect(error).toEqual({ kind: 'linkNotAddressable' });
      expect(fixture.server.requests).toEqual([]);
    },
  );

  it('sends no read for the code "shorten", which would answer 401', async () => {
    const error = await getRequestError(fixture.client.getLink({ domain: null, shortCode: 'shorten' }));

    expect(error).toEqual({ kind: 'linkNotAddressable' });
    expect(fixture.server.requests).toEqual([]);
  });

  it('deletes the code "shorten", because only its GET route collides', async () => {
    await fixture.client.deleteLink(fixture.server.addLink({ shortCode: 'shorten' }));

    expect(fixture.server.listLinks()).toEqual([]);
  });
});

describe('createLink', () => {
  it.each(['', '  ', null])('omits the fields whose value is %j', async blank => {
    const blankFields = {
      customSlug: blank,
      title: blank,
      domain: blank,
      validSince: blank,
      validUntil: blank,
    };

    await fixture.client.createLink({
      longUrl: 'https://example.com',
      ...blankFields,
      tags: [],
      maxVisits: null,
    });

    expect(getLastRequest()?.body).toEqual({ longUrl: 'https://example.com' });
  });

  it('sends a date as UTC with whole seconds', async () => {
    await fixture.client.createLink({
      longUrl: 'https://example.com',
      validUntil: '2030-01-01T18:00:00.750+03:00',
    });

    expect(getLastRequest()?.body).toMatchObject({ validUntil: '2030-01-01T15:00:00Z' });
  });

  it('names the field of an unparseable date', async () => {
    const request = fixture.client.createLink({ longUrl: 'https://example.com', validUntil: 'never' });

    expect(await getRequestError(request)).toEqual({ kind: 'invalidData', fields: ['validUntil'] });
  });
});

describe('updateLink', () => {
  it.each(['Mine', null])('sends the current title %j with a changed long URL', async title => {
    const link = await fixture.client.getLink(fixture.server.addLink({ title, maxVisits: 5 }));

    await fixture.client.updateLink(link, { longUrl: 'https://example.com/new' });

    expect(getLastRequest()?.body).toEqual({ longUrl: 'https://example.com/new', title });
  });

  it.each([
    [{ title: 'New' }, { title: 'New' }],
    [{ title: ' ' }, { title: null }],
    [{ tags: [] }, { tags: [] }],
    [{ forwardQuery: false }, { forwardQuery: false }],
    [
      { title: null, validUntil: null, maxVisits: null },
      { title: null, validUntil: null, maxVisits: null },
    ],
  ])('sends the changes %j as the body %j', async (changes, expectedBody) => {
    const link = await fixture.client.getLink(fixture.server.addLink({ title: 'Old' }));

    await fixture.client.updateLink(link, changes);

    expect(getLastRequest()?.body).toEqual(expectedBody);
  });
});

describe('listLinks', () => {
  it.each([
    [{ searchTerm: 'a+b & c=100%' }, { searchTerm: 'a+b & c=100%' }],
    [{ searchTerm: 'cut \uD83D' }, { searchTerm: 'cut \uFFFD' }],
    [{ searchTerm: 'sale 🎉' }, { searchTerm: 'sale 🎉' }],
    [{ searchTerm: '0' }, { searchTerm: '0%' }],
    [
      { tags: ['a', 'c++'], tagsMode: 'all' as const },
      { 'tags[]': ['a', 'c++'], tagsMode: 'all' },
    ],
    [{ domain: { authority: 's.example.com', isDefault: true } }, { domain: 'DEFAULT' }],
    [{ domain: { authority: 'b.example.com:8080', isDefault: false } }, { domain: 'b.example.com:8080' }],
    [{ createdSince: new Date('2030-01-01T10:00:00.500Z') }, { startDate: '2030-01-01T10:00:00Z' }],
    [
      {
        searchTerm: '',
        tags: [],
        tagsMode: 'any' as const,
        domain: null,
        hideExpired: false,
        hideLimitReached: false,
      },
      {},
    ],
  ])('sends the filter %j as %j', async (filter, expectedQuery) => {
    await fixture.client.listLinks({ ...FIRST_PAGE, ...filter });

    expect(getLastRequest()?.query).toEqual({ page: '1', itemsPerPage: '20', ...expectedQuery });
  });
});

describe('listVisits', () => {
  it('sends a bounded page and a UTC range, without a disabled bot filter', async () => {
    await fixture.client.listVisits(null, { ...VISIT_PAGE, excludeBots: false });

    expect(getLastRequest()?.query).toEqual({
      page: '1',
      itemsPerPage: '20',
      startDate: '2029-12-31T22:00:00Z',
      endDate: '2030-01-01T21:59:59Z',
    });
  });

  it('reads the visits of the link on the given domain', async () => {
    fixture.server.addVisits(fixture.server.addLink({ shortCode: 'sale' }), { count: 5, range: RANGE });
    const link = fixture.server.addLink({ shortCode: 'sale', domain: 'b.example.com' });
    fixture.server.addVisits(link, { count: 2, date: RANGE.start });

    expect((await fixture.client.listVisits(link, VISIT_PAGE)).totalItemCount).toBe(2);
  });
});

describe('getVisitTotals', () => {
  it('excludes orphan visits', async () => {
    fixture.server.addLink({ visitCount: 10, botVisitCount: 1 });
    fixture.server.addOrphanVisits({ count: 90 });

    expect(await fixture.client.getVisitTotals()).toEqual({ total: 10, human: 9, bot: 1 });
  });
});
