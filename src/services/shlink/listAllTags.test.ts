import { getRequestError, setUpShlinkClient } from '../../../tests/support/setUpShlinkClient';
import { listAllTags } from './listAllTags';

const fixture = setUpShlinkClient();

function addTags(tagCount: number) {
  const tags = Array.from({ length: tagCount }, (_, index) => `tag-${String(index).padStart(5, '0')}`);
  fixture.server.addTags(tags);
  return tags;
}

it.each([
  [0, 1],
  [2_000, 1],
  [2_001, 2],
  [20_000, 10],
])('lists %i tags in order with %i requests', async (tagCount, requestCount) => {
  const tags = addTags(tagCount);

  const summaries = await listAllTags(fixture.client);

  expect(summaries.map(summary => summary.tag)).toEqual(tags);
  expect(fixture.server.requests).toHaveLength(requestCount);
});

it('lists a tag once if a new tag shifts it to the next page', async () => {
  const tags = addTags(2_001);
  const listTagsThenAddOne: typeof fixture.client.listTags = async request => {
    const page = await fixture.client.listTags(request);
    fixture.server.addTags(['added']);
    return page;
  };

  const summaries = await listAllTags({ ...fixture.client, listTags: listTagsThenAddOne });

  expect(summaries.map(summary => summary.tag)).toEqual(tags);
});

it('rejects instead of returning a partial list if a later page fails', async () => {
  addTags(2_001);
  fixture.server.failNextRequest({ query: { page: '2' }, status: 500 });

  expect(await getRequestError(listAllTags(fixture.client))).toEqual({ kind: 'serverError' });
});
