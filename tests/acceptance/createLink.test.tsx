import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { settingsChanged } from '../../src/store/settingsSlice';
import { goBack } from '../support/linkDetail';
import {
  fillFields,
  getWriteBodies,
  LONG_URL,
  openCreateForm,
  pickDate,
  pressSave,
  saveForm,
  waitUntilFormCloses,
} from '../support/linkForm';
import { setUpFakeServer } from '../support/setUpFakeServer';
import { setUpTimeZone } from '../support/timeZone';

const server = setUpFakeServer();
const setTimeZone = setUpTimeZone();

describe('acceptance: create with a custom slug', () => {
  async function createSpringSale() {
    const app = await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL, 'Custom slug': 'spring-sale', Tags: 'promo' });
    await saveForm();
    return app;
  }

  it('opens Detail with the short URL', async () => {
    await createSpringSale();

    expect(await screen.findByText('Save image')).toBeOnTheScreen();
    expect(screen.getByLabelText('s.example.com/spring-sale')).toBeOnTheScreen();
  });

  it('copies the short URL and says so', async () => {
    const { services } = await createSpringSale();

    expect(await screen.findByText('Link created and copied')).toBeOnTheScreen();
    expect(services.clipboard.text).toBe('https://s.example.com/spring-sale');
  });

  it('goes back from Detail to the list, which shows the link with its tag', async () => {
    await createSpringSale();

    await screen.findByText('Save image');

    await goBack();

    expect(await screen.findByPlaceholderText('Search links')).toBeOnTheScreen();
    expect(await screen.findByText('example.com/sale')).toBeOnTheScreen();
    expect(screen.getByText('promo')).toBeOnTheScreen();
  });
});

describe('the create request', () => {
  it('contains only the long URL when the other fields are blank', async () => {
    await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL, 'Custom slug': ' ', Title: ' ', Tags: ' ', 'Max visits': ' ' });

    await saveForm();

    expect(getWriteBodies(server)).toEqual([{ longUrl: LONG_URL }]);
  });

  it.each([
    ['Long URL', ' https://example.com/a ', { longUrl: 'https://example.com/a' }],
    ['Long URL', 'example.com/a', { longUrl: 'https://example.com/a' }],
    ['Custom slug', '/sale ', { customSlug: 'sale' }],
    ['Title', ' Spring sale ', { title: 'Spring sale' }],
    ['Tags', 'Promo, Spring Sale,promo', { tags: ['promo', 'spring-sale'] }],
    ['Tags', 'a b,a-b,c', { tags: ['a-b', 'c'] }],
    ['Max visits', ' 1000 ', { maxVisits: 1000 }],
  ])('carries the cleaned %s for %j', async (label, text, expectedFields) => {
    await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL, [label]: text });

    await saveForm();

    expect(getWriteBodies(server)).toEqual([{ longUrl: LONG_URL, ...expectedFields }]);
  });

  it('carries an expiry picked at UTC+3 as UTC with whole seconds', async () => {
    setTimeZone('Africa/Nairobi');
    server.configure({ version: '4.6.0' });
    await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL });
    pickDate('Valid until', '2099-01-01T18:00:00.250');

    await saveForm();

    expect(getWriteBodies(server)).toEqual([{ longUrl: LONG_URL, validUntil: '2099-01-01T15:00:00Z' }]);
  });

  it('carries the fields under More options', async () => {
    await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL });
    fireEvent.press(screen.getByText('More options'));
    pickDate('Valid from', '2099-01-01T00:00:00Z');
    fireEvent(screen.getByLabelText('Forward query parameters'), 'valueChange', false);
    fireEvent(screen.getByLabelText('Allow crawling'), 'valueChange', true);

    await saveForm();

    expect(getWriteBodies(server)).toEqual([
      { longUrl: LONG_URL, validSince: '2099-01-01T00:00:00Z', forwardQuery: false, crawlable: true },
    ]);
  });

  it('is sent once for a double tap', async () => {
    await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL });

    act(() => {
      pressSave();
      pressSave();
    });
    await waitUntilFormCloses();

    expect(getWriteBodies(server)).toHaveLength(1);
  });
});

describe('the create form', () => {
  it('shows the completed long URL when its input loses focus', async () => {
    await openCreateForm(server);
    fillFields({ 'Long URL': ' example.com/a' });

    fireEvent(screen.getByLabelText('Long URL'), 'blur');

    expect(screen.getByLabelText('Long URL')).toHaveDisplayValue('https://example.com/a');
  });

  it('shows the completed long URL of a deep link', async () => {
    await openCreateForm(server, { initialUrl: 'app://create?url=example.com%2Fa' });

    expect(screen.getByLabelText('Long URL')).toHaveDisplayValue('https://example.com/a');
  });

  it('shows a picked expiry in the local time at UTC+3', async () => {
    setTimeZone('Africa/Nairobi');
    await openCreateForm(server);

    pickDate('Valid until', '2099-01-01T18:00');

    expect(screen.getByText(/^Jan 1, 2099, 6:00\sPM$/)).toBeOnTheScreen();
  });

  it('says that bots count toward a visit limit', async () => {
    await openCreateForm(server);

    fillFields({ 'Max visits': '2' });

    expect(screen.getByText('Bots and link previews count toward the limit.')).toBeOnTheScreen();
  });

  it('does not write to the clipboard when auto-copy is off', async () => {
    const { store, services } = await openCreateForm(server, { clipboardText: 'Earlier text' });
    act(() => void store.dispatch(settingsChanged({ autoCopy: false })));
    fillFields({ 'Long URL': LONG_URL });

    await saveForm();

    expect(await screen.findByText('Link created')).toBeOnTheScreen();
    expect(services.clipboard.text).toBe('Earlier text');
  });
});

describe('the domain of a new link', () => {
  const serverWithBasePath = setUpFakeServer({ basePath: '/shlink' });

  it('is not offered as a choice on a server with one domain', async () => {
    await openCreateForm(server);

    expect(await screen.findByText('s.example.com/')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Domain/)).not.toBeOnTheScreen();
  });

  it.each([
    ['one domain', [], 's.example.com/shlink/'],
    ['several domains', ['b.example'], 's.example.com/shlink'],
  ])(
    'is followed by the base path on a server with %s',
    async (_description, otherDomains, expectedPrefix) => {
      otherDomains.forEach(domain => serverWithBasePath.addDomain(domain));

      await openCreateForm(serverWithBasePath);

      expect(await screen.findByText(expectedPrefix)).toBeOnTheScreen();
    },
  );

  it('is the one that the user picks', async () => {
    server.addDomain('b.example');
    await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL });

    fireEvent.press(await screen.findByLabelText('Domain: s.example.com'));
    fireEvent.press(screen.getByText('b.example'));
    await saveForm();

    expect(getWriteBodies(server)).toEqual([{ longUrl: LONG_URL, domain: 'b.example' }]);
  });

  it('clears a slug conflict when it changes', async () => {
    server.addDomain('b.example');
    server.addLink({ shortCode: 'promo' });
    await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL, 'Custom slug': 'promo' });
    pressSave();
    await screen.findByText('That slug is already in use');

    fireEvent.press(await screen.findByLabelText('Domain: s.example.com'));
    fireEvent.press(screen.getByText('b.example'));

    await waitFor(() => expect(screen.queryByText('That slug is already in use')).not.toBeOnTheScreen());
  });
});
