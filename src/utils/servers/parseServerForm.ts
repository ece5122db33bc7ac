import { URL } from 'react-native-url-polyfill';

import type { Result } from '../../types/errors';
import type { ServerCredentials, ServerProfile } from '../../types/servers';
import { cleanInput } from '../cleanInput';
import { getUrlHost } from '../urls/urlDisplay';
import { parseApiKey, type ApiKeyErrorCode } from './parseApiKey';
import { parseBaseUrl, type BaseUrlErrorCode, type ParsedBaseUrl } from './parseBaseUrl';
import {
  parseCustomHeaders,
  type HeaderError,
  type HeaderErrorCode,
  type HeaderRow,
} from './parseCustomHeaders';

export interface ServerFormValues {
  baseUrl: string;
  apiKey: string;
  name: string;
  headers: HeaderRow[];
}

/** The server that a form edits. `credentials` is `null` if its keychain item is missing. */
export interface SavedServer {
  profile: ServerProfile;
  credentials: ServerCredentials | null;
}

export interface ParsedServerForm extends ParsedBaseUrl {
  name: string;
  credentials: ServerCredentials;
}

interface ServerFormErrors {
  baseUrl?: BaseUrlErrorCode;
  apiKey?: ApiKeyErrorCode | 'requiredForNewOrigin';
  headers?: Omit<HeaderError, 'code'> & { code: HeaderErrorCode | 'valueRequiredForNewOrigin' };
}

/** A stored secret is never put in a field. Its field stays blank, which stands for the stored value. */
export function getServerFormValues(savedServer: SavedServer | null): ServerFormValues {
  const { baseUrl = '', name = '' } = savedServer?.profile ?? {};
  const headerNames = Object.keys(savedServer?.credentials?.customHeaders ?? {});
  return {
    baseUrl,
    apiKey: '',
    // A default name stays blank, so that it follows a changed address.
    name: name === getUrlHost(baseUrl) ? '' : name,
    headers: headerNames.map(headerName => ({ name: headerName, value: '' })),
  };
}

/** Returns the stored credentials unless `baseUrlText` names another origin, which must not receive them. */
export function getReusableCredentials(
  savedServer: SavedServer | null,
  baseUrlText: string,
): ServerCredentials | null {
  if (!savedServer) return null;
  const url = parseBaseUrl(baseUrlText);
  const isNewOrigin =
    url.ok && new URL(url.value.baseUrl).origin !== new URL(savedServer.profile.baseUrl).origin;
  return isNewOrigin ? null : savedServer.credentials;
}

export function findHeaderValue(credentials: ServerCredentials | null, name: string): string | undefined {
  const lowercaseName = cleanInput(name).toLowerCase();
  const entries = Object.entries(credentials?.customHeaders ?? {});
  return entries.find(([storedName]) => storedName.toLowerCase() === lowercaseName)?.[1];
}

export function parseServerForm(
  values: ServerFormValues,
  savedServer: SavedServer | null,
): Result<ParsedServerForm, ServerFormErrors> {
  const reusableCredentials = getReusableCredentials(savedServer, values.baseUrl);
  const url = parseBaseUrl(values.baseUrl);
  const apiKey = parseApiKey(replaceBlankText(values.apiKey, reusableCredentials?.apiKey));
  const headers = parseCustomHeaders(
    values.headers.map(({ name, value }) => ({
      name,
      value: replaceBlankText(value, findHeaderValue(reusableCredentials, name)),
    })),
  );

  if (url.ok && apiKey.ok && headers.ok) {
    const name = cleanInput(values.name) || getUrlHost(url.value.baseUrl);
    const credentials = { apiKey: apiKey.value, customHeaders: headers.value };
    return { ok: true, value: { ...url.value, name, credentials } };
  }
  const storedCredentials = savedServer?.credentials ?? null;
  return {
    ok: false,
    error: {
      baseUrl: url.ok ? undefined : url.error,
      apiKey: apiKey.ok ? undefined : refineKeyError(apiKey.error, storedCredentials),
      headers: headers.ok ? undefined : refineHeaderError(headers.error, values.headers, storedCredentials),
    },
  };
}

function replaceBlankText(text: string, replacement = ''): string {
  return cleanInput(text) === '' ? replacement : text;
}

/** A stored key can be missing only because it was withheld from a new origin. */
function refineKeyError(
  code: ApiKeyErrorCode,
  storedCredentials: ServerCredentials | null,
): ServerFormErrors['apiKey'] {
  return code === 'required' && storedCredentials ? 'requiredForNewOrigin' : code;
}

function refineHeaderError(
  error: HeaderError,
  rows: HeaderRow[],
  storedCredentials: ServerCredentials | null,
): ServerFormErrors['headers'] {
  const isStored = findHeaderValue(storedCredentials, rows[error.rowIndex]?.name ?? '') !== undefined;
  return error.code === 'valueRequired' && isStored ? { ...error, code: 'valueRequiredForNewOrigin' } : error;
}
