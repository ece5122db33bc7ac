import type { TFunction } from 'i18next';
import type { FieldErrors, Resolver } from 'react-hook-form';

import { getErrorMessage } from '../../localization/getErrorMessage';
import {
  parseServerForm,
  type ParsedServerForm,
  type SavedServer,
  type ServerFormValues,
} from '../../utils/servers/parseServerForm';
import type { SaveServerError } from './useSaveServer';

interface SaveErrorMessage {
  /** `root` is the form as a whole. */
  field: 'baseUrl' | 'apiKey' | 'root';
  message: string;
}

interface ConnectionConditions {
  isPlainHttp: boolean;
  isNetworkConnected: boolean;
}

export function createServerFormResolver(
  t: TFunction,
  savedServer: SavedServer | null,
): Resolver<ServerFormValues, unknown, ParsedServerForm> {
  return values => {
    const result = parseServerForm(values, savedServer);
    if (result.ok) return { values: result.value, errors: {} };

    const { baseUrl, apiKey, headers } = result.error;
    const errors: FieldErrors<ServerFormValues> = {};
    if (baseUrl) errors.baseUrl = { type: baseUrl, message: t(`servers.errors.baseUrl.${baseUrl}`) };
    if (apiKey) errors.apiKey = { type: apiKey, message: t(`servers.errors.apiKey.${apiKey}`) };
    if (headers) {
      const { rowIndex, field, code } = headers;
      const rowErrors = { [field]: { type: code, message: t(`servers.errors.headers.${code}`) } };
      errors.headers = values.headers.map((_row, index) => (index === rowIndex ? rowErrors : undefined));
    }
    return { values: {}, errors };
  };
}

export function describeSaveError(
  t: TFunction,
  error: SaveServerError,
  { isPlainHttp, isNetworkConnected }: ConnectionConditions,
): SaveErrorMessage {
  switch (error.kind) {
    case 'keyRejected':
      return { field: 'apiKey', message: getErrorMessage(t, error) };
    case 'unreachable': {
      if (!isNetworkConnected || error.cause === 'offline') {
        return { field: 'root', message: t('errors.offline') };
      }
      // A phone reports an untrusted certificate like any other network failure.
      const cause = error.cause === 'network' && isPlainHttp ? 'networkPlainHttp' : error.cause;
      return { field: 'baseUrl', message: t(`servers.errors.connection.${cause}`) };
    }
    case 'redirected':
      return {
        field: 'baseUrl',
        message: isPlainHttp ? t('servers.errors.connection.redirectedPlainHttp') : getErrorMessage(t, error),
      };
    case 'routeNotFound':
    case 'invalidResponse':
      return { field: 'baseUrl', message: t(`servers.errors.connection.${error.kind}`) };
    case 'serverUnhealthy':
    case 'unsupportedVersion':
      return { field: 'baseUrl', message: getErrorMessage(t, error) };
    case 'keychainFailed':
      return { field: 'root', message: t('servers.errors.connection.keychainFailed') };
    default:
      return { field: 'root', message: getErrorMessage(t, error) };
  }
}
