import { URL } from 'react-native-url-polyfill';

/** The lookahead excludes a host name with a port, such as `localhost:8080`. */
const SCHEME_PREFIX = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const HTTP_SCHEME_PREFIX = /^https?:/i;
const HTTP_AUTHORITY_PREFIX = /^https?:\/\/[^/\\]/i;
const ENCLOSED_TEXT = /^[<"'“„«](.*)[>"'”“»]$/;

export function hasScheme(text: string): boolean {
  return SCHEME_PREFIX.test(text);
}

export function hasHttpScheme(text: string): boolean {
  return HTTP_SCHEME_PREFIX.test(text);
}

/** Mail clients and documents enclose URLs in angle brackets or quotes. */
export function removeEnclosure(text: string): string {
  return text.replace(ENCLOSED_TEXT, '$1');
}

/** Stricter than `URL`, which repairs `https:host` and reads `https://https://host` as the host `https`. */
export function parseHttpUrl(text: string): URL | null {
  if (!HTTP_AUTHORITY_PREFIX.test(text)) return null;
  try {
    const url = new URL(text);
    return /^https?$|^\.|\.\.|[,;"'!]/.test(url.hostname) ? null : url;
  } catch {
    return null;
  }
}
