import type { FaultRegistry } from './http/FaultRegistry';
import type { LinkStore } from './store/LinkStore';
import type { LoggedRequest, ServerSettings } from './types';

export interface ServerContext {
  /** The scheme, address and port that the server listens on. */
  origin: string;
  basePath: string;
  settings: ServerSettings;
  store: LinkStore;
  faults: FaultRegistry;
  requests: LoggedRequest[];
}
