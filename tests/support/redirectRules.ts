import { screen, waitFor } from '@testing-library/react-native';

import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import { openLinkDetail, pressText } from './linkDetail';

export function buildRule(
  longUrl: string,
  type: string,
  matchValue: string | null,
  matchKey: string | null = null,
) {
  return { longUrl, conditions: [{ type, matchKey, matchValue }] };
}

export const ANDROID_RULE = buildRule('market://details?id=org.example', 'device', 'android');
export const GERMAN_RULE = buildRule('https://example.com/de', 'language', 'de');
export const FIREFOX_RULE = buildRule('https://example.com/firefox', 'browser', 'firefox');

export async function openRules(server: FakeShlinkServer, rules = []) {
  server.addLink({ shortCode: 'app' });
  server.setRedirectRules('app', rules);
  const app = await openLinkDetail(server, 'app');
  await pressText('Redirect rules');
  await waitFor(() => expect(screen.getByText('Add rule')).toBeEnabled());
  return app;
}

export function getSavedRules(server: FakeShlinkServer) {
  return server.findLink('app').redirectRules;
}
