import type { ServerCredentials } from '../types/servers';
import { findHeaderValue, type ParsedServerForm, type SavedServer } from './parseServerForm';

/** `connection`: the address or the credentials are new, whether or not the name is. */
export type ServerChange = 'none' | 'name' | 'connection';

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

function areCredentialsEqual(left: ServerCredentials, right: ServerCredentials): boolean {
  const leftHeaders = Object.entries(left.customHeaders);
  return (
    left.apiKey === right.apiKey &&
    leftHeaders.length === Object.keys(right.customHeaders).length &&
    leftHeaders.every(([name, value]) => findHeaderValue(right, name) === value)
  );
}
