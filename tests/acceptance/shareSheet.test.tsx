import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { settingsChanged } from '../../src/store/settingsSlice';
import { createTestStore, terminateApp } from '../support/createTestStore';
import { renderLinkList } from '../support/linkList';
import { answerDialog, renderApp } from '../support/renderApp';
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
const LISTED_TITLE = 'example.net/recipes/sourdough-starter';

function getShortUrl() {
  return `https://s.example.com/${server.listLinks()[0].shortCode}`;
}

describe('acceptance: share extension', () => {
  it('shows the short URL of the shared page', async () => {
    await renderConnectedShareSheet(server);

    await pressAndWaitForResult('Shorten');

    expect(server.listLinks()).toMatchObject([{ longUrl: SHARED_URL, tags: [] }]);
    expect(screen.getByText(getShortUrl().replace('https://', ''))).toBeOnTheScreen();
  });

  it('lists the link when the running app returns to the foreground', async () => {
    const app = await renderLinkList(server);
    const mainRoot = within(screen.UNSAFE_root);
    const unmountMainRoot = screen.unmount;
    const sheet = renderShareSheet(app);
    await pressAndWaitForResult('Shorten');
    sheet.unmount();

    act(() => app.services.lifecycle.emitForeground());

    expect(await mainRoot.findAllByText(LISTED_TITLE)).not.toEqual([]);
    unmountMainRoot();
  });

  it('lists the link at the next launch', async () => {
    const app = await renderConnectedShareSheet(server);
    await pressAndWaitForResult('Shorten');
    screen.unmount();

    await renderApp(await createTestStore(await terminateApp(app)));

    expect(await screen.findAllByText(LISTED_TITLE)).not.toEqual([]);
  });
});

describe('the form', () => {
  it('names the active server and the destination', async () => {
    await renderConnectedShareSheet(server);

    expect(screen.getByText('on Homelab')).toBeOnTheScreen();
    expect(screen.getByText(SHARED_URL)).toBeOnTheScreen();
  });

  it.each([
    ['Great read - https://example.com/a?id=1', 'https://example.com/a?id=1'],
    ['  https://example.com/a\n', 'https://example.com/a'],
    ['Have a look (https://example.com/a).', 'https://example.com/a'],
    ['https://example.com/first and https://example.com/second', 'https://example.com/first'],
  ])('shortens only the URL in %j', async (sharedText, expectedUrl) => {
    await renderConnectedShareSheet(server, { sharedText });

    await pressAndWaitForResult('Shorten');

    expect(server.listLinks()).toMatchObject([{ longUrl: expectedUrl }]);
  });

  it('saves the normalized tags, including the one that is still being typed', async () => {
    await renderConnectedShareSheet(server);
    typeTags('Promo, promo,Spring Sale');

    await pressAndWaitForResult('Shorten');

    expect(server.listLinks()).toMatchObject([{ tags: ['promo', 'spring-sale'] }]);
  });

  it('refuses a tag that is too long', async () => {
    await renderConnectedShareSheet(server);
    typeTags('a'.repeat(51));

    fireEvent.press(screen.getByText('Shorten'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/50 characters/);
    expect(server.listLinks()).toEqual([]);
  });

  it('sends the custom headers', async () => {
    const customHeaders = { 'CF-Access-Client-Id': 'id', 'CF-Access-Client-Secret': 'secret' };
    server.configure({ requiredHeaders: customHeaders });
    await renderConnectedShareSheet(server, { customHeaders });

    await pressAndWaitForResult('Shorten');

    expect(server.listLinks()).toHaveLength(1);
  });

  it('is busy until the server answers', async () => {
    await renderConnectedShareSheet(server);
    server.holdRequests(CREATE_REQUEST);

    fireEvent.press(screen.getByText('Shorten'));

    expect(screen.getByLabelText('Shorten')).toBeBusy();
  });

  it('creates one link for a double tap', async () => {
    await renderConnectedShareSheet(server);
    const button = screen.getByText('Shorten');

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('Done');

    expect(server.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  });
});

describe('copying', () => {
  async function shortenWithoutAutoCopy() {
    const app = await renderConnectedShareSheet(server, { clipboardText: 'unrelated' });
    act(() => void app.store.dispatch(settingsChanged({ autoCopy: false })));
    await pressAndWaitForResult('Shorten');
    return app;
  }

  it('happens automatically by default', async () => {
    const { services } = await renderConnectedShareSheet(server);

    await pressAndWaitForResult('Shorten');

    await waitFor(() => expect(services.clipboard.text).toBe(getShortUrl()));
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  it('does not happen automatically when the setting is off', async () => {
    const { services } = await shortenWithoutAutoCopy();
    await act(async () => {});

    expect(services.clipboard.text).toBe('unrelated');
  });

  it('is confirmed on the Copy button', async () => {
    const { services } = await shortenWithoutAutoCopy();

    fireEvent.press(screen.getByText('Copy'));

    expect(services.clipboard.text).toBe(getShortUrl());
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it.each(['Close', 'Dismiss'])('happens with %s', async label => {
    const { services } = await renderConnectedShareSheet(server);

    fireEvent.press(screen.getByLabelText(label));

    expect(services.lifecycle.closedShareSheetCount).toBe(1);
  });

  it('happens with Done', async () => {
    const { services } = await renderConnectedShareSheet(server);
    typeTags('baking');
    await pressAndWaitForResult('Shorten');

    fireEvent.press(screen.getByText('Done'));

    expect(services.lifecycle.closedShareSheetCount).toBe(1);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('asks before it discards typed tags (confirmed: %s)', async (isConfirmed, expectedCount) => {
    const app = await renderConnectedShareSheet(server);
    typeTags('baking');

    fireEvent.press(screen.getByLabelText('Dismiss'));
    await answerDialog(app, isConfirmed);

    expect(app.services.lifecycle.closedShareSheetCount).toBe(expectedCount);
  });

  if (Platform.OS === 'android') {
    it('happens with a back press, which does not reach the hidden app', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      const { services } = await renderConnectedShareSheet(server);

      const isHandled = addEventListener.mock.lastCall[1]();

      expect(isHandled).toBe(true);
      expect(services.lifecycle.closedShareSheetCount).toBe(1);
    });
  }
});
