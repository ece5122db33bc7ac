import type { LinkIdentifier } from '../../types/links';
import { ShlinkRequestError } from './ShlinkRequestError';

/** An `undefined` value is omitted, and an array is sent as `name[]=a&name[]=b`. */
export type QueryParameters = Record<string, string | number | boolean | string[] | undefined>;

export interface RequestTarget {
  /** Percent-encoded and relative to the base URL. */
  path: string;
  query?: QueryParameters;
}

export const API_PATH = '/rest/v3';

const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** `DELETE /short-urls/docs%2Fvisits` deletes the visits of `docs`, because Shlink decodes before routing. */
const SUBRESOURCE_SUFFIX_PATTERN = /\/(visits|redirect-rules)$/;

/** URL parsers and proxies resolve `.` and `..` even when percent-encoded, which selects another route. */
const DOT_SEGMENT_PATTERN = /(^|\/)\.{1,2}(\/|$)/;

/** `encodeURIComponent` throws on a lone surrogate, such as half of a truncated emoji. */
function encodeComponent(value: string): string {
  return encodeURIComponent(value.replace(LONE_SURROGATE_PATTERN, '\uFFFD'));
}

function encodeParameter([name, value]: [string, QueryParameters[string]]): string[] {
  if (value === undefined) return [];
  if (Array.isArray(value)) return value.map(item => `${name}%5B%5D=${encodeComponent(item)}`);
  return [`${name}=${encodeComponent(String(value))}`];
}

export function buildRequestUrl(baseUrl: string, { path, query = {} }: RequestTarget): string {
  const queryString = Object.entries(query).flatMap(encodeParameter).join('&');
  return queryString ? `${baseUrl}${path}?${queryString}` : `${baseUrl}${path}`;
}

export function isShortCodeAddressable(shortCode: string): boolean {
  return (
    shortCode !== '' && !SUBRESOURCE_SUFFIX_PATTERN.test(shortCode) && !DOT_SEGMENT_PATTERN.test(shortCode)
  );
}

/** Without `domain`, Shlink addresses the link with the same code on the default domain. */
export function getLinkTarget(
  { domain, shortCode }: LinkIdentifier,
  subresource: '' | '/visits' | '/redirect-rules' = '',
): RequestTarget {
  if (!isShortCodeAddressable(shortCode)) {
    throw new ShlinkRequestError({ kind: 'linkNotAddressable' });
  }
  return {
    path: `${API_PATH}/short-urls/${encodeComponent(shortCode)}${subresource}`,
    query: { domain: domain ?? undefined },
  };
}
