import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { listWriteRequests, openLinkDetail, pressText } from '../support/linkDetail';
import {
  ANDROID_RULE,
  GERMAN_RULE,
  FIREFOX_RULE,
  buildRule,
  getSavedRules,
  openRules,
} from '../support/redirectRules';
import { answerDialog } from '../support/renderApp';
import { waitForStartedRequests } from '../support/serverState';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

const RULES_PATH = '/short-urls/app/redirect-rules';

describe('the row on Detail', () => {
  it('shows the number of rules', async () => {
    server.addLink({ shortCode: 'app' });
    server.setRedirectRules('app', [ANDROID_RULE, GERMAN_RULE]);

    await openLinkDetail(server, 'app');

    const row = screen.getByRole('button', { name: /^Redirect rules/ });
    expect(await within(row).findByText('2')).toBeOnTheScreen();
  });

  it('is absent before Shlink 4.0', async () => {
    server.configure({ version: '3.5.0' });
    server.addLink({ shortCode: 'app' });

    await openLinkDetail(server, 'app');

    expect(screen.queryByText('Redirect rules')).not.toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('says when a link has no rules', async () => {
    await openRules(server);

    expect(screen.getByText('No redirect rules')).toBeOnTheScreen();
  });

  it('describes known and unknown conditions', async () => {
    await openRules(server, [
      ANDROID_RULE,
      FIREFOX_RULE,
      buildRule('https://example.com/weekend', 'weekday', 'sunday'),
    ]);

    expect(screen.getByText('Android devices')).toBeOnTheScreen();
    expect(screen.getByText('Browser is Firefox')).toBeOnTheScreen();
    expect(screen.getByText('Other condition: weekday · sunday')).toBeOnTheScreen();
  });

  it('retries a failed load', async () => {
    server.addLink({ shortCode: 'app' });
    server.failRequests({ path: RULES_PATH, mode: 'htmlPage' });
    await openLinkDetail(server, 'app');
    await pressText('Redirect rules');
    await screen.findByText(/didn’t come from a Shlink API/);
    server.clearFailures();

    await pressText('Retry');

    expect(await screen.findByText('No redirect rules')).toBeOnTheScreen();
  });

  it('is read-only while offline', async () => {
    const { services } = await openRules(server, [ANDROID_RULE]);

    await act(async () => services.connectivity.setConnected(false));

    expect(screen.getByText('Add rule')).toBeDisabled();
    expect(screen.getByLabelText('Delete rule 1')).toBeDisabled();
  });

  it.each(['Move rule 1 down', 'Move rule 2 up'])('reorders with "%s"', async label => {
    await openRules(server, [ANDROID_RULE, GERMAN_RULE, FIREFOX_RULE]);

    fireEvent.press(screen.getByLabelText(label));

    await screen.findByText('Order saved');
    expect(getSavedRules(server)).toEqual([GERMAN_RULE, ANDROID_RULE, FIREFOX_RULE]);
  });

  it('deletes a rule after confirmation', async () => {
    const app = await openRules(server, [ANDROID_RULE, GERMAN_RULE]);

    fireEvent.press(screen.getByLabelText('Delete rule 1'));
    await answerDialog(app, true);

    await screen.findByText('Rule deleted');
    expect(getSavedRules(server)).toEqual([GERMAN_RULE]);
  });

  it('keeps a rule whose deletion fails', async () => {
    const app = await openRules(server, [ANDROID_RULE]);
    server.failNextRequest({ method: 'POST', status: 500 });

    fireEvent.press(screen.getByLabelText('Delete rule 1'));
    await answerDialog(app, true);

    await screen.findByText('Server error, try again');
    expect(screen.getByText('Android devices')).toBeOnTheScreen();
  });

  it('shows rules that changed elsewhere instead of overwriting them', async () => {
    await openRules(server, [ANDROID_RULE, GERMAN_RULE]);
    server.setRedirectRules('app', [ANDROID_RULE, GERMAN_RULE, FIREFOX_RULE]);

    fireEvent.press(screen.getByLabelText('Move rule 1 down'));

    await screen.findByText(/changed elsewhere/);
    expect(screen.getByText('Browser is Firefox')).toBeOnTheScreen();
    await waitForStartedRequests(server);
    expect(listWriteRequests(server)).toEqual([]);
  });
});
