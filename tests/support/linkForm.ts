import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeDeviceOptions } from '../../dev/fakes/createFakeDeviceServices';
import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import { renderConnectedApp } from './renderApp';

export const LONG_URL = 'https://example.com/sale';
export const FORM_OFFLINE_NOTICE = 'Can’t reach the server. Reconnect to save this link.';

export async function openCreateForm(server: FakeShlinkServer, options: FakeDeviceOptions = {}) {
  const app = await renderConnectedApp(server, { initialUrl: 'app://create', ...options });
  await screen.findByLabelText('Long URL');
  return app;
}

export async function openEditForm(
  server: FakeShlinkServer,
  link: { shortCode: string; domain: string | null },
) {
  const query = link.domain === null ? '' : `?domain=${link.domain}`;
  const app = await renderConnectedApp(server, {
    initialUrl: `app://links/${encodeURIComponent(link.shortCode)}${query}`,
  });
  fireEvent.press(await screen.findByText('Edit'));
  await screen.findByText('Save');
  return app;
}

/** Enters each value in the input that its key labels. */
export function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}

export async function expectFieldError(label: string, message: string | RegExp) {
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.accessibilityHint).toMatch(message);
}

export function pickDate(label: 'Valid until' | 'Valid from', isoDate: string) {
  fireEvent.press(screen.getByText(label));
  fillFields({ 'Date and time': isoDate });
  fireEvent.press(screen.getByText('Done'));
}

export function pressSave() {
  fireEvent.press(screen.getByText('Save'));
}

export async function waitUntilFormCloses() {
  await waitFor(() => expect(screen.queryByText('Save')).not.toBeOnTheScreen());
}

export async function saveForm() {
  pressSave();
  await waitUntilFormCloses();
}

/** Returns the bodies of the POST and PATCH requests that `server` has received. */
export function getWriteBodies(server: FakeShlinkServer) {
  return server.requests.filter(({ method }) => ['POST', 'PATCH'].includes(method)).map(({ body }) => body);
}

/** Saves again after a failure. While the server counts as unreachable, Retry must enable Save first. */
export async function retrySave() {
  if (screen.queryByText(FORM_OFFLINE_NOTICE)) {
    fireEvent.press(screen.getByText('Retry'));
    await screen.findByText('The server didn’t answer your last attempt. Save again.');
  }
  await saveForm();
}
