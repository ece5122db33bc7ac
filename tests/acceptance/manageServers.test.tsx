import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillFields } from '../support/linkForm';
import { answerDialog, relaunchApp, renderConnectedApp } from '../support/renderApp';
import {
  chooseServerOption,
  findServerPill,
  getProfiles,
  getStoredCredentials,
  getStoredText,
  openAddServerForm,
  openSettings,
  renderAppWithTwoServers,
  submitServerForm,
  waitUntilServerFormCloses,
} from '../support/servers';
import { setUpFakeServer } from '../support/setUpFakeServer';

const homelab = setUpFakeServer();
const work = setUpFakeServer({ apiKey: 'work-key' });

beforeEach(() => {
  homelab.addLink({ title: 'Homelab link' });
  work.addLink({ title: 'Work link' });
});

async function switchToWorkWithPill() {
  fireEvent.press(await findServerPill('Homelab'));
  fireEvent.press(await screen.findByText('Work'));
  await screen.findByText('Work link');
}

describe('adding a server', () => {
  it('opens its links without asking to discard', async () => {
    const app = await renderConnectedApp(homelab);
    await openAddServerForm();

    await submitServerForm(app, work);

    expect(await screen.findByText('Work link')).toBeOnTheScreen();
    expect(app.services.dialogs.pendingRequest).toBeNull();
  });

  it('closes an untouched form without a question', async () => {
    const app = await renderConnectedApp(homelab);
    await openAddServerForm();

    fireEvent.press(screen.getByText('Cancel'));
    await waitUntilServerFormCloses();

    expect(app.services.dialogs.requests).toEqual([]);
  });

  it('keeps the input when discarding is declined', async () => {
    const app = await renderConnectedApp(homelab);
    await openAddServerForm();
    fillFields({ 'Server URL': 's.example.com' });

    fireEvent.press(screen.getByText('Cancel'));
    await answerDialog(app, false);

    expect(screen.getByLabelText('Server URL')).toHaveDisplayValue('s.example.com');
  });

  it.each(['Discard', 'Keep editing'])('cancels a running test on Cancel, then %s', async answer => {
    const app = await renderConnectedApp(homelab);
    await openAddServerForm();
    work.holdRequests({ path: '/short-urls' });
    await submitServerForm(app, work);
    await waitFor(() => expect(work.requests).toHaveLength(2));

    fireEvent.press(screen.getByText('Cancel'));
    await answerDialog(app, answer === 'Discard');

    await waitFor(() => expect(work.requests[1].aborted).toBe(true));
    expect(getProfiles(app)).toHaveLength(1);
  });
});

describe('switching servers', () => {
  it('shows only the links of the chosen server', async () => {
    await renderAppWithTwoServers(homelab, work);
    await screen.findByText('Homelab link');

    await switchToWorkWithPill();

    expect(screen.queryByText('Homelab link', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('never shows a delayed response of the previous server', async () => {
    const app = await renderAppWithTwoServers(homelab, work);
    await screen.findByText('Homelab link');
    homelab.addLink({ title: 'Delayed link' });
    homelab.clearRequests();
    const releaseResponses = homelab.holdRequests({ path: '/short-urls' });
    act(() => app.services.lifecycle.emitForeground());
    await waitFor(() => expect(homelab.requests.map(({ path }) => path)).toContain('/short-urls'));

    await switchToWorkWithPill();
    releaseResponses();
    await waitFor(() =>
      expect(homelab.requests.filter(({ status, aborted }) => !status && !aborted)).toEqual([]),
    );

    expect(screen.queryByText('Delayed link')).not.toBeOnTheScreen();
    expect(JSON.stringify(app.actions)).not.toContain('Delayed link');
  });

  it('resets the navigation when it is done in Settings', async () => {
    await renderAppWithTwoServers(homelab, work);
    await openSettings();

    fireEvent.press(screen.getByText('Work'));
    await screen.findByText('Work link');

    expect(screen.queryByText('Nothing is tracked', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('is remembered across a relaunch', async () => {
    const app = await renderAppWithTwoServers(homelab, work);
    await switchToWorkWithPill();

    await relaunchApp(app);

    expect(await findServerPill('Work')).toBeOnTheScreen();
  });
});

describe('removing a server', () => {
  it('changes nothing unless it is confirmed', async () => {
    const app = await renderAppWithTwoServers(homelab, work);

    await chooseServerOption('Work', 'Remove server');
    await answerDialog(app, false);

    expect(getStoredCredentials(app)).toHaveLength(2);
  });

  it('deletes its key', async () => {
    const app = await renderAppWithTwoServers(homelab, work);

    await chooseServerOption('Work', 'Remove server');
    await answerDialog(app, true);
    await screen.findByText('Server removed');

    expect(getStoredCredentials(app)).toMatchObject([{ apiKey: homelab.apiKey }]);
  });

  it('deletes its saved copy', async () => {
    const app = await renderConnectedApp(homelab);
    await waitFor(() => expect(getStoredText(app.services.keyValueStorage)).toContain('Homelab link'));

    await chooseServerOption('Homelab', 'Remove server');
    await answerDialog(app, true);
    await screen.findByText('Server removed');

    expect(getStoredText(app.services.keyValueStorage)).not.toContain('Homelab');
  });

  it('switches to the next server if it was active', async () => {
    const app = await renderAppWithTwoServers(homelab, work);

    await chooseServerOption('Homelab', 'Remove server');
    await answerDialog(app, true);

    expect(await screen.findByText('Work link')).toBeOnTheScreen();
  });

  it('returns to onboarding if it was the last one', async () => {
    const app = await renderConnectedApp(homelab);

    await chooseServerOption('Homelab', 'Remove server');
    await answerDialog(app, true);

    expect(await screen.findByText('Connect your server')).toBeOnTheScreen();
  });

  it('keeps the server and says so if the keychain fails', async () => {
    const app = await renderConnectedApp(homelab);
    app.services.secureStorage.failsWrites = true;

    await chooseServerOption('Homelab', 'Remove server');
    await answerDialog(app, true);

    expect(await screen.findByText(/the server wasn’t removed/)).toBeOnTheScreen();
    expect(getProfiles(app)).toHaveLength(1);
  });
});

describe('the status of the active server', () => {
  it.each([
    ['Connected', () => undefined],
    ['Key rejected', () => homelab.configure({ apiKey: 'rotated-key' })],
    ['Unreachable', () => homelab.failRequests({ mode: 'connectionReset' })],
  ])('reads "%s" on the pill and in Settings', async (status, prepareServer) => {
    const app = await renderConnectedApp(homelab);
    await screen.findByText('Homelab link');
    prepareServer();

    act(() => app.services.lifecycle.emitForeground());
    await findServerPill('Homelab', status);
    await openSettings();

    expect(screen.getByText(status)).toBeOnTheScreen();
  });

  it('reads "Offline" while the phone has no network', async () => {
    await renderConnectedApp(homelab, { isConnected: false });

    expect(await findServerPill('Homelab', 'Offline')).toBeOnTheScreen();
  });
});
