import { screen } from '@testing-library/react-native';

import { expectFailureShown, FAILURES, runWithFailure } from '../../support/failures';
import {
  getListedCodes,
  getSavedLinks,
  OFFLINE_NOTICE,
  renderLinkList,
  retryListRequest,
  typeSearchText,
  waitForListedCodes,
} from '../../support/linkList';
import { setUpFakeServer } from '../../support/setUpFakeServer';

const server = setUpFakeServer();

it.each(FAILURES)('searches the saved copy after $name and the server on a retry', async failure => {
  server.addLink({ shortCode: 'docs' });
  server.addLink({ shortCode: 'spring-sale' });
  const app = await renderLinkList(server);
  const savedLinks = getSavedLinks(app);
  server.addLink({ shortCode: 'summer-sale' });

  await runWithFailure(server, failure, {}, () => typeSearchText('-sale'));

  await expectFailureShown(failure, OFFLINE_NOTICE);
  expect(screen.getByLabelText('Search links')).toHaveDisplayValue('-sale');
  expect(getListedCodes()).toEqual(['spring-sale']);
  expect(getSavedLinks(app)).toBe(savedLinks);

  server.clearFailures();
  retryListRequest();

  await waitForListedCodes(['summer-sale', 'spring-sale']);
});
