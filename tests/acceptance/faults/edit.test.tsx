import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  expectFailureShown,
  FAILURES,
  INCONCLUSIVE_FAILURES,
  runWithFailure,
  waitUntilIdle,
} from '../../support/failures';
import { fillFields, FORM_OFFLINE_NOTICE, pressSave, retrySave } from '../../support/linkForm';
import { getSavedLinks, renderLinkList } from '../../support/linkList';
import { answerDialog } from '../../support/renderApp';
import { setUpFakeServer } from '../../support/setUpFakeServer';

const server = setUpFakeServer();

async function enterNewTitle() {
  server.addLink({ shortCode: 'sale', title: 'Spring sale' });
  const app = await renderLinkList(server);
  fireEvent.press(screen.getByText('Spring sale'));
  await screen.findByText('Edit');
  await waitUntilIdle();
  fireEvent.press(screen.getByText('Edit'));
  await screen.findByText('Save');
  fillFields({ Title: 'Summer sale' });
  return app;
}

it.each(FAILURES)('keeps the input after $name and saves it on a retry', async failure => {
  const app = await enterNewTitle();
  const savedLinks = getSavedLinks(app);

  await runWithFailure(server, failure, {}, pressSave);

  await expectFailureShown(failure, FORM_OFFLINE_NOTICE);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Summer sale');
  expect(getSavedLinks(app)).toBe(savedLinks);

  server.clearFailures();
  await retrySave();

  expect(server.findLink('sale')).toMatchObject({ title: 'Summer sale' });
});

describe('an edit that the server committed', () => {
  it.each(INCONCLUSIVE_FAILURES)('is undone by saving the previous value after $name', async failure => {
    await enterNewTitle();
    await runWithFailure(server, failure, { method: 'PATCH', afterCommit: true }, pressSave);
    await expectFailureShown(failure, FORM_OFFLINE_NOTICE);
    server.clearFailures();

    fillFields({ Title: 'Spring sale' });
    await retrySave();

    expect(server.findLink('sale')).toMatchObject({ title: 'Spring sale' });
  });

  it('is shown on Detail when the user gives up after a gateway error', async () => {
    const app = await enterNewTitle();
    server.failNextRequest({ method: 'PATCH', mode: 'htmlPage', status: 504, afterCommit: true });
    pressSave();
    await screen.findByText('Server error, try again');

    fireEvent.press(screen.getByText('Cancel'));
    await answerDialog(app, true);

    expect(await screen.findByRole('heading', { name: 'Summer sale' })).toBeOnTheScreen();
  });
});

describe('a link that is deleted elsewhere during an edit', () => {
  it('leaves the input in the form when a sync evicts it', async () => {
    const app = await enterNewTitle();
    server.removeLink('sale');

    act(() => app.services.lifecycle.emitForeground());

    await waitFor(() => expect(getSavedLinks(app)).toEqual({}));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Summer sale');
  });

  it('is reported as missing on Detail after a failed save', async () => {
    const app = await enterNewTitle();
    server.removeLink('sale');
    pressSave();
    await screen.findByText(/no longer exists/);

    fireEvent.press(screen.getByText('Cancel'));
    await answerDialog(app, true);

    expect(await screen.findByText('Link not found')).toBeOnTheScreen();
  });
});
