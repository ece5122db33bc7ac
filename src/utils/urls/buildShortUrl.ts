import type { LinkIdentifier } from '../../types/links';
import type { ServerProfile } from '../../types/servers';

/** The inverse of `parseShortUrl`, for display. Like Shlink, it leaves the short code unencoded. */
export function buildShortUrl(
  { domain, shortCode }: LinkIdentifier,
  { baseUrl, domains }: Pick<ServerProfile, 'baseUrl' | 'domains'>,
): string {
  const authority = domain ?? domains.find(({ isDefault }) => isDefault)?.authority;
  const prefix = authority ? baseUrl.replace(/\/\/[^/]+/, () => `//${authority}`) : baseUrl;
  return `${prefix}/${shortCode}`;
}
