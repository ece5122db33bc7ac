import { inspect } from 'node:util';

import { getRequestError, setUpShlinkClient } from '../../../tests/support/setUpShlinkClient';
import { createShlinkClient } from './createShlinkClient';

const FIRST_PAGE = { page: 1, pageSize: 20 };
const SALE = { domain: null, shortCode: 'sale' };
const NETWORK_ERROR = { kind: 'unreachable', cause: 'network' };

const FAILURES = [
  [{ status: 401 }, { kind: 'keyRejected' }],
  [{ status: 403, type: 'forbidden' }, { kind: 'keyRejected' }],
  [{ status: 404, type: 'not-found' }, { kind: 'routeNotFound' }],
  [{ status: 429 }, { kind: 'rateLimited' }],
  [{ status: 500 }, { kind: 'serverError' }],
  [{ status: 503 }, { kind: 'serverError' }],
  [{ mode: 'htmlPage', status: 200 }, { kind: 'invalidResponse' }],
  [{ mode: 'htmlPage', status: 403 }, { kind: 'keyRejected' }],
  [{ mode: 'htmlPage', status: 404 }, { kind: 'routeNotFound' }],
  [{ mode: 'htmlPage', status: 502 }, { kind: 'serverError' }],
  [{ mode: 'truncatedJson' }, { kind: 'invalidResponse' }],
  [{ mode: 'redirect' }, { kind: 'redirected' }],
  [{ mode: 'connectionReset' }, NETWORK_ERROR],
  [{ mode: 'connectionResetMidBody' }, NETWORK_ERROR],
] as const;

const fixture = setUpShlinkClient();

describe.each(FAILURES)('when the server fails with %j', (failure, expectedError) => {
  beforeEach(() => {
    fixture.server.addLink(SALE);
    fixture.server.failRequests(failure);
  });

  it(`rejects a read as ${expectedError.kind}`, async () => {
    expect(await getRequestError(fixture.client.getLink(SALE))).toEqual(expectedError);
  });

  it(`rejects a deletion as ${expectedError.kind}`, async () => {
    expect(await getRequestError(fixture.client.deleteLink(SALE))).toEqual(expectedError);
  });

  it('sends a write once, without a retry or a followed redirect', async () => {
    await getRequestError(fixture.client.createLink({ longUrl: 'https://example.com' }));

    expect(fixture.server.requests).toHaveLength(1);
  });

  it('keeps the API key and the custom header value out of the error', async () => {
    const { baseUrl, apiKey } = fixture.server;
    const credentials = { apiKey, customHeaders: { 'X-Proxy-Token': 'proxy-secret' } };

    const error: unknown = await createShlinkClient({ baseUrl, credentials })
      .listLinks(FIRST_PAGE)
      .catch((reason: unknown) => reason);

    const errorDump = inspect(error, {
      depth: null,
      maxArrayLength: null,
      maxStringLength: null,
      showHidden: true,
    });
    expect(errorDump).toContain('ShlinkRequestError');
    expect(errorDump).not.toMatch(new RegExp(`${apiKey}|proxy-secret`));
  });
});

it('does not take status 200 with a JSON body as a confirmed deletion', async () => {
  fixture.server.failNextRequest({
    method: 'DELETE',
    status: 200,
    type: 'none',
    extras: { deletedVisits: 3 },
  });

  expect(await getRequestError(fixture.client.deleteLink(SALE))).toEqual({ kind: 'invalidResponse' });
});

describe('problem types', () => {
  it('reports a 409 on create as a slug conflict', async () => {
    fixture.server.failNextRequest({ mode: 'htmlPage', status: 409 });

    const request = fixture.client.createLink({ longUrl: 'https://example.com', customSlug: 'sale' });

    expect(await getRequestError(request)).toEqual({ kind: 'slugTaken' });
  });

  it('reports the threshold of a refused deletion', async () => {
    fixture.server.configure({ deletionThreshold: 15 });
    fixture.server.addLink({ ...SALE, visitCount: 15 });

    expect(await getRequestError(fixture.client.deleteLink(SALE))).toEqual({
      kind: 'deletionRefused',
      threshold: 15,
    });
  });

  it('does not report an unroutable multi-segment code as a missing link', async () => {
    const link = fixture.server.addLink({ shortCode: 'a/b' });
    fixture.server.configure({ multiSegmentSlugs: false });

    expect(await getRequestError(fixture.client.getLink(link))).toEqual({ kind: 'routeNotFound' });
  });

  it("does not report a restricted key's tag operation as a rejected key", async () => {
    fixture.server.configure({ keyRoles: ['AUTHORED_SHORT_URLS'] });

    expect(await getRequestError(fixture.client.deleteTag('promo'))).toEqual({
      kind: 'tagOperationForbidden',
    });
  });
});
