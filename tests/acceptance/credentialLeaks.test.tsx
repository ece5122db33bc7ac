import { inspect } from 'node:util';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { terminateApp } from '../support/createTestStore';
import { fillFields, LONG_URL, pressSave, saveForm } from '../support/linkForm';
import { answerDialog, renderFreshApp } from '../support/renderApp';
import {
  addHeaderRows,
  findServerPill,
  getStoredText,
  openEditServerForm,
  pressTestAndSave,
  PROXY_HEADERS,
  submitServerForm,
} from '../support/servers';
import { setUpFakeServer } from '../support/setUpFakeServer';

const MISTYPED_KEY = 'mistyped-api-key';
const API_KEY = 'first-api-key';
const ROTATED_KEY = 'rotated-api-key';
const SECRETS = [MISTYPED_KEY, API_KEY, ROTATED_KEY, ...Object.values(PROXY_HEADERS)];

const server = setUpFakeServer({ apiKey: API_KEY, requiredHeaders: PROXY_HEADERS });

/** Unlike JSON, `inspect` includes an error's message, stack and cause. */
function findSecrets(value: unknown) {
  const text = inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null, showHidden: true });
  return SECRETS.filter(secret => text.includes(secret));
}

async function connectAfterFailures(app) {
  await submitServerForm(app, server, { 'API key': MISTYPED_KEY, Name: 'Homelab' });
  await screen.findByText('Custom headers');
  await addHeaderRows(PROXY_HEADERS);
  pressTestAndSave();
  await screen.findByText('API key rejected');
  fillFields({ 'API key': API_KEY });
  pressTestAndSave();
}

async function createLinkAfterFailure() {
  fireEvent.press(await screen.findByText('Create'));
  await screen.findByLabelText('Long URL');
  fillFields({ 'Long URL': LONG_URL });
  server.failNextRequest({ method: 'POST', status: 500 });
  pressSave();
  await screen.findByText('Server error, try again');
  await saveForm();
}

async function editAndDeleteLink(app) {
  fireEvent.press(await screen.findByText('Edit'));
  await screen.findByLabelText('Title');
  fillFields({ Title: 'Spring sale' });
  await saveForm();
  fireEvent.press(await screen.findByText('Delete link'));
  await answerDialog(app, true);
  await screen.findByText('No short links yet');
}

async function replaceRejectedKey({ services }) {
  server.failRequests({ mode: 'connectionReset' });
  act(() => services.lifecycle.emitForeground());
  await findServerPill('Homelab', 'Unreachable');
  server.clearFailures();
  server.configure({ apiKey: ROTATED_KEY });
  act(() => services.lifecycle.emitForeground());
  await findServerPill('Homelab', 'Key rejected');
  await openEditServerForm();
  fillFields({ 'API key': ROTATED_KEY });
  pressTestAndSave();
  await findServerPill('Homelab');
}

it('keeps the keys and the header values in the keychain alone throughout a flow with failures', async () => {
  const app = await renderFreshApp();
  const { store, services, actions } = app;
  const states = [];
  store.subscribe(() => states.push(store.getState()));
  const keyValueWrites = jest.spyOn(services.keyValueStorage, 'setItem');
  const sharedServerWrites = jest.spyOn(services.sharedStorage, 'setActiveServer');
  const consoleMethods = ['log', 'info', 'debug', 'warn', 'error'] as const;
  const consoleSpies = consoleMethods.map(method => jest.spyOn(console, method));

  await connectAfterFailures(app);
  await createLinkAfterFailure();
  await editAndDeleteLink(app);
  await replaceRejectedKey(app);
  fireEvent.press(screen.getByText('Stats'));
  await screen.findByText('No visits recorded yet');
  await terminateApp(app);

  expect({
    keychain: findSecrets(getStoredText(services.secureStorage)),
    keyValueStorage: findSecrets([keyValueWrites.mock.calls, getStoredText(services.keyValueStorage)]),
    sharedDocuments: findSecrets([
      sharedServerWrites.mock.calls,
      getStoredText(services.sharedStorage.documents),
    ]),
    states: findSecrets(states),
    actions: findSecrets(actions),
    requestUrlsAndBodies: findSecrets(server.requests.map(({ path, query, body }) => [path, query, body])),
    dialogs: findSecrets(services.dialogs.requests),
    consoleOutput: findSecrets(consoleSpies.map(spy => spy.mock.calls)),
  }).toEqual({
    keychain: [ROTATED_KEY, ...Object.values(PROXY_HEADERS)],
    keyValueStorage: [],
    sharedDocuments: [],
    states: [],
    actions: [],
    requestUrlsAndBodies: [],
    dialogs: [],
    consoleOutput: [],
  });
});
