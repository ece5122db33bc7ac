import { URL } from 'react-native-url-polyfill';

import type { LinkIdentifier } from '../../types/links';
import type { ServerProfile } from '../../types/servers';
import { getBasePath } from './urlDisplay';

type ServerAddress = Pick<ServerProfile, 'baseUrl' | 'domains'>;

/**
 * Returns the link that `text` addresses, or `null` if it is not a short URL on one of the server's
 * domains. The scheme is optional, and the query and fragment are ignored.
 */
export function parseShortUrl(text: string, server: ServerAddress): LinkIdentifier | null {
  const absoluteUrl = /^https?:\/\//i.test(text) ? text : `https://${text}`;
  if (!URL.canParse(absoluteUrl)) {
    return null;
  }
  const { host, pathname } = new URL(absoluteUrl);
  const domain = server.domains.find(({ authority }) => authority.toLowerCase() === host);
  const pathPrefix = `${getBasePath(server.baseUrl)}/`;
  if ((!domain && host !== new URL(server.baseUrl).host) || !pathname.startsWith(pathPrefix)) {
    return null;
  }
  const shortCode = decodePath(pathname.slice(pathPrefix.length).replace(/\/$/, ''));
  if (shortCode === '') {
    return null;
  }
  return { domain: domain && !domain.isDefault ? domain.authority : null, shortCode };
}

/** Shlink returns short URLs unencoded, so a percent sign may be literal. */
function decodePath(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    return path;
  }
}
