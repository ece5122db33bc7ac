import { expect } from '@playwright/test';

import { getButton } from '../support/pageActions';
import type { Scene, SceneContext } from '../support/scene';

const RULES_PATH = '/short-urls/app/redirect-rules';
const RULES = [
  {
    longUrl: 'https://store.example.com/android/linkperch',
    conditions: [{ type: 'device', matchKey: null, matchValue: 'android' }],
  },
  {
    longUrl: 'https://example.com/de/herunterladen?utm_source=newsletter&utm_campaign=fruehjahr',
    conditions: [
      { type: 'language', matchKey: null, matchValue: 'de' },
      { type: 'after-date', matchKey: null, matchValue: '2027-03-01T09:00:00Z' },
      { type: 'query-param', matchKey: 'source', matchValue: 'mail' },
    ],
  },
  {
    longUrl: 'https://example.com/weekend',
    conditions: [{ type: 'weekday', matchKey: null, matchValue: 'sunday' }],
  },
];

async function openRules({ page, app, server }: SceneContext, rules = RULES) {
  server.addLink({ shortCode: 'app', longUrl: 'https://example.com/download' });
  server.setRedirectRules('app', rules);
  await app.launchConnected({ deepLink: 'app://links/app' });
  await getButton(page, /^Redirect rules/).click();
}

async function openRuleList(context: SceneContext) {
  await openRules(context);
  await expect(getButton(context.page, 'Add rule')).toBeEnabled();
}

async function openNewRule(context: SceneContext) {
  await openRules(context);
  await getButton(context.page, 'Add rule').click();
  await getButton(context.page, 'Add condition').click();
}

export const redirectRuleScenes: Scene[] = [
  { name: 'rules-list', prepare: openRuleList },
  {
    name: 'rules-empty',
    prepare: async context => {
      await openRules(context, []);
      await expect(getButton(context.page, 'Add rule')).toBeEnabled();
    },
  },
  {
    name: 'rules-loading',
    prepare: async context => {
      context.server.holdRequests({ path: RULES_PATH });
      await openRules(context);
      await expect(context.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    },
  },
  {
    name: 'rules-error',
    prepare: async context => {
      context.server.failRequests({ path: RULES_PATH, mode: 'htmlPage' });
      await openRules(context);
      await expect(getButton(context.page, 'Retry')).toBeVisible();
    },
  },
  {
    name: 'rules-offline',
    prepare: async context => {
      await openRuleList(context);
      await context.app.setOffline(true);
      await expect(getButton(context.page, 'Add rule')).toBeDisabled();
    },
  },
  {
    name: 'rules-edit',
    prepare: async context => {
      await openRules(context);
      await getButton(context.page, /^Language is German/).click();
      await expect(getButton(context.page, 'Save')).toBeVisible();
    },
  },
  { name: 'rules-condition-types', prepare: openNewRule },
  {
    name: 'rules-invalid-input',
    prepare: async context => {
      const { page } = context;
      await openNewRule(context);
      await getButton(page, 'Country').click();
      await page.getByRole('textbox', { name: 'Country code' }).fill('UK');
      await getButton(page, 'Save').click();
      await expect(page.getByText('Correct the marked fields')).toBeVisible();
    },
  },
  {
    name: 'rules-conflict',
    prepare: async context => {
      const { page, server } = context;
      await openRules(context);
      await getButton(page, /^Android devices/).click();
      server.setRedirectRules('app', []);
      await getButton(page, 'Save').click();
      await expect(page.getByText(/changed or deleted elsewhere/)).toBeVisible();
    },
  },
];
