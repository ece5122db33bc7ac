import { waitFor } from '@testing-library/react-native';

import { expectFailureShown, FAILURES, runWithFailure } from '../../support/failures';
import {
  getListedCodes,
  getSavedLinks,
  OFFLINE_NOTICE,
  renderLinkList,
  retryListRequest,
  scrollToEnd,
} from '../../support/linkList';
import { setUpFakeServer } from '../../support/setUpFakeServer';

const server = setUpFakeServer();

it.each(FAILURES)('keeps the loaded rows after $name and appends the page on Retry', async failure => {
  server.addLinks(41);
  const app = await renderLinkList(server);
  const firstPageCodes = getListedCodes();
  const savedLinks = getSavedLinks(app);

  await runWithFailure(server, failure, {}, scrollToEnd);

  await expectFailureShown(failure, OFFLINE_NOTICE);
  expect(getListedCodes().slice(0, 20)).toEqual(firstPageCodes);
  expect(getSavedLinks(app)).toBe(savedLinks);

  server.clearFailures();
  retryListRequest();

  // The saved copy, which the list shows while offline, has 41 rows.
  await waitFor(() => expect(getListedCodes()).toHaveLength(40));
});
