import type { ServerCredentials } from '../../types/servers';
import { findHeaderValue, type ParsedServerForm, type SavedServer } from './parseServerForm';

/** `connection`: the address or the credentials are new, whether or not the name is. */
type ServerChange = 'none' | 'name' | 'connection';

export function getServerChange(form: ParsedServerForm, savedServer: SavedServer | null): ServerChange {
  if (
    !savedServer?.credentials ||
    form.baseUrl !== savedServer.profile.baseUrl ||
    !areCredentialsEqual(form.credentials, savedServer.credentials)
  ) {
    return 'connection';
  }
  return form.name === savedServer.profile.name ? 'none' : 'name';
}

function areCredentialsEqual(first: ServerCredentials, second: ServerCredentials): boolean {
  const firstHeaders = Object.entries(first.customHeaders);
  return (
    first.apiKey === second.apiKey &&
    firstHeaders.length === Object.keys(second.customHeaders).length &&
    firstHeaders.every(([name, value]) => findHeaderValue(second, name) === value)
  );
}
