import type { Result } from '../../types/errors';
import { cleanAsciiInput } from '../cleanInput';
import { hasHttpScheme, hasScheme, parseHttpUrl, removeEnclosure } from '../urls/urlSyntax';

export type BaseUrlErrorCode =
  'required' | 'invalid' | 'unsupportedScheme' | 'containsCredentials' | 'containsQuery' | 'containsFragment';

export interface ParsedBaseUrl {
  /** The origin and the base path, without a trailing slash. */
  baseUrl: string;
  isPlainHttp: boolean;
}

/** Matches `/rest`, `/rest/health` and anything from `/rest/v3` on, as copied from the API documentation. */
const REST_API_SUFFIX = /\/rest(?:\/health|\/v\d+(?:\/.*)?)?$/i;

export function parseBaseUrl(input: string): Result<ParsedBaseUrl, BaseUrlErrorCode> {
  const text = removeEnclosure(cleanAsciiInput(input));
  if (text === '') return { ok: false, error: 'required' };
  if (text.includes('://') && hasScheme(text) && !hasHttpScheme(text)) {
    return { ok: false, error: 'unsupportedScheme' };
  }

  const url = /\s/.test(text) ? null : parseHttpUrl(hasHttpScheme(text) ? text : `https://${text}`);
  if (url === null) return { ok: false, error: 'invalid' };
  if (url.username !== '' || url.password !== '') return { ok: false, error: 'containsCredentials' };
  if (url.search !== '') return { ok: false, error: 'containsQuery' };
  if (url.hash !== '') return { ok: false, error: 'containsFragment' };

  const basePath = url.pathname.replace(/\/+/g, '/').replace(/\/$/, '').replace(REST_API_SUFFIX, '');
  return { ok: true, value: { baseUrl: url.origin + basePath, isPlainHttp: url.protocol === 'http:' } };
}
