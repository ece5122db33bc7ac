import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressSave } from '../support/linkForm';
import { answerDialog, relaunchApp, renderConnectedApp } from '../support/renderApp';
import {
  findServerPill,
  getProfiles,
  getStoredCredentials,
  openEditServerForm,
  pressTestAndSave,
  PROXY_HEADERS,
  renderAppWithTwoServers,
  waitUntilServerFormCloses,
} from '../support/servers';
import { waitForStartedRequests } from '../support/serverState';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();
const otherServer = setUpFakeServer({ apiKey: 'work-key' });

async function openFormWithHeaders() {
  const app = await renderConnectedApp(server, { customHeaders: PROXY_HEADERS });
  await openEditServerForm();
  return app;
}

it.each(['API key', 'Header 1 value'])('does not put the stored secret in the field %s', async label => {
  await openFormWithHeaders();

  expect(screen.getByLabelText(label)).toHaveDisplayValue('');
});

it('renames a server without a request while offline', async () => {
  await renderConnectedApp(server, { isConnected: false, customHeaders: PROXY_HEADERS });
  await openEditServerForm();

  fillFields({ Name: 'Basement' });
  pressSave();

  expect(await screen.findByLabelText('Options for Basement')).toBeOnTheScreen();
  await waitForStartedRequests(server);
  expect(server.requests).toEqual([]);
});

it('keeps the profile, and with it the saved copy, when unchanged values are tested', async () => {
  const app = await openFormWithHeaders();
  const [{ id }] = getProfiles(app);

  pressTestAndSave();
  await waitUntilServerFormCloses();

  expect(getProfiles(app)).toMatchObject([{ id }]);
});

describe('at the same origin', () => {
  it('replaces the key and keeps the stored headers', async () => {
    const app = await openFormWithHeaders();
    server.configure({ apiKey: 'rotated-key' });

    fillFields({ 'API key': 'rotated-key' });
    pressTestAndSave();
    await screen.findByText('Server saved');

    expect(getStoredCredentials(app)).toEqual([{ apiKey: 'rotated-key', customHeaders: PROXY_HEADERS }]);
  });

  it('removes a header and keeps the stored key', async () => {
    const app = await openFormWithHeaders();

    fireEvent.press(screen.getByLabelText('Remove header 1'));
    pressTestAndSave();
    await screen.findByText('Server saved');

    expect(getStoredCredentials(app)).toEqual([
      { apiKey: server.apiKey, customHeaders: { 'CF-Access-Client-Secret': 'proxy-client-secret' } },
    ]);
  });

  it('deletes the previous key once a failed storage write has been repeated', async () => {
    const app = await renderConnectedApp(server);
    await openEditServerForm();
    server.configure({ apiKey: 'rotated-key' });
    // redux-persist logs a failed cache write in development builds.
    jest.spyOn(console, 'error').mockImplementation();
    app.services.keyValueStorage.failsWrites = true;
    fillFields({ 'API key': 'rotated-key' });
    pressTestAndSave();
    await screen.findByText('Server saved');

    app.services.keyValueStorage.failsWrites = false;
    fireEvent.press(await screen.findByText('Retry'));

    await waitFor(() => expect(getStoredCredentials(app)).toMatchObject([{ apiKey: 'rotated-key' }]));
  });

  it('keeps the stored key when the new one is rejected', async () => {
    const app = await openFormWithHeaders();

    fillFields({ 'API key': 'wrong-key' });
    pressTestAndSave();
    await screen.findByText('API key rejected');

    expect(getStoredCredentials(app)).toMatchObject([{ apiKey: server.apiKey }]);
  });
});

describe('at another origin', () => {
  it('asks for the key again and sends nothing', async () => {
    await openFormWithHeaders();

    fillFields({ 'Server URL': otherServer.baseUrl });
    pressTestAndSave();

    expect(await screen.findByText(/^Enter the key again/)).toBeOnTheScreen();
    await waitForStartedRequests(otherServer);
    expect(otherServer.requests).toEqual([]);
  });

  it('asks for the header values again and sends nothing', async () => {
    await openFormWithHeaders();

    fillFields({ 'Server URL': otherServer.baseUrl, 'API key': otherServer.apiKey });
    pressTestAndSave();

    expect(await screen.findByText(/^Enter the value again/)).toBeOnTheScreen();
    await waitForStartedRequests(otherServer);
    expect(otherServer.requests).toEqual([]);
  });

  it('shows the links of the new address, without asking to discard', async () => {
    otherServer.addLink({ title: 'Work link' });
    const app = await renderConnectedApp(server);
    await openEditServerForm();

    fillFields({ 'Server URL': otherServer.baseUrl, 'API key': otherServer.apiKey });
    pressTestAndSave();
    await answerDialog(app, true);

    expect(await screen.findByText('Work link')).toBeOnTheScreen();
    expect(app.services.dialogs.pendingRequest).toBeNull();
  });
});

it('returns to Settings after another server than the active one is saved', async () => {
  await renderAppWithTwoServers(server, otherServer);
  otherServer.configure({ apiKey: 'rotated-key' });
  await openEditServerForm('Work');

  fillFields({ 'API key': 'rotated-key' });
  pressTestAndSave();
  await waitUntilServerFormCloses();

  expect(screen.getByRole('radio', { name: /Homelab/ })).toBeChecked();
});

describe('with a missing keychain item', () => {
  async function openFormFromErrorState() {
    const app = await renderConnectedApp(server);
    app.services.secureStorage.entries.delete(getProfiles(app)[0].apiKeyRef);
    await relaunchApp(app);
    fireEvent.press(await screen.findByText('Open Settings'));
    fireEvent.press(await screen.findByText('Enter a new API key'));
    await screen.findByText(/no longer has the key for this server/);
  }

  it('requires the key', async () => {
    await openFormFromErrorState();

    pressTestAndSave();

    expect(await screen.findByText('Enter your API key')).toBeOnTheScreen();
  });

  it('connects again with the entered key', async () => {
    await openFormFromErrorState();

    fillFields({ 'API key': server.apiKey });
    pressTestAndSave();

    expect(await findServerPill('Homelab')).toBeOnTheScreen();
  });
});
