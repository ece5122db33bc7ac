import type { ShlinkClient } from '../../types/shlinkClient';
import { isServerVersionSupported } from '../../utils/servers/serverFeatures';
import { ShlinkRequestError } from './ShlinkRequestError';

/** Resolves to the server's version. The API key is sent only after the address has answered as Shlink. */
export async function checkConnection(client: ShlinkClient): Promise<string> {
  const { version } = await client.getHealth();
  if (!isServerVersionSupported(version)) {
    throw new ShlinkRequestError({ kind: 'unsupportedVersion', version });
  }

  await client.listLinks({ page: 1, pageSize: 1 });
  return version;
}
