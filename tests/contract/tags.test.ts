import { listAllTags } from '../../src/services/shlink/listAllTags';
import { getRequestError } from '../support/setUpShlinkClient';
import { describeContract } from './describeContract';

describeContract('a tag', fixture => {
  it('is listed with its link and visit counts', async () => {
    const tag = fixture.prefix;
    await fixture.createLink({ tags: [tag] });
    const visitedLink = await fixture.createLink({ tags: [tag] });
    await fixture.openShortCode(visitedLink.shortCode);

    expect(await listAllTags(fixture.client)).toContainEqual({ tag, linkCount: 2, totalVisits: 1 });
  });

  it('outlives its last link', async () => {
    const tag = fixture.prefix;

    await fixture.client.deleteLink(await fixture.createLink({ tags: [tag] }));

    expect(await listAllTags(fixture.client)).toContainEqual({ tag, linkCount: 0, totalVisits: 0 });
  });

  it('is renamed on its links', async () => {
    const link = await fixture.createLink({ tags: [fixture.prefix] });

    await fixture.client.renameTag(fixture.prefix, `${fixture.prefix}-new`);

    expect((await fixture.client.getLink(link)).tags).toEqual([`${fixture.prefix}-new`]);
  });

  it("cannot take another tag's name", async () => {
    const otherTag = `${fixture.prefix}-other`;
    await fixture.createLink({ tags: [fixture.prefix, otherTag] });

    expect(await getRequestError(fixture.client.renameTag(fixture.prefix, otherTag))).toEqual({
      kind: 'tagConflict',
    });
  });

  it('cannot be renamed if it does not exist', async () => {
    const request = fixture.client.renameTag(fixture.prefix, `${fixture.prefix}-new`);

    expect(await getRequestError(request)).toEqual({ kind: 'tagNotFound' });
  });

  it('is deleted alone, also with reserved characters in its name', async () => {
    const tag = `${fixture.prefix}&c++`;
    const link = await fixture.createLink({ tags: [fixture.prefix, tag] });

    await fixture.client.deleteTag(tag);

    expect((await fixture.client.getLink(link)).tags).toEqual([fixture.prefix]);
  });
});
