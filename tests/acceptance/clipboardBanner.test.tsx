import { createHash } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { settingsChanged } from '../../src/store/settingsSlice';
import { terminateApp } from '../support/createTestStore';
import { isRefreshing, pullToRefresh, renderLinkList } from '../support/linkList';
import { relaunchApp } from '../support/renderApp';
import { setUpFakeServer } from '../support/setUpFakeServer';
import { renderShareSheet } from '../support/shareSheet';

const server = setUpFakeServer();
const COPIED_URL = 'https://example.net/recipes/sourdough';
const BANNER_TITLE = 'Link on your clipboard';

async function returnToForeground({ services }, clipboardText = COPIED_URL) {
  services.clipboard.text = clipboardText;
  await act(async () => services.lifecycle.emitForeground());
}

describe('the offer', () => {
  it('fills in the form with the URL that was copied before launch', async () => {
    await renderLinkList(server, { clipboardText: ` ${COPIED_URL}\n` });

    fireEvent.press(screen.getByText('Shorten'));

    expect(await screen.findByLabelText('Long URL')).toHaveDisplayValue(COPIED_URL);
  });

  it('appears on a return to the foreground', async () => {
    const app = await renderLinkList(server);

    await returnToForeground(app);

    expect(screen.getByText('example.net/recipes/sourdough')).toBeOnTheScreen();
  });

  it('stays open while the clipboard is unchanged', async () => {
    const app = await renderLinkList(server, { clipboardText: COPIED_URL });

    await returnToForeground(app);

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  });

  it('closes when the clipboard no longer holds a URL', async () => {
    const app = await renderLinkList(server, { clipboardText: COPIED_URL });

    await returnToForeground(app, 'milk and eggs');

    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });

  it('does not return after it was dismissed', async () => {
    const app = await renderLinkList(server, { clipboardText: COPIED_URL });
    fireEvent.press(screen.getByLabelText('Dismiss clipboard link'));

    await returnToForeground(app);

    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });

  it('is not repeated at the next launch', async () => {
    const app = await renderLinkList(server, { clipboardText: COPIED_URL });

    await relaunchApp(app, { clipboardText: COPIED_URL });

    await screen.findByText('No short links yet');
    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });

  it('waits until the phone is online', async () => {
    const app = await renderLinkList(server);
    act(() => app.services.connectivity.setConnected(false));
    await returnToForeground(app);
    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();

    act(() => app.services.connectivity.setConnected(true));

    expect(await screen.findByText(BANNER_TITLE)).toBeOnTheScreen();
  });

  it.each(['https://s.example.com/sale', 'http://B.test/sale?x=1', `Read ${COPIED_URL}`])(
    'is not made for %s',
    async clipboardText => {
      server.addDomain('b.test');

      await renderLinkList(server, { clipboardText });

      expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
    },
  );

  it('is stored only as a SHA-256 hash', async () => {
    const app = await renderLinkList(server, { clipboardText: COPIED_URL });

    const { storedEntries } = await terminateApp(app);

    const storedText = [...storedEntries.keyValue.values()].join();
    expect(storedText).toContain(createHash('sha256').update(COPIED_URL).digest('hex'));
    expect(storedText).not.toContain('sourdough');
  });
});

describe('reading the clipboard', () => {
  it('does not happen on a refresh', async () => {
    const { services } = await renderLinkList(server);

    pullToRefresh();

    await waitFor(() => expect(isRefreshing()).toBe(false));
    expect(services.clipboard.readCount).toBe(1);
  });

  it('never happens with the setting off', async () => {
    const firstLaunch = await renderLinkList(server);
    act(() => void firstLaunch.store.dispatch(settingsChanged({ clipboardDetect: false })));

    const app = await relaunchApp(firstLaunch, { clipboardText: COPIED_URL });
    await returnToForeground(app);

    expect(app.services.clipboard.readCount).toBe(0);
  });

  it('does not happen when the share sheet comes to the foreground', async () => {
    const app = await renderLinkList(server);
    renderShareSheet(app, 'https://example.org/shared');

    await returnToForeground(app);

    expect(app.services.clipboard.readCount).toBe(1);
  });

  it('happens again after the share sheet has closed', async () => {
    const app = await renderLinkList(server);
    renderShareSheet(app, 'https://example.org/shared').unmount();

    await returnToForeground(app);

    expect(app.services.clipboard.readCount).toBe(2);
  });
});
