import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestStore, createConnectedStore, terminateApp } from '../support/createTestStore';
import { FAILURES, runWithFailure, waitUntilIdle } from '../support/failures';
import { setUpFakeServer } from '../support/setUpFakeServer';
import {
  CREATE_REQUEST,
  pressAndWaitForResult,
  renderConnectedShareSheet,
  renderShareSheet,
  SHARED_URL,
  typeTags,
} from '../support/shareSheet';

const server = setUpFakeServer();

/** The sheet adds a sentence to the app's message, because it has no link to Settings. */
function getExpectedMessage({ serverStatus, message }) {
  return serverStatus === 'unauthorized' ? /^API key rejected\. Open the app/ : message;
}

async function shortenWithFailure(failure, { afterCommit = false } = {}) {
  const app = await renderConnectedShareSheet(server);
  server.addTags(['recipes-archive']);
  typeTags('baking,recipes');
  await screen.findByText('recipes-archive');
  await runWithFailure(server, failure, { ...CREATE_REQUEST, afterCommit }, () =>
    fireEvent.press(screen.getByText('Shorten')),
  );
  await screen.findByText('Retry');
  server.clearFailures();
  return app;
}

describe.each(FAILURES)('after $name', failure => {
  it('names the cause and caches no link', async () => {
    const { store } = await shortenWithFailure(failure);

    await waitUntilIdle();
    expect(screen.getByText(getExpectedMessage(failure))).toBeOnTheScreen();
    expect(store.getState().links.entities).toEqual({});
  });

  it('creates the link with the typed tags on Retry', async () => {
    await shortenWithFailure(failure);

    await pressAndWaitForResult('Retry');

    expect(server.listLinks()).toMatchObject([{ longUrl: SHARED_URL, tags: ['baking', 'recipes'] }]);
  });
});

it.each(FAILURES.filter(({ name }) => /no response|reset|500|502|200|truncated/.test(name)))(
  'creates no duplicate on Retry if the server committed the link before $name',
  async failure => {
    await shortenWithFailure(failure, { afterCommit: true });
    expect(server.listLinks()).toHaveLength(1);

    await pressAndWaitForResult('Retry');

    expect(server.listLinks()).toHaveLength(1);
  },
);

it('succeeds on Retry when the network has returned', async () => {
  const { services } = await renderConnectedShareSheet(server);
  act(() => services.connectivity.setConnected(false));
  fireEvent.press(screen.getByText('Shorten'));
  await screen.findByText(/^This phone is offline/);
  act(() => services.connectivity.setConnected(true));

  await pressAndWaitForResult('Retry');

  expect(server.listLinks()).toHaveLength(1);
});

it('refers to the app when the keychain has no key', async () => {
  const services = await terminateApp(await createConnectedStore(server));
  services.storedEntries.secure.clear();
  renderShareSheet(await createTestStore(services));

  fireEvent.press(screen.getByText('Shorten'));

  expect(await screen.findByText(/no API key for the server\. Open the app/)).toBeOnTheScreen();
});

it('says that the phone is offline instead of blaming the server address', async () => {
  await renderConnectedShareSheet(server, { isConnected: false });

  fireEvent.press(await screen.findByText('Shorten'));

  expect(await screen.findByText(/^This phone is offline/)).toBeOnTheScreen();
});
