import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DEFAULT_VERSION, LOOPBACK_ADDRESS, TEST_API_KEY } from './constants';
import { createApp } from './createApp';
import { createControlRouter } from './createControlRouter';
import { createDataMethods, type DataMethods } from './createDataMethods';
import { loadSampleData } from './data/loadSampleData';
import { loadStressData } from './data/loadStressData';
import { FaultRegistry } from './http/FaultRegistry';
import { RequestDispatcher } from './http/RequestDispatcher';
import type { ServerContext } from './ServerContext';
import { LinkStore } from './store/LinkStore';
import type { Delay, Failure, Hold, LinkRef, LoggedRequest, ServerOptions, ServerSettings } from './types';
import { requestShortUrl, type ShortUrlResponse, type VisitorHeaders } from './visitors/requestShortUrl';

export interface FakeShlinkServer extends DataMethods {
  /** Includes the base path. */
  baseUrl: string;
  /** The key that the server started with. */
  apiKey: string;
  /** Every request except CORS preflights and the control API, in order of arrival. */
  requests: LoggedRequest[];
  clearRequests: () => void;
  configure: (settings: Partial<ServerSettings>) => void;
  loadSampleData: () => void;
  loadStressData: () => void;
  openShortUrl: (link: LinkRef, headers?: VisitorHeaders) => Promise<ShortUrlResponse>;
  failNextRequest: (failure: Failure) => void;
  failRequests: (failure: Failure) => void;
  delayRequests: (delay: Delay) => void;
  /** Returns the function that releases the held requests and ends the hold. */
  holdRequests: (hold?: Hold) => () => void;
  /** Also ends all delays and holds. */
  clearFailures: () => void;
  /** Restores the state after start, and destroys the connections of unanswered requests. */
  reset: () => void;
  close: () => Promise<void>;
}

const DEFAULT_SETTINGS: ServerSettings = {
  version: DEFAULT_VERSION,
  apiKey: TEST_API_KEY,
  keyRoles: [],
  defaultDomain: 's.example.com',
  deletionThreshold: null,
  multiSegmentSlugs: false,
  requiredHeaders: {},
  isDatabaseDown: false,
  utcOffsetMinutes: 60,
  getNow: () => new Date(),
  resolveTitle: () => null,
  latencyMs: 0,
  bandwidthBitsPerSecond: null,
  gzip: false,
  visitorPopulation: 'repetitive',
};

function mergeSettings(settings: ServerSettings, changes: Partial<ServerSettings>): ServerSettings {
  const definedChanges = Object.entries<unknown>(changes).filter(([, value]) => value !== undefined);
  return { ...settings, ...Object.fromEntries(definedChanges) };
}

export async function startFakeShlinkServer(options: ServerOptions = {}): Promise<FakeShlinkServer> {
  const { port = 0, basePath = '', useOwnAddressAsDomain = false, ...customSettings } = options;
  const httpServer = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(httpServer, 'listening');

  const host = `${LOOPBACK_ADDRESS}:${String((httpServer.address() as AddressInfo).port)}`;
  const initialSettings = mergeSettings(DEFAULT_SETTINGS, {
    ...customSettings,
    ...(useOwnAddressAsDomain && { defaultDomain: host }),
  });
  const faults = new FaultRegistry();
  const context: ServerContext = {
    origin: `http://${host}`,
    basePath,
    settings: initialSettings,
    store: new LinkStore(),
    faults,
    requests: [],
  };
  const dispatcher = new RequestDispatcher(context);

  const server: FakeShlinkServer = {
    ...createDataMethods(context),
    baseUrl: context.origin + basePath,
    apiKey: initialSettings.apiKey,
    requests: context.requests,
    clearRequests: () => {
      context.requests.length = 0;
    },
    configure: settings => {
      context.settings = mergeSettings(context.settings, settings);
    },
    loadSampleData: () => {
      loadSampleData(server, context);
    },
    loadStressData: () => {
      loadStressData(server, context);
    },
    openShortUrl: (link, headers) => requestShortUrl(server.baseUrl, link, headers),
    failNextRequest: failure => {
      faults.addFailure(failure, true);
    },
    failRequests: failure => {
      faults.addFailure(failure, false);
    },
    delayRequests: delay => {
      faults.addDelay(delay);
    },
    holdRequests: (hold = {}) => faults.addHold(hold),
    clearFailures: () => {
      faults.clear();
    },
    reset: () => {
      dispatcher.destroyPendingResponses();
      faults.clear();
      server.clearRequests();
      context.settings = initialSettings;
      context.store = new LinkStore();
    },
    close: async () => {
      if (httpServer.listening) {
        const closed = once(httpServer.close(), 'close');
        httpServer.closeAllConnections();
        await closed;
      }
    },
  };

  httpServer.on('request', createApp(context, dispatcher, createControlRouter(server)));
  return server;
}
