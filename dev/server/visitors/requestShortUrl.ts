import { get } from 'node:http';
import type { LinkRef } from '../types';

const DESKTOP_USER_AGENT = 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0';

export interface VisitorHeaders {
  userAgent?: string;
  referer?: string;
}

export interface ShortUrlResponse {
  status: number | undefined;
  location: string | undefined;
}

/** Requests the link from `baseUrl`, with its domain in the Host header. Does not follow the redirect. */
export function requestShortUrl(
  baseUrl: string,
  link: LinkRef,
  { userAgent = DESKTOP_USER_AGENT, referer }: VisitorHeaders = {},
): Promise<ShortUrlResponse> {
  const { shortCode, domain } = typeof link === 'string' ? { shortCode: link, domain: null } : link;
  const path = shortCode.split('/').map(encodeURIComponent).join('/');
  const headers = {
    'User-Agent': userAgent,
    ...(referer && { Referer: referer }),
    ...(domain && { Host: domain }),
  };

  return new Promise((resolve, reject) => {
    get(`${baseUrl}/${path}`, { headers, agent: false }, response => {
      response.resume();
      resolve({ status: response.statusCode, location: response.headers.location });
    }).on('error', reject);
  });
}
