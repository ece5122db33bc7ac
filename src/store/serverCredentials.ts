import { z } from 'zod/v3';

import type { SecureStorage } from '../types/deviceServices';
import type { ServerCredentials, ServerProfile } from '../types/servers';

const credentialsSchema = z.object({ apiKey: z.string(), customHeaders: z.record(z.string()) });

/** Resolves to `null` if the keychain item is missing, cannot be decrypted or does not parse. */
export async function readServerCredentials(
  secureStorage: SecureStorage,
  { apiKeyRef }: ServerProfile,
): Promise<ServerCredentials | null> {
  try {
    const json = await secureStorage.getItem(apiKeyRef);
    return json === null ? null : credentialsSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function writeServerCredentials(
  secureStorage: SecureStorage,
  { apiKeyRef }: ServerProfile,
  credentials: ServerCredentials,
): Promise<void> {
  return secureStorage.setItem(apiKeyRef, JSON.stringify(credentials));
}
