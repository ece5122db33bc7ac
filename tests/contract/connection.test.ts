import { checkConnection } from '../../src/services/shlink/checkConnection';
import { createShlinkClient } from '../../src/services/shlink/createShlinkClient';
import { getRequestError } from '../support/setUpShlinkClient';
import { describeContract, SECOND_DOMAIN } from './describeContract';

describeContract('connecting', fixture => {
  function createClientWithWrongKey() {
    return createShlinkClient({
      baseUrl: fixture.baseUrl,
      credentials: { apiKey: fixture.prefix, customHeaders: {} },
    });
  }

  it('reports the version without a valid API key', async () => {
    expect(await createClientWithWrongKey().getHealth()).toEqual({ version: fixture.version });
  });

  it('accepts the API key', async () => {
    expect(await checkConnection(fixture.client)).toBe(fixture.version);
  });

  it('rejects a wrong API key', async () => {
    expect(await getRequestError(checkConnection(createClientWithWrongKey()))).toEqual({
      kind: 'keyRejected',
    });
  });

  it('lists the default domain first', async () => {
    const link = await fixture.createLink();

    const [firstDomain] = await fixture.client.listDomains();

    expect(firstDomain).toEqual({ authority: new URL(link.shortUrl).host, isDefault: true });
  });

  it('lists the domain of a new link', async () => {
    await fixture.createLink({ domain: SECOND_DOMAIN });

    expect(await fixture.client.listDomains()).toContainEqual({ authority: SECOND_DOMAIN, isDefault: false });
  });

  it('stops listing a domain when its last link is deleted', async () => {
    await fixture.client.deleteLink(await fixture.createLink({ domain: SECOND_DOMAIN }));

    expect(await fixture.client.listDomains()).not.toContainEqual({
      authority: SECOND_DOMAIN,
      isDefault: false,
    });
  });
});
