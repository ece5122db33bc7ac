import { fireEvent, render, screen } from '@testing-library/react-native';

import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import { ShareApp } from '../../ShareApp';
import { createConnectedStore, type TestApp } from './createTestStore';

export const SHARED_URL = 'https://example.net/recipes/sourdough-starter';
export const CREATE_REQUEST = { method: 'POST', path: '/short-urls' };

export function renderShareSheet(app: Pick<TestApp, 'services' | 'store'>, sharedText = SHARED_URL) {
  return render(<ShareApp services={app.services} store={app.store} sharedText={sharedText} />);
}

export async function renderConnectedShareSheet(
  server: FakeShlinkServer,
  { sharedText, ...options }: Parameters<typeof createConnectedStore>[1] & { sharedText?: string } = {},
): Promise<TestApp> {
  const app = await createConnectedStore(server, options);
  renderShareSheet(app, sharedText);
  return app;
}

export function typeTags(text: string) {
  fireEvent.changeText(screen.getByLabelText('Tags'), text);
}

export async function pressAndWaitForResult(buttonLabel: 'Shorten' | 'Retry') {
  fireEvent.press(await screen.findByText(buttonLabel));
  await screen.findByText('Done');
}
