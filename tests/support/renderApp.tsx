import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { createFakeDeviceServices, type FakeDeviceOptions } from '../../dev/fakes/createFakeDeviceServices';
import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import {
  createConnectedStore,
  createTestStore,
  terminateApp,
  type ConnectionOptions,
  type TestApp,
} from './createTestStore';

export async function renderApp(app: TestApp): Promise<TestApp> {
  render(<App services={app.services} store={app.store} />);
  // The navigator mounts its first screen after it has resolved the launch URL.
  await act(async () => {});
  return app;
}

export async function renderFreshApp(options: FakeDeviceOptions = {}): Promise<TestApp> {
  return renderApp(await createTestStore(createFakeDeviceServices(options)));
}

/** Renders the app with `server` saved as "Homelab". It does not wait for the first response. */
export async function renderConnectedApp(
  server: FakeShlinkServer,
  options: FakeDeviceOptions & ConnectionOptions = {},
): Promise<TestApp> {
  return renderApp(await createConnectedStore(server, options));
}

/** Closes the rendered app and launches it again on the same storage. */
export async function relaunchApp(app: TestApp, options: FakeDeviceOptions = {}): Promise<TestApp> {
  screen.unmount();
  return renderApp(await createTestStore(await terminateApp(app, options)));
}

/** Waits for a confirmation dialog, answers it and returns what it asked. */
export async function answerDialog({ services: { dialogs } }: TestApp, isConfirmed: boolean) {
  await waitFor(() => expect(dialogs.pendingRequest).toBeTruthy());
  const request = dialogs.pendingRequest;
  await act(async () => dialogs.answer(isConfirmed));
  return request;
}
