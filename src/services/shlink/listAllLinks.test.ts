import { setUpShlinkClient } from '../../../tests/support/setUpShlinkClient';
import { DEFAULT_LINK_QUERY } from '../../constants/defaultLinkQuery';
import { UNKNOWN_CREATION_DATE } from '../../constants/unknownCreationDate';
import { listAllLinks } from './listAllLinks';

const fixture = setUpShlinkClient();
const { server } = fixture;

async function listCodes({ query = {}, isFilteredLocally = false, onProgress = undefined } = {}) {
  const search = { query: { ...DEFAULT_LINK_QUERY, ...query }, isFilteredLocally, pageSize: 20 };
  return (await listAllLinks(fixture.client, search, onProgress)).map(link => link.shortCode);
}

function addLinksAtIntervals(linkCount, intervalMs) {
  const links = server.addLinks(linkCount, index => ({
    dateCreated: new Date(Date.UTC(2025, 0) + index * intervalMs),
  }));
  return links.map(link => link.shortCode).toReversed();
}

it.each([
  ['one per second', 1_000],
  ['seven per second', 150],
  ['all in one second', 0],
])('returns each of 2,500 links once, created %s', async (_rate, intervalMs) => {
  const expectedCodes = addLinksAtIntervals(2_500, intervalMs);

  expect((await listCodes()).toSorted()).toEqual(expectedCodes.toSorted());
});

it.each([
  ['created', () => server.addLink({})],
  ['deleted', () => server.removeLink('link-2500')],
])('skips and repeats no link when one is %s between requests', async (_change, changeLinks) => {
  const expectedCodes = addLinksAtIntervals(2_500, 1_000);

  const codes = await listCodes({ onProgress: jest.fn().mockImplementationOnce(changeLinks) });

  expect(codes).toEqual(expectedCodes);
});

it('continues past a batch whose last link has no readable creation date', async () => {
  const expectedCodes = addLinksAtIntervals(1_500, 1_000);
  const { client } = fixture;
  const listLinks = async request => {
    const page = await client.listLinks(request);
    page.items.at(-1).dateCreated = UNKNOWN_CREATION_DATE;
    return page;
  };

  const links = await listAllLinks(
    { ...client, listLinks },
    { query: DEFAULT_LINK_QUERY, isFilteredLocally: false, pageSize: 20 },
  );

  expect(links).toHaveLength(expectedCodes.length);
});

it('needs one request per 1,000 links, and one for the overlap', async () => {
  addLinksAtIntervals(5_000, 1_000);

  await listCodes();

  expect(server.requests).toHaveLength(6);
});

it('returns the links in the order of the query', async () => {
  ['b', 'c', 'a'].forEach(shortCode => server.addLink({ shortCode }));

  expect(await listCodes({ query: { sort: 'alphabetical' } })).toEqual(['a', 'b', 'c']);
});

it('drops the rows that match only the default domain', async () => {
  server.addLink({ shortCode: 'match', longUrl: 'https://example.org/' });
  server.addLink({ shortCode: 'other', longUrl: 'https://blog.test/' });

  expect(await listCodes({ query: { searchTerm: 'example' }, isFilteredLocally: true })).toEqual(['match']);
});
