import { screen, waitFor } from '@testing-library/react-native';

import { listWriteRequests, pressText } from '../support/linkDetail';
import { fillFields, getWriteBodies, pressSave, saveForm } from '../support/linkForm';
import {
  ANDROID_RULE,
  GERMAN_RULE,
  FIREFOX_RULE,
  buildRule,
  getSavedRules,
  openRules,
} from '../support/redirectRules';
import { answerDialog } from '../support/renderApp';
import { waitForStartedRequests } from '../support/serverState';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();
const NEW_URL = 'https://example.com/new';

async function startRule(conditionType: string) {
  await pressText('Add rule');
  fillFields({ 'Send visitors to': NEW_URL });
  await pressText('Add condition');
  await pressText(conditionType);
}

async function editGermanRule(rules) {
  const app = await openRules(server, rules);
  await pressText('Language is German');
  fillFields({ 'Send visitors to': NEW_URL });
  return app;
}

describe('adding a rule', () => {
  it.each([
    ['Language', { 'Language code': ' PT_br ' }, 'language', 'pt-BR', null],
    ['Country', { 'Country code': 'de' }, 'geolocation-country-code', 'DE', null],
    ['City', { 'City name': 'Munich ' }, 'geolocation-city-name', 'Munich', null],
    ['IP address', { 'Address or range': '192.0.2.0/24' }, 'ip-address', '192.0.2.0/24', null],
    [
      'Parameter with a value',
      { 'Parameter name': 'ref', 'Parameter value': 'mail' },
      'query-param',
      'mail',
      'ref',
    ],
    ['Parameter with any value', { 'Parameter name': 'ref' }, 'any-value-query-param', null, 'ref'],
    ['Parameter without a value', { 'Parameter name': '?beta' }, 'valueless-query-param', null, 'beta'],
  ])('saves the condition "%s"', async (label, values, type, matchValue, matchKey) => {
    await openRules(server);

    await startRule(label);
    fillFields(values);
    await saveForm();

    expect(getSavedRules(server)).toEqual([buildRule(NEW_URL, type, matchValue, matchKey)]);
  });

  it.each([
    ['Device', 'Macs', 'device', 'macos'],
    ['Browser', 'Safari', 'browser', 'safari'],
  ])('saves the condition "%s"', async (label, option, type, matchValue) => {
    await openRules(server);

    await startRule(label);
    await pressText('Choose');
    await pressText(option);
    await saveForm();

    expect(getSavedRules(server)).toEqual([buildRule(NEW_URL, type, matchValue)]);
  });

  it.each([
    ['Before a date', 'before-date'],
    ['After a date', 'after-date'],
  ])('saves the condition "%s"', async (label, type) => {
    await openRules(server);

    await startRule(label);
    await pressText('Choose');
    fillFields({ 'Date and time': '2030-01-01T18:00:00+03:00' });
    await pressText('Done');
    await saveForm();

    expect(getSavedRules(server)).toEqual([buildRule(NEW_URL, type, '2030-01-01T15:00:00Z')]);
  });

  it('lists the saved rule', async () => {
    await openRules(server, [ANDROID_RULE]);

    await startRule('Country');
    fillFields({ 'Country code': 'FR' });
    await saveForm();

    expect(await screen.findByText('Country is France')).toBeOnTheScreen();
  });

  it('offers only the conditions of the server’s version', async () => {
    server.configure({ version: '4.2.0' });
    await openRules(server);
    await pressText('Add rule');

    await pressText('Add condition');

    expect(screen.getByText('IP address')).toBeOnTheScreen();
    expect(screen.queryByText('Country')).not.toBeOnTheScreen();
  });

  it('offers only the devices of the server’s version', async () => {
    server.configure({ version: '4.2.0' });
    await openRules(server);
    await startRule('Device');

    await pressText('Choose');

    expect(screen.getByText('Computers')).toBeOnTheScreen();
    expect(screen.queryByText('Macs')).not.toBeOnTheScreen();
  });

  it('requires a condition and a destination', async () => {
    await openRules(server);
    await pressText('Add rule');

    pressSave();

    expect(screen.getByText('Add at least one condition')).toBeOnTheScreen();
    expect(screen.getByText('Enter the address to send visitors to')).toBeOnTheScreen();
  });

  it('shows an invalid value on its field', async () => {
    await openRules(server);
    await startRule('Country');
    fillFields({ 'Country code': 'UK' });

    pressSave();

    expect(screen.getByText(/^Enter a two-letter country code/)).toBeOnTheScreen();
  });

  it('adds the rule once if the first response is lost', async () => {
    await openRules(server);
    await startRule('Language');
    fillFields({ 'Language code': 'de' });
    server.failNextRequest({ method: 'POST', status: 500, afterCommit: true });
    pressSave();
    await screen.findByText('Server error, try again');

    await saveForm();

    expect(getSavedRules(server)).toEqual([{ ...GERMAN_RULE, longUrl: NEW_URL }]);
  });
});

describe('editing a rule', () => {
  it('sends unknown conditions and other rules back unchanged', async () => {
    const rule = {
      ...GERMAN_RULE,
      conditions: [...GERMAN_RULE.conditions, { type: 'weekday', matchKey: 'utc', matchValue: ' 7 ' }],
    };
    await editGermanRule([ANDROID_RULE, rule]);

    pressSave();

    await waitFor(() =>
      expect(getWriteBodies(server)).toEqual([
        { redirectRules: [ANDROID_RULE, { ...rule, longUrl: NEW_URL }] },
      ]),
    );
  });

  it('keeps a saved destination that the form would not accept', async () => {
    await openRules(server, [ANDROID_RULE]);
    await pressText('Android devices');

    await pressText('Android devices');
    await pressText('Chromebooks');
    await saveForm();

    expect(getSavedRules(server)).toEqual([buildRule(ANDROID_RULE.longUrl, 'device', 'chromeos')]);
  });

  it('keeps the input when the save fails', async () => {
    await editGermanRule([GERMAN_RULE]);
    server.failNextRequest({ method: 'POST', status: 500 });

    pressSave();

    await screen.findByText('Server error, try again');
    expect(screen.getByLabelText('Send visitors to')).toHaveDisplayValue(NEW_URL);
  });

  it('asks before discarding changes', async () => {
    const app = await editGermanRule([GERMAN_RULE]);

    await pressText('Cancel');

    expect(await answerDialog(app, false)).toMatchObject({ title: 'Discard changes?' });
  });

  it('says that a running save continues if the user leaves', async () => {
    const app = await editGermanRule([GERMAN_RULE]);
    server.holdRequests({ method: 'POST' });
    pressSave();
    await waitFor(() => expect(listWriteRequests(server)).toHaveLength(1));

    await pressText('Cancel');

    expect(await answerDialog(app, false)).toMatchObject({ title: 'Leave while saving?' });
  });

  it.each([
    ['another rule was added', [FIREFOX_RULE, GERMAN_RULE], [FIREFOX_RULE]],
    [
      'the rule itself was changed',
      [{ ...GERMAN_RULE, longUrl: 'https://example.de' }],
      [{ ...GERMAN_RULE, longUrl: 'https://example.de' }],
    ],
  ])('warns, then keeps both changes, if %s elsewhere', async (_change, currentRules, keptRules) => {
    await editGermanRule([GERMAN_RULE]);
    server.setRedirectRules('app', currentRules);

    pressSave();
    await screen.findByText(/elsewhere, so nothing was saved/);
    await waitForStartedRequests(server);
    expect(listWriteRequests(server)).toEqual([]);
    await saveForm();

    expect(getSavedRules(server)).toEqual([...keptRules, { ...GERMAN_RULE, longUrl: NEW_URL }]);
  });
});
