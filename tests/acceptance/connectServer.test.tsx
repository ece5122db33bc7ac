import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setUpFakeServer } from '../support/setUpFakeServer';
import { fillFields } from '../support/linkForm';
import { answerDialog, relaunchApp, renderFreshApp } from '../support/renderApp';
import {
  findServerPill,
  getProfiles,
  getStoredCredentials,
  getStoredText,
  pressTestAndSave,
  routeRequestsToServer,
  submitServerForm,
  waitUntilServerFormCloses,
} from '../support/servers';

const server = setUpFakeServer();

describe('acceptance: connect to a server', () => {
  it('shows onboarding on the first launch', async () => {
    await renderFreshApp();

    expect(screen.getByText('Connect your server')).toBeOnTheScreen();
  });

  it('opens the empty Links tab', async () => {
    await submitServerForm(await renderFreshApp(), server);

    expect(await screen.findByText('No short links yet')).toBeOnTheScreen();
  });

  it('stores the key in secure storage and not in plain settings', async () => {
    const app = await renderFreshApp();

    await submitServerForm(app, server);

    await waitFor(() => expect(getStoredText(app.services.keyValueStorage)).toContain(server.baseUrl));
    expect(getStoredText(app.services.keyValueStorage)).not.toContain(server.apiKey);
    expect(getStoredCredentials(app)).toEqual([{ apiKey: server.apiKey, customHeaders: {} }]);
  });

  it('is still connected after a relaunch', async () => {
    const app = await renderFreshApp();
    await submitServerForm(app, server, { Name: 'Homelab' });
    await waitUntilServerFormCloses();

    await relaunchApp(app);

    expect(await screen.findByText('No short links yet')).toBeOnTheScreen();
  });
});

describe('acceptance: reject a bad key', () => {
  it('shows "API key rejected" on the key field', async () => {
    await submitServerForm(await renderFreshApp(), server, { 'API key': 'wrong-key' });

    expect(await screen.findByText('API key rejected')).toBeOnTheScreen();
    expect(screen.getByHintText('API key rejected')).toBe(screen.getByLabelText('API key'));
  });

  it('saves nothing', async () => {
    const app = await renderFreshApp();

    await submitServerForm(app, server, { 'API key': 'wrong-key' });
    await screen.findByText('API key rejected');

    expect(getProfiles(app)).toEqual([]);
    expect(getStoredCredentials(app)).toEqual([]);
  });

  it('keeps what was typed', async () => {
    await submitServerForm(await renderFreshApp(), server, { 'API key': 'wrong-key' });
    await screen.findByText('API key rejected');

    expect(screen.getByLabelText('Server URL')).toHaveDisplayValue(server.baseUrl);
    expect(screen.getByLabelText('API key')).toHaveDisplayValue('wrong-key');
  });

  it('connects after the key is corrected, without a second warning', async () => {
    await submitServerForm(await renderFreshApp(), server, { 'API key': 'wrong-key', Name: 'Homelab' });
    await screen.findByText('API key rejected');

    fillFields({ 'API key': server.apiKey });
    pressTestAndSave();

    expect(await findServerPill('Homelab')).toBeOnTheScreen();
  });
});

describe('Test & Save', () => {
  it('checks the health without the key, then lists one link with it', async () => {
    await submitServerForm(await renderFreshApp(), server);
    await waitUntilServerFormCloses();

    const [healthRequest, listRequest] = server.requests;
    expect(healthRequest.path).toBe('/health');
    expect(healthRequest.headers).not.toHaveProperty('x-api-key');
    expect(listRequest).toMatchObject({
      path: '/short-urls',
      query: { itemsPerPage: '1' },
      headers: { 'x-api-key': server.apiKey },
    });
  });

  it.each(['s.example.com', ' HTTPS://S.Example.com/ ', 'https://s.example.com/rest/v3'])(
    'saves %j as https://s.example.com without a warning',
    async address => {
      routeRequestsToServer(server);
      const app = await renderFreshApp();

      fillFields({ 'Server URL': address, 'API key': server.apiKey });
      pressTestAndSave();
      await waitUntilServerFormCloses();

      expect(getProfiles(app)).toMatchObject([{ baseUrl: 'https://s.example.com' }]);
    },
  );

  it('trims a key that was pasted with a line break', async () => {
    const app = await renderFreshApp();

    await submitServerForm(app, server, { 'API key': `${server.apiKey}\n` });
    await waitUntilServerFormCloses();

    expect(getStoredCredentials(app)).toMatchObject([{ apiKey: server.apiKey }]);
  });

  it.each([
    ['  ', '127.0.0.1'],
    [' Homelab ', 'Homelab'],
  ])('saves the name %j as %j', async (input, expectedName) => {
    const app = await renderFreshApp();

    await submitServerForm(app, server, { Name: input });
    await waitUntilServerFormCloses();

    expect(getProfiles(app)).toMatchObject([{ name: expectedName }]);
  });

  it('accepts a server that reports the version "latest"', async () => {
    server.configure({ version: 'latest' });

    await submitServerForm(await renderFreshApp(), server, { Name: 'Homelab' });

    expect(await findServerPill('Homelab')).toBeOnTheScreen();
  });

  it('tests and saves one server after a double tap', async () => {
    routeRequestsToServer(server);
    const app = await renderFreshApp();
    fillFields({ 'Server URL': 's.example.com', 'API key': server.apiKey });

    pressTestAndSave();
    pressTestAndSave();
    await screen.findByText('No short links yet');

    expect(server.requests.filter(({ query }) => query.itemsPerPage === '1')).toHaveLength(1);
    expect(getProfiles(app)).toHaveLength(1);
  });
});

describe('a plain http address', () => {
  async function submitPlainHttpAddress() {
    const requestedUrls = routeRequestsToServer(server);
    const app = await renderFreshApp();
    fillFields({ 'Server URL': 'http://192.168.1.20:8080', 'API key': server.apiKey });
    pressTestAndSave();
    return { app, requestedUrls };
  }

  it('gets no request if the warning is declined', async () => {
    const { app, requestedUrls } = await submitPlainHttpAddress();

    const warning = await answerDialog(app, false);
    await waitFor(() => expect(screen.getByLabelText('Test & Save')).toBeEnabled());

    expect(warning.title).toBe('Connect without encryption?');
    expect(requestedUrls).toEqual([]);
  });

  it('is saved after the warning is accepted', async () => {
    const { app } = await submitPlainHttpAddress();

    await answerDialog(app, true);
    await waitUntilServerFormCloses();

    expect(getProfiles(app)).toMatchObject([{ baseUrl: 'http://192.168.1.20:8080' }]);
  });
});

describe('the key field', () => {
  it('is masked', async () => {
    await renderFreshApp();

    expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', true);
  });

  it('is revealed on request', async () => {
    await renderFreshApp();

    fireEvent.press(screen.getByLabelText('Show API key'));

    expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', false);
  });

  it.each(['shlink api-key:generate', 'docker exec -it my_shlink shlink api-key:generate'])(
    'has help that offers "%s" for copying',
    async command => {
      const { services } = await renderFreshApp();

      fireEvent.press(screen.getByText('How do I get a key?'));
      fireEvent.press(await screen.findByLabelText(`Copy ${command}`));

      expect(services.clipboard.text).toBe(command);
    },
  );
});
