import { getRequestError } from '../support/setUpShlinkClient';
import { describeContract, SECOND_DOMAIN } from './describeContract';

const VALID_SINCE = '2020-01-01T10:00:00.000Z';
const VALID_UNTIL = '2037-01-01T10:00:00.000Z';
const LIMITS = { validSince: VALID_SINCE, validUntil: VALID_UNTIL, maxVisits: 5 };

describeContract('one link', fixture => {
  it('is created with the defaults', async () => {
    const link = await fixture.createLink();

    expect(link).toMatchObject({
      domain: null,
      tags: [],
      validSince: null,
      validUntil: null,
      maxVisits: null,
      forwardQuery: true,
      crawlable: false,
      totalVisits: 0,
    });
  });

  it('is created with the given fields', async () => {
    const fields = {
      title: 'Größe & 🎉',
      tags: [fixture.prefix],
      maxVisits: 5,
      forwardQuery: false,
      crawlable: true,
    };

    const link = await fixture.createLink({ ...fields, customSlug: fixture.prefix });

    expect(link).toMatchObject({ ...fields, shortCode: fixture.prefix });
  });

  it.each(['validSince', 'validUntil'] as const)('keeps the instant of %s', async fieldName => {
    const link = await fixture.createLink({ [fieldName]: '2037-01-01T13:00:00.250+03:00' });

    expect(new Date(link[fieldName] ?? 0).toISOString()).toBe(VALID_UNTIL);
  });

  it('has its tags normalized, also when two collide', async () => {
    const { prefix } = fixture;

    const link = await fixture.createLink({ tags: [`${prefix} A`, `${prefix}-a`, `${prefix}-b`] });

    expect(link.tags).toEqual([`${prefix}-a`, `${prefix}-b`]);
  });

  it('is refused if its slug is taken', async () => {
    await fixture.createLink({ customSlug: fixture.prefix });

    expect(await getRequestError(fixture.createLink({ customSlug: fixture.prefix }))).toEqual({
      kind: 'slugTaken',
    });
  });

  it('is read back as it was created', async () => {
    const link = await fixture.createLink({ ...LIMITS, customSlug: `${fixture.prefix}-größe` });

    expect(await fixture.client.getLink(link)).toEqual(link);
  });

  it('keeps every other field when its long URL changes', async () => {
    const link = await fixture.createLink({
      ...LIMITS,
      tags: [fixture.prefix],
      forwardQuery: false,
      crawlable: true,
    });
    const longUrl = 'https://example.com/changed';

    expect(await fixture.client.updateLink(link, { longUrl })).toEqual({ ...link, longUrl });
  });

  it('has its optional fields cleared', async () => {
    const link = await fixture.createLink({ ...LIMITS, tags: [fixture.prefix] });
    const changes = { title: null, tags: [], validSince: null, validUntil: null, maxVisits: null };

    await fixture.client.updateLink(link, changes);

    expect(await fixture.client.getLink(link)).toEqual({ ...link, ...changes });
  });

  it('has a rejected field named', async () => {
    const link = await fixture.createLink();

    const error = await getRequestError(fixture.client.updateLink(link, { maxVisits: -1 }));

    expect(error).toEqual({ kind: 'invalidData', fields: ['maxVisits'] });
  });

  it.each(['getLink', 'deleteLink'] as const)('is not found by %s after its deletion', async methodName => {
    const link = await fixture.createLink();

    await fixture.client.deleteLink(link);

    expect(await getRequestError(fixture.client[methodName](link))).toEqual({ kind: 'linkNotFound' });
  });

  describe('whose code also exists on the default domain', () => {
    async function createLinkPair() {
      const defaultLink = await fixture.createLink({ customSlug: fixture.prefix });
      const secondLink = await fixture.createLink({ customSlug: fixture.prefix, domain: SECOND_DOMAIN });
      return { defaultLink, secondLink };
    }

    it('is read by its domain', async () => {
      const { secondLink } = await createLinkPair();

      expect((await fixture.client.getLink(secondLink)).domain).toBe(SECOND_DOMAIN);
    });

    it('is edited alone', async () => {
      const { defaultLink, secondLink } = await createLinkPair();

      await fixture.client.updateLink(secondLink, { title: 'Changed' });

      expect(await fixture.client.getLink(defaultLink)).toEqual(defaultLink);
    });

    it('is deleted alone', async () => {
      const { defaultLink, secondLink } = await createLinkPair();

      await fixture.client.deleteLink(secondLink);

      const page = await fixture.client.listLinks({ page: 1, pageSize: 20, searchTerm: fixture.prefix });
      expect(page.items).toEqual([defaultLink]);
    });
  });
});
