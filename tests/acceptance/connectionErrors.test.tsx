import { fireEvent, screen } from '@testing-library/react-native';

import { startFakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import { expectFieldError, fillFields } from '../support/linkForm';
import { renderFreshApp } from '../support/renderApp';
import {
  addHeaderRows,
  getProfiles,
  getStoredCredentials,
  pressTestAndSave,
  PROXY_HEADERS,
  routeRequestsToServer,
  submitServerForm,
} from '../support/servers';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

describe('invalid input', () => {
  it.each([
    ['Server URL', '', /Enter your server’s address/],
    ['Server URL', 'not a url', /Enter an address such as/],
    ['Server URL', 'https://admin:secret@s.example.com', /Remove the user name and password/],
    ['Server URL', 'https://s.example.com?page=1', /Remove the “\?”/],
    ['Server URL', 'https://s.example.com/#/server', /Remove the “#”/],
    ['Server URL', 'ftp://s.example.com', /must start with https:\/\/ or http:\/\//],
    ['API key', ' ', /Enter your API key/],
    ['API key', 'k'.repeat(201), /at most 200 characters/],
    ['API key', 'schlüssel', /no line breaks, accents or emoji/],
  ])('in %s (%j) gets a field error and causes no request', async (label, value, message) => {
    const requestedUrls = routeRequestsToServer(server);
    await renderFreshApp();

    fillFields({ 'Server URL': 's.example.com', 'API key': server.apiKey, [label]: value });
    pressTestAndSave();

    await expectFieldError(label, message);
    expect(requestedUrls).toEqual([]);
  });

  it.each([
    ['Client Id', 'abc', 'Header 1 name', /without spaces/],
    ['X-Api-Key', 'abc', 'Header 1 name', /sets this header itself/],
    ['Authorization', '', 'Header 1 value', /Enter the header’s value/],
    ['Authorization', 'a\nb', 'Header 1 value', /can’t have line breaks/],
  ])('in the header %j: %j is shown even if Advanced was collapsed', async (name, value, label, message) => {
    await renderFreshApp();
    fillFields({ 'Server URL': server.baseUrl, 'API key': server.apiKey });
    fireEvent.press(screen.getByText('Advanced'));
    await addHeaderRows({ [name]: value });
    fireEvent.press(screen.getByText('Advanced'));

    pressTestAndSave();

    await expectFieldError(label, message);
  });
});

describe.each([
  ['a reset connection', () => server.failRequests({ mode: 'connectionReset' }), /Can’t reach this server/],
  [
    'a 404 from the health endpoint',
    () => server.failNextRequest({ path: '/health', status: 404 }),
    /no Shlink API at this address/,
  ],
  ['a failing health check', () => server.configure({ isDatabaseDown: true }), /can.t reach its database/],
  ['an HTML page', () => server.failRequests({ mode: 'htmlPage' }), /isn’t a Shlink API address/],
  [
    'a sign-in page',
    () => server.configure({ requiredHeaders: PROXY_HEADERS }),
    /A sign-in page.*custom headers/,
  ],
  ['Shlink 2.6.2', () => server.configure({ version: '2.6.2' }), /2\.6\.2.*3\.5/],
])('%s', (_failure, causeFailure, message) => {
  async function submitToFailingServer() {
    causeFailure();
    const app = await renderFreshApp();
    await submitServerForm(app, server, { Name: 'Homelab' });
    await screen.findByText(message);
    return app;
  }

  it('is explained on the address field', async () => {
    await submitToFailingServer();

    await expectFieldError('Server URL', message);
  });

  it('saves nothing and keeps what was typed', async () => {
    const app = await submitToFailingServer();

    expect([...getProfiles(app), ...getStoredCredentials(app)]).toEqual([]);
    expect(screen.getByLabelText('Server URL')).toHaveDisplayValue(server.baseUrl);
    expect(screen.getByLabelText('API key')).toHaveDisplayValue(server.apiKey);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Homelab');
  });

  it('does not receive the key', async () => {
    await submitToFailingServer();

    expect(JSON.stringify(server.requests)).not.toContain(server.apiKey);
  });
});

it('points to the port when the connection is refused', async () => {
  const stoppedServer = await startFakeShlinkServer({ port: 0 });
  await stoppedServer.close();

  await submitServerForm(await renderFreshApp(), stoppedServer);

  await expectFieldError('Server URL', /Check the address and the port/);
});

it('names the certificate as a possible cause of a failed TLS handshake', async () => {
  await renderFreshApp();

  fillFields({ 'Server URL': server.baseUrl.replace('http:', 'https:'), 'API key': server.apiKey });
  pressTestAndSave();

  await expectFieldError('Server URL', /certificate/);
});

it('says that the phone is offline instead of reporting an address error', async () => {
  server.failRequests({ mode: 'connectionReset' });

  await submitServerForm(await renderFreshApp({ isConnected: false }), server);

  expect(await screen.findByText(/This phone is offline/)).toBeOnTheScreen();
});

it('reports a keychain failure and saves no server', async () => {
  const app = await renderFreshApp();
  app.services.secureStorage.failsWrites = true;

  await submitServerForm(app, server);

  expect(await screen.findByText(/keychain couldn’t store the key/)).toBeOnTheScreen();
  expect(getProfiles(app)).toEqual([]);
});

describe('behind a sign-in proxy', () => {
  async function addHeadersAfterFailure() {
    server.configure({ requiredHeaders: PROXY_HEADERS });
    const app = await renderFreshApp();
    await submitServerForm(app, server);
    await screen.findByText('Custom headers');
    await addHeaderRows(PROXY_HEADERS);
    return app;
  }

  it('masks the header values', async () => {
    await addHeadersAfterFailure();

    expect(screen.getByLabelText('Header 1 value')).toHaveProp('secureTextEntry', true);
  });

  it('lists the links once the headers are added', async () => {
    server.addLink({ title: 'Spring sale' });
    await addHeadersAfterFailure();

    pressTestAndSave();

    expect(await screen.findByText('Spring sale')).toBeOnTheScreen();
  });

  it('stores the headers with the key', async () => {
    const app = await addHeadersAfterFailure();

    pressTestAndSave();
    await screen.findByText('No short links yet');

    expect(getStoredCredentials(app)).toEqual([{ apiKey: server.apiKey, customHeaders: PROXY_HEADERS }]);
  });
});
