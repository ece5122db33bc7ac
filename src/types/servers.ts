import type { ServerDomain } from './links';

export type ServerStatus = 'ok' | 'unreachable' | 'unauthorized';

export interface ServerProfile {
  id: string;
  name: string;
  /** Without a trailing slash or the `/rest` suffix. */
  baseUrl: string;
  /** The keychain service name of this server's credentials. */
  apiKeyRef: string;
  lastCheckedAt: string | null;
  status: ServerStatus;
  /** As the health endpoint reports it, which is not always SemVer. */
  version: string;
  /** Empty until the server has reported them. */
  domains: ServerDomain[];
}

/** Stored as JSON in the keychain. It must never enter Redux state, an action, an error or a log. */
export interface ServerCredentials {
  apiKey: string;
  customHeaders: Record<string, string>;
}
