import { fireEvent, screen } from '@testing-library/react-native';

import { expectFailureShown, FAILURES, INCONCLUSIVE_FAILURES, runWithFailure } from '../../support/failures';
import {
  fillFields,
  FORM_OFFLINE_NOTICE,
  LONG_URL,
  pressSave,
  retrySave,
  saveForm,
} from '../../support/linkForm';
import { getSavedLinks, renderLinkList } from '../../support/linkList';
import { answerDialog } from '../../support/renderApp';
import { setUpFakeServer } from '../../support/setUpFakeServer';

const server = setUpFakeServer();

async function enterLink(title: string) {
  fireEvent.press(await screen.findByText('Create'));
  await screen.findByLabelText('Long URL');
  fillFields({ 'Long URL': LONG_URL, Title: title });
}

it.each(FAILURES)('keeps the input after $name and creates the link on a retry', async failure => {
  const app = await renderLinkList(server);
  await enterLink('Spring sale');

  await runWithFailure(server, failure, {}, pressSave);

  await expectFailureShown(failure, FORM_OFFLINE_NOTICE);
  expect(screen.getByLabelText('Long URL')).toHaveDisplayValue(LONG_URL);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring sale');
  expect(getSavedLinks(app)).toEqual({});

  server.clearFailures();
  await retrySave();

  expect(server.listLinks()).toMatchObject([{ longUrl: LONG_URL, title: 'Spring sale' }]);
});

describe('a create that the server committed', () => {
  it.each(INCONCLUSIVE_FAILURES)('is not duplicated by a retry after $name', async failure => {
    await renderLinkList(server);
    await enterLink('Spring sale');
    await runWithFailure(server, failure, { method: 'POST', afterCommit: true }, pressSave);
    await expectFailureShown(failure, FORM_OFFLINE_NOTICE);
    server.clearFailures();

    await retrySave();

    expect(server.listLinks()).toHaveLength(1);
  });

  it('is not overwritten by a later form for the same long URL', async () => {
    const app = await renderLinkList(server);
    await enterLink('Spring sale');
    server.failNextRequest({ method: 'POST', status: 500, afterCommit: true });
    pressSave();
    await screen.findByText('Server error, try again');
    fireEvent.press(screen.getByText('Cancel'));
    await answerDialog(app, true);

    await enterLink('Summer sale');
    await saveForm();

    expect(server.listLinks()).toMatchObject([{ title: 'Spring sale' }, { title: 'Summer sale' }]);
  });
});
