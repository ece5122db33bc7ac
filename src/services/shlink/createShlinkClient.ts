import type { ServerCredentials } from '../../types/servers';
import type { ShlinkClient } from '../../types/shlinkClient';
import { assertNoContent, readBody, readHealth } from './readResponse';
import {
  buildCreateBody,
  buildLinkPageQuery,
  buildPageQuery,
  buildUpdateBody,
  buildVisitPageQuery,
} from './requestParameters';
import { API_PATH, buildRequestUrl, getLinkTarget, type RequestTarget } from './requestUrl';
import {
  domainsResponseSchema,
  linkPageResponseSchema,
  linkSchema,
  redirectRulesResponseSchema,
  tagPageResponseSchema,
  visitPageResponseSchema,
  visitTotalsResponseSchema,
} from './responseSchemas';
import { sendRequest, type HttpMethod, type ShlinkResponse } from './sendRequest';
import { ShlinkRequestError } from './ShlinkRequestError';

interface ShlinkClientOptions {
  /** Without a trailing slash or the `/rest` suffix. */
  baseUrl: string;
  credentials: ServerCredentials;
}

/** `GET /short-urls/shorten` is a route that creates links, and answers 401 despite a valid key. */
const SHORTEN_ROUTE_SEGMENT = 'shorten';

function createAbortableClient(options: ShlinkClientOptions, signals: AbortSignal[]): ShlinkClient {
  const { baseUrl, credentials } = options;
  const publicHeaders = { ...credentials.customHeaders, Accept: 'application/json' };
  const headers = { ...publicHeaders, 'X-Api-Key': credentials.apiKey };

  function sendApiRequest(method: HttpMethod, target: RequestTarget, body?: object): Promise<ShlinkResponse> {
    return sendRequest({ method, url: buildRequestUrl(baseUrl, target), headers, body, signals });
  }

  return {
    withSignal: signal => createAbortableClient(options, [...signals, signal]),

    async getHealth() {
      const url = buildRequestUrl(baseUrl, { path: '/rest/health' });
      return readHealth(await sendRequest({ method: 'GET', url, headers: publicHeaders, signals }));
    },

    async listDomains() {
      return readBody(await sendApiRequest('GET', { path: `${API_PATH}/domains` }), domainsResponseSchema);
    },

    async listLinks(request) {
      const target = { path: `${API_PATH}/short-urls`, query: buildLinkPageQuery(request) };
      return readBody(await sendApiRequest('GET', target), linkPageResponseSchema);
    },

    async getLink(link) {
      if (link.shortCode === SHORTEN_ROUTE_SEGMENT) {
        throw new ShlinkRequestError({ kind: 'linkNotAddressable' });
      }
      return readBody(await sendApiRequest('GET', getLinkTarget(link)), linkSchema);
    },

    async createLink(draft) {
      const response = await sendApiRequest(
        'POST',
        { path: `${API_PATH}/short-urls` },
        buildCreateBody(draft),
      );
      if (response.status === 409) throw new ShlinkRequestError({ kind: 'slugTaken' });
      return readBody(response, linkSchema);
    },

    async updateLink(link, changes) {
      const body = buildUpdateBody(link, changes);
      return readBody(await sendApiRequest('PATCH', getLinkTarget(link), body), linkSchema);
    },

    async deleteLink(link) {
      assertNoContent(await sendApiRequest('DELETE', getLinkTarget(link)));
    },

    async listTags(request) {
      const target = {
        path: `${API_PATH}/tags/stats`,
        query: { ...buildPageQuery(request), orderBy: 'tag-ASC' },
      };
      return readBody(await sendApiRequest('GET', target), tagPageResponseSchema);
    },

    async renameTag(oldName, newName) {
      assertNoContent(await sendApiRequest('PUT', { path: `${API_PATH}/tags` }, { oldName, newName }));
    },

    async deleteTag(tag) {
      assertNoContent(await sendApiRequest('DELETE', { path: `${API_PATH}/tags`, query: { tags: [tag] } }));
    },

    async getRedirectRules(link) {
      const target = getLinkTarget(link, '/redirect-rules');
      return readBody(await sendApiRequest('GET', target), redirectRulesResponseSchema);
    },

    async setRedirectRules(link, redirectRules) {
      const target = getLinkTarget(link, '/redirect-rules');
      return readBody(await sendApiRequest('POST', target, { redirectRules }), redirectRulesResponseSchema);
    },

    async getVisitTotals() {
      return readBody(await sendApiRequest('GET', { path: `${API_PATH}/visits` }), visitTotalsResponseSchema);
    },

    async listVisits(scope, request) {
      const { path, query } = scope
        ? getLinkTarget(scope, '/visits')
        : { path: `${API_PATH}/visits/non-orphan` };
      const target = { path, query: { ...query, ...buildVisitPageQuery(request) } };
      return readBody(await sendApiRequest('GET', target), visitPageResponseSchema);
    },

    async listMissingLinkVisits(request) {
      const query = { ...buildVisitPageQuery(request), type: 'invalid_short_url' };
      const target = { path: `${API_PATH}/visits/orphan`, query };
      return readBody(await sendApiRequest('GET', target), visitPageResponseSchema);
    },
  };
}

export function createShlinkClient(options: ShlinkClientOptions): ShlinkClient {
  return createAbortableClient(options, []);
}
