import type { ShortLink } from '../../types/links';

interface ShortUrlParts {
  /** The host, the base path and a trailing slash, such as `s.example.com/`. */
  hostPart: string;
  shortCode: string;
}

/** Not `URL`: its polyfill is too slow for every row of a list, and it throws on some stored links. */
const URL_HOST = /^[a-z][a-z\d+.-]*:\/\/(?:[^/\\?#]*@)?(\[[^\]]*\]|[^/\\?#:]*)/i;

/** Returns the lowercase host name without the port, or `''` for a URL such as `mailto:` that has none. */
export function getUrlHost(url: string): string {
  return URL_HOST.exec(url)?.[1]?.toLowerCase() ?? '';
}

/** Removes `http://` or `https://`, and the slash of an empty path. Other schemes carry meaning and stay. */
export function stripUrlScheme(url: string): string {
  return url.replace(/^https?:\/\//i, '').replace(/^([^/?#]+)\/$/, '$1');
}

/** Returns the path of a server's `baseUrl`, such as `/shlink`, or `''` if it has none. */
export function getBasePath(baseUrl: string): string {
  return stripUrlScheme(baseUrl).replace(/^[^/]+/, '');
}

export function splitShortUrl({
  shortUrl,
  shortCode,
}: Pick<ShortLink, 'shortUrl' | 'shortCode'>): ShortUrlParts {
  const address = stripUrlScheme(shortUrl);
  // A multi-segment short code contains slashes, so the last slash is only the fallback.
  const codeIndex = address.endsWith(`/${shortCode}`)
    ? address.length - shortCode.length
    : address.lastIndexOf('/') + 1;
  return { hostPart: address.slice(0, codeIndex), shortCode: address.slice(codeIndex) };
}

/** The host without `www.`, or the whole URL if it has no host. */
export function getSiteName(url: string): string {
  return getUrlHost(url).replace(/^www\./, '') || url;
}
