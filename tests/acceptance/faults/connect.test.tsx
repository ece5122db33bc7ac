import { screen } from '@testing-library/react-native';

import { FAILURES, runWithFailure, waitUntilIdle } from '../../support/failures';
import { renderFreshApp } from '../../support/renderApp';
import { getProfiles, getStoredCredentials, pressTestAndSave, submitServerForm } from '../../support/servers';
import { setUpFakeServer } from '../../support/setUpFakeServer';

const server = setUpFakeServer();

/** The server form words these failures as advice about the address. */
const ADDRESS_MESSAGES = {
  'a connection reset mid-body': /Can’t reach this server/,
  'status 404': /no Shlink API at this address/,
  'status 200 with HTML': /isn’t a Shlink API address/,
  'truncated JSON': /answer was cut off/,
};

it.each(FAILURES)('saves no server after $name and connects on the next attempt', async failure => {
  const app = await renderFreshApp();

  await runWithFailure(server, failure, {}, () => submitServerForm(app, server, { Name: 'Homelab' }));

  expect(await screen.findByText(ADDRESS_MESSAGES[failure.name] ?? failure.message)).toBeOnTheScreen();
  await waitUntilIdle();
  expect([...getProfiles(app), ...getStoredCredentials(app)]).toEqual([]);

  server.clearFailures();
  pressTestAndSave();

  expect(await screen.findByText('No short links yet')).toBeOnTheScreen();
  expect(getProfiles(app)).toMatchObject([{ name: 'Homelab', baseUrl: server.baseUrl }]);
});
