import { screen } from '@testing-library/react-native';

import type { TestApp } from '../../support/createTestStore';
import { FAILURES, INCONCLUSIVE_FAILURES, runWithFailure, waitUntilIdle } from '../../support/failures';
import {
  getListedCodes,
  getSavedLinks,
  renderLinkList,
  retryListRequest,
  runRowAction,
  waitForListedCodes,
} from '../../support/linkList';
import { answerDialog } from '../../support/renderApp';
import { findServerPill } from '../../support/servers';
import { setUpFakeServer } from '../../support/setUpFakeServer';

const server = setUpFakeServer();
const COMMITTED_DELETION = { method: 'DELETE', afterCommit: true };

beforeEach(() => {
  server.addLink({ shortCode: 'sale', title: 'Spring sale' });
});

async function deleteRow(app: TestApp) {
  runRowAction('Spring sale', 'delete');
  await answerDialog(app, true);
}

it.each(FAILURES)('keeps the row after $name and deletes it on a retry', async failure => {
  const app = await renderLinkList(server);
  const savedLinks = getSavedLinks(app);

  await runWithFailure(server, failure, {}, () => deleteRow(app));

  expect(await screen.findAllByText(failure.message)).not.toEqual([]);
  await waitUntilIdle();
  expect(getListedCodes()).toEqual(['sale']);
  expect(getSavedLinks(app)).toBe(savedLinks);

  server.clearFailures();
  if (failure.serverStatus === 'unreachable') {
    retryListRequest();
    await findServerPill('Homelab');
  }
  await deleteRow(app);

  await waitForListedCodes([]);
  expect(server.listLinks()).toEqual([]);
});

describe('a deletion that the server committed', () => {
  it.each(INCONCLUSIVE_FAILURES.filter(({ serverStatus }) => serverStatus === 'ok'))(
    'is reported as a success after $name',
    async failure => {
      const app = await renderLinkList(server);

      await runWithFailure(server, failure, COMMITTED_DELETION, () => deleteRow(app));

      expect(await screen.findByText('Link deleted')).toBeOnTheScreen();
      expect(getListedCodes()).toEqual([]);
    },
  );

  it.each(INCONCLUSIVE_FAILURES.filter(({ serverStatus }) => serverStatus === 'unreachable'))(
    'removes the row on Retry after $name',
    async failure => {
      const app = await renderLinkList(server);
      await runWithFailure(server, failure, COMMITTED_DELETION, () => deleteRow(app));
      await screen.findByText(failure.message);

      retryListRequest();

      expect(await screen.findByText('No short links yet')).toBeOnTheScreen();
      expect(getSavedLinks(app)).toEqual({});
    },
  );
});
