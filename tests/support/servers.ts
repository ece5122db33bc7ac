import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import { selectServers } from '../../src/store/serversSlice';
import { switchServer } from '../../src/store/serverThunks';
import { connectServer, createConnectedStore, type TestApp } from './createTestStore';
import { fillFields } from './linkForm';
import { answerDialog, renderApp } from './renderApp';

export const PROXY_HEADERS = {
  'CF-Access-Client-Id': 'proxy-client-id',
  'CF-Access-Client-Secret': 'proxy-client-secret',
};

/** Renders the app with "Homelab", which is active, and "Work". */
export async function renderAppWithTwoServers(homelab: FakeShlinkServer, work: FakeShlinkServer) {
  const app = await createConnectedStore(homelab);
  await connectServer(app, work, { name: 'Work' });
  app.store.dispatch(switchServer(getProfiles(app)[0].id));
  return renderApp(app);
}

export function getProfiles({ store }: TestApp) {
  return selectServers(store.getState());
}

export function getStoredCredentials({ services }: TestApp) {
  const { entries } = services.secureStorage;
  return [...entries.keys()].map(name => JSON.parse(entries.get(name)));
}

export function getStoredText({ entries }: TestApp['services']['keyValueStorage']) {
  return [...entries.keys()].map(key => `${key}=${entries.get(key)}`).join('\n');
}

/** Delivers every request to `server`, whichever origin it names, and returns the requested URLs. */
export function routeRequestsToServer(server: FakeShlinkServer): string[] {
  const requestedUrls: string[] = [];
  const sendRequest = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(({ url, method, headers, signal }: Request) => {
    requestedUrls.push(url);
    const { pathname, search } = new URL(url);
    return sendRequest(server.baseUrl + pathname + search, { method, headers, signal, redirect: 'manual' });
  });
  return requestedUrls;
}

export function pressTestAndSave() {
  fireEvent.press(screen.getByText('Test & Save'));
}

/** Fills in the address and the key of `server`, then `values`, and accepts the plain-http warning. */
export async function submitServerForm(
  app: TestApp,
  server: FakeShlinkServer,
  values: Record<string, string> = {},
) {
  fillFields({ 'Server URL': server.baseUrl, 'API key': server.apiKey, ...values });
  pressTestAndSave();
  await answerDialog(app, true);
}

/** The Advanced section must be expanded. */
export async function addHeaderRows(headers: Record<string, string>) {
  for (const [index, [name, value]] of Object.entries(headers).entries()) {
    fireEvent.press(screen.getByText('Add header'));
    fireEvent.changeText(await screen.findByLabelText(`Header ${index + 1} name`), name);
    fillFields({ [`Header ${index + 1} value`]: value });
  }
}

export async function waitUntilServerFormCloses() {
  await waitFor(() => expect(screen.queryByLabelText('Server URL')).not.toBeOnTheScreen());
}

export function findServerPill(name: string, status = 'Connected') {
  return screen.findByLabelText(`Switch server. Current: ${name}, ${status}`);
}

export async function openSettings() {
  fireEvent.press(await screen.findByText('Settings'));
  await screen.findByText('Nothing is tracked');
}

export async function openAddServerForm() {
  await openSettings();
  fireEvent.press(screen.getByText('Add server'));
  await screen.findByLabelText('Server URL');
}

export async function chooseServerOption(name: string, option: 'Edit server' | 'Remove server') {
  await openSettings();
  fireEvent.press(screen.getByLabelText(`Options for ${name}`));
  fireEvent.press(await screen.findByText(option));
}

export async function openEditServerForm(name = 'Homelab') {
  await chooseServerOption(name, 'Edit server');
  await screen.findByLabelText('Server URL');
}
