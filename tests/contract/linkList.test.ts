import { setTimeout as waitForDelay } from 'node:timers/promises';

import type { LinkDraft } from '../../src/types/links';
import type { LinkPageRequest } from '../../src/types/shlinkClient';
import { getRequestError } from '../support/setUpShlinkClient';
import { describeContract, SECOND_DOMAIN } from './describeContract';

const CREATION_DATE_RESOLUTION_MS = 1_000;

describeContract('the link list', fixture => {
  const addPrefix = (name: string) => `${fixture.prefix}-${name}`;

  /** Creates one link per entry, with the prefixed key as its slug. */
  async function createLinks(draftsByName: Record<string, Partial<LinkDraft>>) {
    for (const [name, draft] of Object.entries(draftsByName)) {
      await fixture.createLink({ ...draft, customSlug: addPrefix(name) });
    }
  }

  /** The search term limits the list to the links of the running test. */
  function listOwnLinks(request: Partial<LinkPageRequest>) {
    return fixture.client.listLinks({
      page: 1,
      pageSize: 20,
      searchTerm: fixture.prefix,
      sort: 'alphabetical',
      ...request,
    });
  }

  async function listNames(request: Partial<LinkPageRequest>) {
    const { items } = await listOwnLinks(request);
    return items.map(link => link.shortCode.replace(addPrefix(''), ''));
  }

  it('has one empty page if nothing matches', async () => {
    expect(await listOwnLinks({})).toEqual({ items: [], page: 1, pageCount: 1, totalItemCount: 0 });
  });

  it('is split into pages', async () => {
    await createLinks({ a: {}, b: {}, c: {} });

    const page = await listOwnLinks({ page: 2, pageSize: 2 });

    expect(page).toMatchObject({
      items: [{ shortCode: addPrefix('c') }],
      page: 2,
      pageCount: 2,
      totalItemCount: 3,
    });
  });

  it('fails for a page past the end', async () => {
    await createLinks({ a: {} });

    expect(await getRequestError(listOwnLinks({ page: 2, pageSize: 1 }))).toEqual({ kind: 'serverError' });
  });

  it('is sorted by code', async () => {
    await createLinks({ b: {}, c: {}, a: {} });

    expect(await listNames({ sort: 'alphabetical' })).toEqual(['a', 'b', 'c']);
  });

  it('is sorted by visits', async () => {
    await createLinks({ a: {}, b: {}, c: {} });
    for (const name of ['b', 'b', 'a']) await fixture.openShortCode(addPrefix(name));

    expect(await listNames({ sort: 'mostVisited' })).toEqual(['b', 'a', 'c']);
  });

  it('is sorted by creation date', async () => {
    await createLinks({ a: {} });
    await waitForDelay(CREATION_DATE_RESOLUTION_MS);
    await createLinks({ b: {} });

    expect(await listNames({ sort: 'newest' })).toEqual(['b', 'a']);
  });

  it('is searched by a title with reserved characters', async () => {
    await createLinks({ a: { title: addPrefix('C++ & R#') }, b: { title: addPrefix('C') } });

    expect(await listNames({ searchTerm: addPrefix('C++ & R#') })).toEqual(['a']);
  });

  it('is filtered by the search term 0', async () => {
    const tag = addPrefix('tag');
    const draft = { longUrl: 'https://example.com', domain: SECOND_DOMAIN, tags: [tag] };
    // These codes cannot have the prefix, which may contain the digit 0.
    await fixture.createLink({ ...draft, customSlug: 'with-0' });
    await fixture.createLink({ ...draft, customSlug: 'without' });

    expect(await listNames({ searchTerm: '0', tags: [tag], tagsMode: 'all' })).toEqual(['with-0']);
  });

  it('matches every default-domain link for a part of that domain', async () => {
    await createLinks({ a: { tags: [addPrefix('x')] } });
    const [defaultDomain] = await fixture.client.listDomains();

    expect(
      await listNames({ searchTerm: defaultDomain?.authority.slice(0, -1), tags: [addPrefix('x')] }),
    ).toEqual(['a']);
  });

  it.each([
    ['any', ['a', 'b']],
    ['all', ['b']],
  ] as const)('is filtered by %s of two tags', async (tagsMode, expectedNames) => {
    const tags = [addPrefix('x'), addPrefix('y')];
    await createLinks({ a: { tags: [addPrefix('x')] }, b: { tags }, c: {} });

    expect(await listNames({ tags, tagsMode })).toEqual(expectedNames);
  });

  it('hides expired links', async () => {
    await createLinks({ a: { validUntil: '2020-01-01T00:00:00Z' }, b: {} });

    expect(await listNames({ hideExpired: true })).toEqual(['b']);
  });

  it('hides links at their visit limit', async () => {
    await createLinks({ a: { maxVisits: 1 }, b: { maxVisits: 1 } });
    await fixture.openShortCode(addPrefix('a'));

    expect(await listNames({ hideLimitReached: true })).toEqual(['b']);
  });

  it.each([
    [0, 1],
    [1_000, 0],
  ])('with createdSince %i ms after the creation date has %i links', async (offsetMs, expectedCount) => {
    const link = await fixture.createLink();

    const page = await listOwnLinks({ createdSince: new Date(Date.parse(link.dateCreated) + offsetMs) });

    expect(page.totalItemCount).toBe(expectedCount);
  });

  fixture.itWithFeature('domainFilter')('is filtered by the default domain', async () => {
    await createLinks({ a: {}, b: { domain: SECOND_DOMAIN } });
    const [domain] = await fixture.client.listDomains();

    expect(await listNames({ domain })).toEqual(['a']);
  });

  fixture.itWithFeature('domainFilter')('is filtered by another domain', async () => {
    await createLinks({ a: {}, b: { domain: SECOND_DOMAIN } });

    expect(await listNames({ domain: { authority: SECOND_DOMAIN, isDefault: false } })).toEqual(['b']);
  });
});
