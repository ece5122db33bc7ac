import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { listWriteRequests, openLinkDetail, pressText } from '../support/linkDetail';
import { fillFields, getWriteBodies, pressSave, saveForm } from '../support/linkForm';
import { answerDialog } from '../support/renderApp';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

const RULES_PATH = '/short-urls/app/redirect-rules';
const NEW_URL = 'https://example.com/new';

function buildRule(longUrl: string, type: string, matchValue: string | null, matchKey: string | null = null) {
  return { longUrl, conditions: [{ type, matchKey, matchValue }] };
}

const ANDROID = buildRule('market://details?id=org.example', 'device', 'android');
const GERMAN = buildRule('https://example.com/de', 'language', 'de');
const FIREFOX = buildRule('https://example.com/firefox', 'browser', 'firefox');

const getSavedRules = () => server.findLink('app').redirectRules;

async function openRules(rules = []) {
  server.addLink({ shortCode: 'app' });
  server.setRedirectRules('app', rules);
  const app = await openLinkDetail(server, 'app');
  await pressText('Redirect rules');
  await waitFor(() => expect(screen.getByText('Add rule')).toBeEnabled());
  return app;
}

async function startRule(conditionType: string) {
  await pressText('Add rule');
  fillFields({ 'Send visitors to': NEW_URL });
  await pressText('Add condition');
  await pressText(conditionType);
}

async function editGermanRule(rules) {
  const app = await openRules(rules);
  await pressText('Language is de');
  fillFields({ 'Send visitors to': NEW_URL });
  return app;
}

describe('the row on Detail', () => {
  it('shows the number of rules', async () => {
    server.addLink({ shortCode: 'app' });
    server.setRedirectRules('app', [ANDROID, GERMAN]);

    await openLinkDetail(server, 'app');

    const row = screen.getByRole('button', { name: /^Redirect rules/ });
    expect(await within(row).findByText('2')).toBeOnTheScreen();
  });

  it('is absent before Shlink 4.0', async () => {
    server.configure({ version: '3.5.0' });
    server.addLink({ shortCode: 'app' });

    await openLinkDetail(server, 'app');

    expect(screen.queryByText('Redirect rules')).not.toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('says when a link has no rules', async () => {
    await openRules();

    expect(screen.getByText('No redirect rules')).toBeOnTheScreen();
  });

  it('describes known and unknown conditions', async () => {
    await openRules([ANDROID, FIREFOX, buildRule(NEW_URL, 'weekday', 'sunday')]);

    expect(screen.getByText('Android devices')).toBeOnTheScreen();
    expect(screen.getByText('Browser is Firefox')).toBeOnTheScreen();
    expect(screen.getByText('Other condition: weekday · sunday')).toBeOnTheScreen();
  });

  it('retries a failed load', async () => {
    server.addLink({ shortCode: 'app' });
    server.failRequests({ path: RULES_PATH, mode: 'htmlPage' });
    await openLinkDetail(server, 'app');
    await pressText('Redirect rules');
    await screen.findByText(/didn’t come from a Shlink API/);
    server.clearFailures();

    await pressText('Retry');

    expect(await screen.findByText('No redirect rules')).toBeOnTheScreen();
  });

  it('is read-only while offline', async () => {
    const { services } = await openRules([ANDROID]);

    await act(async () => services.connectivity.setConnected(false));

    expect(screen.getByText('Add rule')).toBeDisabled();
    expect(screen.getByLabelText('Delete rule 1')).toBeDisabled();
  });

  it.each(['Move rule 1 down', 'Move rule 2 up'])('reorders with "%s"', async label => {
    await openRules([ANDROID, GERMAN, FIREFOX]);

    fireEvent.press(screen.getByLabelText(label));

    await screen.findByText('Order saved');
    expect(getSavedRules()).toEqual([GERMAN, ANDROID, FIREFOX]);
  });

  it('deletes a rule after confirmation', async () => {
    const app = await openRules([ANDROID, GERMAN]);

    fireEvent.press(screen.getByLabelText('Delete rule 1'));
    await answerDialog(app, true);

    await screen.findByText('Rule deleted');
    expect(getSavedRules()).toEqual([GERMAN]);
  });

  it('keeps a rule whose deletion fails', async () => {
    const app = await openRules([ANDROID]);
    server.failNextRequest({ method: 'POST', status: 500 });

    fireEvent.press(screen.getByLabelText('Delete rule 1'));
    await answerDialog(app, true);

    await screen.findByText('Server error, try again');
    expect(screen.getByText('Android devices')).toBeOnTheScreen();
  });

  it('shows rules that changed elsewhere instead of overwriting them', async () => {
    await openRules([ANDROID, GERMAN]);
    server.setRedirectRules('app', [ANDROID, GERMAN, FIREFOX]);

    fireEvent.press(screen.getByLabelText('Move rule 1 down'));

    await screen.findByText(/changed elsewhere/);
    expect(screen.getByText('Browser is Firefox')).toBeOnTheScreen();
    expect(listWriteRequests(server)).toEqual([]);
  });
});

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
    await openRules();

    await startRule(label);
    fillFields(values);
    await saveForm();

    expect(getSavedRules()).toEqual([buildRule(NEW_URL, type, matchValue, matchKey)]);
  });

  it.each([
    ['Device', 'Macs', 'device', 'macos'],
    ['Browser', 'Safari', 'browser', 'safari'],
  ])('saves the condition "%s"', async (label, option, type, matchValue) => {
    await openRules();

    await startRule(label);
    await pressText('Choose');
    await pressText(option);
    await saveForm();

    expect(getSavedRules()).toEqual([buildRule(NEW_URL, type, matchValue)]);
  });

  it.each([
    ['Before a date', 'before-date'],
    ['After a date', 'after-date'],
  ])('saves the condition "%s"', async (label, type) => {
    await openRules();

    await startRule(label);
    await pressText('Choose');
    fillFields({ 'Date and time': '2030-01-01T18:00:00+03:00' });
    await pressText('Done');
    await saveForm();

    expect(getSavedRules()).toEqual([buildRule(NEW_URL, type, '2030-01-01T15:00:00Z')]);
  });

  it('lists the saved rule', async () => {
    await openRules([ANDROID]);

    await startRule('Country');
    fillFields({ 'Country code': 'FR' });
    await saveForm();

    expect(await screen.findByText('Country is France')).toBeOnTheScreen();
  });

  it('offers only the conditions and devices of the server’s version', async () => {
    server.configure({ version: '4.2.0' });
    await openRules();
    await pressText('Add rule');

    await pressText('Add condition');
    expect(screen.getByText('IP address')).toBeOnTheScreen();
    expect(screen.queryByText('Country')).not.toBeOnTheScreen();
    await pressText('Device');
    await pressText('Choose');

    expect(screen.getByText('Computers')).toBeOnTheScreen();
    expect(screen.queryByText('Macs')).not.toBeOnTheScreen();
  });

  it('requires a condition and a destination', async () => {
    await openRules();
    await pressText('Add rule');

    pressSave();

    expect(screen.getByText('Add at least one condition')).toBeOnTheScreen();
    expect(screen.getByText('Enter the address to send visitors to')).toBeOnTheScreen();
  });

  it('shows an invalid value on its field', async () => {
    await openRules();
    await startRule('Country');
    fillFields({ 'Country code': 'UK' });

    pressSave();

    expect(screen.getByText(/^Enter a two-letter country code/)).toBeOnTheScreen();
  });

  it('adds the rule once if the first response is lost', async () => {
    await openRules();
    await startRule('Language');
    fillFields({ 'Language code': 'de' });
    server.failNextRequest({ method: 'POST', status: 500, afterCommit: true });
    pressSave();
    await screen.findByText('Server error, try again');

    await saveForm();

    expect(getSavedRules()).toEqual([{ ...GERMAN, longUrl: NEW_URL }]);
  });
});

describe('editing a rule', () => {
  it('sends unknown conditions and other rules back unchanged', async () => {
    const rule = {
      ...GERMAN,
      conditions: [...GERMAN.conditions, { type: 'weekday', matchKey: 'utc', matchValue: ' 7 ' }],
    };
    await editGermanRule([ANDROID, rule]);

    pressSave();

    await waitFor(() =>
      expect(getWriteBodies(server)).toEqual([{ redirectRules: [ANDROID, { ...rule, longUrl: NEW_URL }] }]),
    );
  });

  it('keeps a saved destination that the form would not accept', async () => {
    await openRules([ANDROID]);
    await pressText('Android devices');

    await pressText('Android devices');
    await pressText('Chromebooks');
    await saveForm();

    expect(getSavedRules()).toEqual([buildRule(ANDROID.longUrl, 'device', 'chromeos')]);
  });

  it('keeps the input when the save fails', async () => {
    await editGermanRule([GERMAN]);
    server.failNextRequest({ method: 'POST', status: 500 });

    pressSave();

    await screen.findByText('Server error, try again');
    expect(screen.getByLabelText('Send visitors to')).toHaveDisplayValue(NEW_URL);
  });

  it('asks before discarding changes', async () => {
    const app = await editGermanRule([GERMAN]);

    await pressText('Cancel');

    expect(await answerDialog(app, false)).toMatchObject({ title: 'Discard changes?' });
  });

  it.each([
    ['another rule was added', [FIREFOX, GERMAN], [FIREFOX]],
    [
      'the rule itself was changed',
      [{ ...GERMAN, longUrl: 'https://example.de' }],
      [{ ...GERMAN, longUrl: 'https://example.de' }],
    ],
  ])('warns, then keeps both changes, if %s elsewhere', async (_change, currentRules, keptRules) => {
    await editGermanRule([GERMAN]);
    server.setRedirectRules('app', currentRules);

    pressSave();
    await screen.findByText(/elsewhere, so nothing was saved/);
    expect(listWriteRequests(server)).toEqual([]);
    await saveForm();

    expect(getSavedRules()).toEqual([...keptRules, { ...GERMAN, longUrl: NEW_URL }]);
  });
});
