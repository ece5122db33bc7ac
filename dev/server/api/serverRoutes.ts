import { createJsonReply, type Reply } from '../http/replies';
import type { ServerContext } from '../ServerContext';
import type { ApiRequest, ApiRoute } from './apiRequest';

const NO_REDIRECTS = { baseUrlRedirect: null, regular404Redirect: null, invalidShortUrlRedirect: null };

function getHealth(_request: ApiRequest, { settings }: ServerContext): Reply {
  const health = {
    status: settings.isDatabaseDown ? 'fail' : 'pass',
    version: settings.version,
    links: { about: 'https://shlink.io', project: 'https://github.com/shlinkio/shlink' },
  };
  return createJsonReply(health, settings.isDatabaseDown ? 503 : 200, 'application/health+json');
}

function listDomains(_request: ApiRequest, { settings, store }: ServerContext): Reply {
  const domains = new Set([settings.defaultDomain, ...store.listDomains()]);
  const data = Array.from(domains, domain => ({
    domain,
    isDefault: domain === settings.defaultDomain,
    redirects: NO_REDIRECTS,
  }));
  return createJsonReply({ domains: { data, defaultRedirects: NO_REDIRECTS } });
}

export const HEALTH_ROUTE: ApiRoute = { method: 'get', path: '/health', handle: getHealth, isPublic: true };
export const DOMAIN_ROUTE: ApiRoute = { method: 'get', path: '/domains', handle: listDomains };
