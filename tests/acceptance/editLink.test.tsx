import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectLink } from '../../src/store/linkSelectors';
import {
  fillFields,
  getWriteBodies,
  openEditForm,
  pickDate,
  pressSave,
  saveForm,
  waitUntilFormCloses,
} from '../support/linkForm';
import { answerDialog } from '../support/renderApp';
import { waitForStartedRequests } from '../support/serverState';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer({
  multiSegmentSlugs: true,
  utcOffsetMinutes: 60,
  resolveTitle: () => 'Page title',
});

const LIMITS = {
  validSince: new Date('2020-01-01T00:00:00Z'),
  validUntil: new Date('2099-01-01T00:00:00Z'),
  maxVisits: 5,
};

const TWELVE_TAGS = ['My Tag', ...Array.from({ length: 11 }, (_, index) => `tag-${index}`)];

describe('the edit form', () => {
  it('shows the saved values', async () => {
    const link = server.addLink({
      longUrl: 'https://example.com/a',
      title: 'Mine',
      tags: ['promo'],
      ...LIMITS,
    });

    await openEditForm(server, link);

    expect(screen.getByLabelText('Long URL')).toHaveDisplayValue('https://example.com/a');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mine');
    expect(screen.getByLabelText('Remove promo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Max visits')).toHaveDisplayValue('5');
    expect(screen.getByLabelText(/^Valid from: .*20(19|20)/)).toBeOnTheScreen();
  });

  it('shows the slug as read-only', async () => {
    await openEditForm(server, server.addLink({ shortCode: 'spring-sale' }));

    expect(screen.getByLabelText('Slug')).toHaveDisplayValue('spring-sale');
    expect(screen.getByLabelText('Slug')).toHaveProp('editable', false);
  });

  it('returns to Detail, which shows the change', async () => {
    await openEditForm(server, server.addLink({ title: 'Mine' }));
    fillFields({ Title: 'New' });

    await saveForm();

    expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  it('validates a changed field', async () => {
    await openEditForm(server, server.addLink({}));
    pickDate('Valid until', '2020-01-01T00:00:00Z');

    pressSave();

    expect(await screen.findByText('Choose a date in the future')).toBeOnTheScreen();
    await waitForStartedRequests(server);
    expect(getWriteBodies(server)).toEqual([]);
  });

  it('keeps the input when the link was deleted elsewhere', async () => {
    const link = server.addLink({});
    await openEditForm(server, link);
    fillFields({ Title: 'New' });
    server.removeLink(link);

    pressSave();

    expect(await screen.findByText(/^This link no longer exists/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('New');
  });

  it('asks before discarding a change', async () => {
    const app = await openEditForm(server, server.addLink({ title: 'Mine' }));
    fillFields({ Title: 'New' });

    fireEvent.press(screen.getByText('Cancel'));
    await answerDialog(app, true);

    await waitUntilFormCloses();
    expect(screen.getByText('Mine')).toBeOnTheScreen();
  });
});

describe('the edit request', () => {
  it('is not sent when nothing changed', async () => {
    await openEditForm(server, server.addLink({ title: 'Mine', ...LIMITS }));

    await saveForm();

    await waitForStartedRequests(server);
    expect(getWriteBodies(server)).toEqual([]);
  });

  it('is not sent when the input equals the saved values after cleaning', async () => {
    await openEditForm(server, server.addLink({ title: 'Mine', tags: ['promo'], ...LIMITS }));
    fillFields({ Title: 'Mine ', Tags: 'Promo', 'Max visits': '05' });
    pickDate('Valid until', '2099-01-01T00:00:00Z');

    await saveForm();

    await waitForStartedRequests(server);
    expect(getWriteBodies(server)).toEqual([]);
  });

  it.each([
    ['a mailto: URL', { longUrl: 'mailto:a@example.com' }],
    ['an app URL', { longUrl: 'market://details?id=org.example' }],
    ['a past expiry', { validUntil: new Date('2020-01-01T00:00:00Z') }],
    ['12 tags, one with a space', { tags: TWELVE_TAGS }],
    ['a limit over 1,000,000', { maxVisits: 5_000_000 }],
    [
      'all of these',
      {
        longUrl: 'mailto:a@example.com',
        validUntil: '2020-01-01T00:00:00Z',
        tags: TWELVE_TAGS,
        maxVisits: 5_000_000,
      },
    ],
    ['a slash in its slug', { shortCode: 'docs/v2' }],
  ])('contains only a new title for a link with %s', async (_description, fields) => {
    await openEditForm(server, server.addLink(fields));
    fillFields({ Title: 'New' });

    await saveForm();

    expect(getWriteBodies(server)).toEqual([{ title: 'New' }]);
  });

  it.each(['Mine', null])('keeps the limits and the title %j when the long URL changes', async title => {
    const link = server.addLink({ title, ...LIMITS });
    await openEditForm(server, link);
    fillFields({ 'Long URL': 'https://example.com/new' });

    await saveForm();

    expect(server.findLink(link)).toMatchObject({ longUrl: 'https://example.com/new', title, ...LIMITS });
  });

  it('has null for a cleared title, expiry and limit', async () => {
    await openEditForm(server, server.addLink({ title: 'Mine', ...LIMITS }));
    fillFields({ Title: '' });
    fireEvent.press(screen.getByLabelText('Clear Valid until'));
    fireEvent.press(screen.getByLabelText('Clear Max visits'));

    await saveForm();

    expect(getWriteBodies(server)).toEqual([{ title: null, validUntil: null, maxVisits: null }]);
  });

  it('has an empty list when the last tag is removed', async () => {
    await openEditForm(server, server.addLink({ tags: ['promo'] }));
    fireEvent.press(screen.getByLabelText('Remove promo'));

    await saveForm();

    expect(getWriteBodies(server)).toEqual([{ tags: [] }]);
  });

  it('changes only the link on the opened domain', async () => {
    const defaultLink = server.addLink({ shortCode: 'promo', title: 'First' });
    const otherLink = server.addLink({ shortCode: 'promo', domain: 'b.example', title: 'Second' });
    await openEditForm(server, otherLink);
    fillFields({ Title: 'New' });

    await saveForm();

    expect(server.findLink(defaultLink)?.title).toBe('First');
    expect(server.findLink(otherLink)?.title).toBe('New');
  });

  it('does not revert a field that was changed elsewhere while the form was open', async () => {
    const link = server.addLink({ title: 'Mine', maxVisits: 5 });
    const { services, store } = await openEditForm(server, link);
    server.updateLink(link, { title: 'Renamed', maxVisits: 50 });
    act(() => services.lifecycle.emitForeground());
    await waitFor(() => expect(selectLink(store.getState(), link)?.title).toBe('Renamed'));
    fillFields({ 'Long URL': 'https://example.com/new' });

    await saveForm();

    expect(server.findLink(link)).toMatchObject({ title: 'Renamed', maxVisits: 50 });
  });
});
