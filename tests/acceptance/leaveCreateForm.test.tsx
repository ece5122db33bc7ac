import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { emitDeepLink } from '../support/linkDetail';
import {
  fillFields,
  getWriteBodies,
  LONG_URL,
  openCreateForm,
  pressSave,
  waitUntilFormCloses,
} from '../support/linkForm';
import { answerDialog } from '../support/renderApp';
import { waitForStartedRequests } from '../support/serverState';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

describe('leaving the create form', () => {
  it('does not ask when nothing was entered', async () => {
    const { services } = await openCreateForm(server);

    fireEvent.press(screen.getByText('Cancel'));

    await waitUntilFormCloses();
    expect(services.dialogs.requests).toEqual([]);
  });

  it.each(['Long URL', 'Tags'])('keeps the text in %s when the user keeps editing', async label => {
    const app = await openCreateForm(server);
    fillFields({ [label]: 'draft' });

    fireEvent.press(screen.getByText('Cancel'));

    expect(await answerDialog(app, false)).toMatchObject({ title: 'Discard changes?' });
    expect(screen.getByLabelText(label)).toHaveDisplayValue('draft');
  });

  it('asks before a deep link replaces the input', async () => {
    const app = await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL });

    await emitDeepLink(app, 'app://create?url=https%3A%2F%2Fexample.org');
    await answerDialog(app, true);

    expect(await screen.findByDisplayValue('https://example.org')).toBeOnTheScreen();
  });

  it('saves nothing when the user discards the changes', async () => {
    const app = await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL });

    fireEvent.press(screen.getByText('Cancel'));
    await answerDialog(app, true);

    await waitUntilFormCloses();
    await waitForStartedRequests(server);
    expect(getWriteBodies(server)).toEqual([]);
  });

  it('says that a running save continues', async () => {
    const app = await openCreateForm(server);
    server.holdRequests({ method: 'POST' });
    fillFields({ 'Long URL': LONG_URL });
    pressSave();
    await waitFor(() => expect(getWriteBodies(server)).toHaveLength(1));

    fireEvent.press(screen.getByText('Cancel'));

    expect(await answerDialog(app, false)).toMatchObject({ title: 'Leave while saving?' });
  });

  it('confirms a link that is saved afterwards without opening it', async () => {
    const app = await openCreateForm(server);
    const releaseResponse = server.holdRequests({ method: 'POST' });
    fillFields({ 'Long URL': LONG_URL });
    pressSave();
    await waitFor(() => expect(getWriteBodies(server)).toHaveLength(1));
    fireEvent.press(screen.getByText('Cancel'));
    await answerDialog(app, true);

    releaseResponse();

    expect(await screen.findByText('Link created and copied')).toBeOnTheScreen();
    expect(screen.queryByText('Save image')).not.toBeOnTheScreen();
  });
});
