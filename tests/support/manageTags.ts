import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import { renderLinkList } from './linkList';
import { openSettings } from './servers';

export const TAG_LIST_REQUEST = { method: 'GET', path: '/tags/stats' };

export function addTaggedLinks(server: FakeShlinkServer) {
  server.addLink({ shortCode: 'sale', title: 'Sale', tags: ['promo', 'shop'], visitCount: 1_200 });
  server.addLink({ shortCode: 'coupon', title: 'Coupon', tags: ['promo'], visitCount: 34 });
  server.addLink({ shortCode: 'post', title: 'Post', tags: ['blog'], visitCount: 1 });
}

export async function openManageTags() {
  await openSettings();
  fireEvent.press(screen.getByText('Manage tags'));
}

/** Resolves when the list shows the server's tags with their counts. */
export async function renderManageTags(server: FakeShlinkServer) {
  const app = await renderLinkList(server);
  await openManageTags();
  await screen.findAllByText(/links? · /);
  return app;
}

export function getListedTags(): string[] {
  return screen.getByTestId('tag-list').props.data.map(({ tag }) => tag);
}

export async function waitForListedTags(expectedTags: string[]) {
  await waitFor(() => expect(getListedTags()).toEqual(expectedTags));
}

export function chooseTagAction(tag: string, action: 'Show links' | 'Rename tag' | 'Delete tag') {
  fireEvent.press(within(screen.getByTestId('tag-list')).getByText(tag));
  fireEvent.press(screen.getByText(action));
}
