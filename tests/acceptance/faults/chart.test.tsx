import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectCachedSeries } from '../../../src/store/statsSlice';
import { FAILURES, runWithFailure, waitUntilIdle } from '../../support/failures';
import { renderLinkList } from '../../support/linkList';
import { setUpFakeServer } from '../../support/setUpFakeServer';
import { openTab } from '../../support/statsScreen';

const server = setUpFakeServer();
const VISIT_LIST_REQUEST = { path: /.\/visits$|\/non-orphan$/ };

/** The notice for a rejected key leads to Settings instead of offering Retry, so there the user pulls. */
function retryChart(scrollViewId: string) {
  const [retryButton] = screen.queryAllByText('Retry');
  if (retryButton) {
    fireEvent.press(retryButton);
  } else {
    act(() => screen.getByTestId(scrollViewId).props.refreshControl.props.onRefresh());
  }
}

describe.each([
  ['the server chart', () => openTab('Stats'), 'stats-scroll-view'],
  ['a link chart', () => fireEvent.press(screen.getByText('Spring sale')), 'link-detail'],
])('%s', (_chart, openScreen, scrollViewId) => {
  it.each(FAILURES)('explains $name and loads on a retry', async failure => {
    server.addLink({ title: 'Spring sale', visitCount: 3 });
    const { store } = await renderLinkList(server);

    const failBreakdown = await runWithFailure(server, failure, VISIT_LIST_REQUEST, openScreen);
    await failBreakdown();

    await waitUntilIdle();
    expect(screen.getAllByText(failure.message)[0]).toBeOnTheScreen();
    expect(selectCachedSeries(store.getState())).toEqual([]);

    server.clearFailures();
    retryChart(scrollViewId);

    expect(await screen.findByLabelText(/^Daily visits/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryAllByText(failure.message)).toHaveLength(0));
  });
});
