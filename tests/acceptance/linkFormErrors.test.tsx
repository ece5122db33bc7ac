import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setClock } from '../support/clock';
import {
  expectFieldError,
  fillFields,
  FORM_OFFLINE_NOTICE,
  getWriteBodies,
  LONG_URL,
  openCreateForm,
  pickDate,
  pressSave,
  saveForm,
} from '../support/linkForm';
import { waitForStartedRequests } from '../support/serverState';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

describe('invalid input', () => {
  it.each([
    ['Long URL', 'nothing', '', 'Enter the URL to shorten'],
    ['Long URL', 'a script', 'javascript:alert(1)', 'The URL must start with https:// or http://'],
    ['Long URL', 'words', 'not a url', /^Enter a full web address/],
    ['Long URL', '2,001 characters', LONG_URL.padEnd(2001, 'a'), 'A URL can have at most 2,000 characters'],
    ['Custom slug', 'a space', 'spring sale', /^Use only the letters/],
    ['Custom slug', 'a reserved word', 'shorten', /^Shlink reserves/],
    ['Title', '513 bytes', 'あ'.repeat(171), /^This title is too long/],
    ['Tags', '11 tags', 'a,b,c,d,e,f,g,h,i,j,k', 'A link can have at most 10 tags'],
    ['Max visits', '0', '0', /from 1 to 1,000,000$/],
    ['Max visits', '1.5', '1.5', /^Enter a whole number/],
    ['Max visits', '1e3', '1e3', /^Enter a whole number/],
    ['Max visits', '1000001', '1000001', /from 1 to 1,000,000$/],
  ])('shows an error on %s for %s and sends no request', async (label, _description, text, message) => {
    await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL, [label]: text });

    pressSave();

    await expectFieldError(label, message);
    await waitForStartedRequests(server);
    expect(getWriteBodies(server)).toEqual([]);
  });

  it('removes an error once the input is corrected', async () => {
    await openCreateForm(server);
    pressSave();
    await screen.findByText('Enter the URL to shorten');

    fillFields({ 'Long URL': LONG_URL });

    await waitFor(() => expect(screen.queryByText('Enter the URL to shorten')).not.toBeOnTheScreen());
  });

  it('refuses an expiry that has passed since it was picked', async () => {
    setClock('2030-01-01T10:00:00Z');
    await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL });
    pickDate('Valid until', '2030-01-01T10:01:00Z');
    jest.setSystemTime(new Date('2030-01-01T10:02:00Z'));

    pressSave();

    expect(await screen.findByText('Choose a date in the future')).toBeOnTheScreen();
    await waitForStartedRequests(server);
    expect(getWriteBodies(server)).toEqual([]);
  });

  describe('with a start after the expiry', () => {
    async function submitReversedDates() {
      await openCreateForm(server);
      fillFields({ 'Long URL': LONG_URL });
      pickDate('Valid until', '2099-01-01T00:00:00Z');
      fireEvent.press(screen.getByText('More options'));
      pickDate('Valid from', '2099-02-01T00:00:00Z');
      pressSave();
    }

    it('names the conflict', async () => {
      await submitReversedDates();

      expect(await screen.findByText('Choose a date after “Valid from”')).toBeOnTheScreen();
    });

    it('removes both errors when one date is cleared', async () => {
      await submitReversedDates();
      await screen.findByText('Choose a date after “Valid from”');

      fireEvent.press(screen.getByLabelText('Clear Valid from'));

      await waitFor(() => expect(screen.queryAllByText(/^Choose a date/)).toHaveLength(0));
    });
  });
});

describe('acceptance: slug conflict', () => {
  async function submitSpringSale() {
    await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL, 'Custom slug': 'spring-sale' });
    pressSave();
  }

  it('shows an error on the slug and adds no link', async () => {
    server.addLink({ shortCode: 'spring-sale' });

    await submitSpringSale();

    await expectFieldError('Custom slug', 'That slug is already in use');
    expect(server.listLinks()).toHaveLength(1);
  });

  it('is also recognized from a 409 response', async () => {
    server.failNextRequest({ method: 'POST', status: 409 });

    await submitSpringSale();

    await expectFieldError('Custom slug', 'That slug is already in use');
  });

  it('can be replaced and saved', async () => {
    server.addLink({ shortCode: 'spring-sale' });
    await submitSpringSale();
    await screen.findByText('That slug is already in use');

    fillFields({ 'Custom slug': 'summer-sale' });
    await saveForm();

    expect(server.findLink('summer-sale')).toMatchObject({ longUrl: LONG_URL });
  });
});

describe('a failed request', () => {
  function rejectFields(invalidElements: string[]) {
    server.failNextRequest({
      method: 'POST',
      status: 400,
      type: 'invalid-data',
      extras: { invalidElements },
    });
  }

  async function submitLink() {
    const app = await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL, Title: 'Spring sale', Tags: 'promo', 'Max visits': '5' });
    pressSave();
    return app;
  }

  it.each([
    ['longUrl', 'Long URL'],
    ['title', 'Title'],
    ['tags', 'Tags'],
    ['maxVisits', 'Max visits'],
  ])('shows a rejected %s on its field', async (fieldName, label) => {
    rejectFields([fieldName]);

    await submitLink();

    await expectFieldError(label, 'The server didn’t accept this value');
  });

  it('opens More options to show a rejected start date', async () => {
    rejectFields(['validSince']);

    await submitLink();

    expect(await screen.findByText('Valid from')).toBeOnTheScreen();
    expect(screen.getByText('The server didn’t accept this value')).toBeOnTheScreen();
  });

  it('shows a general message for a rejected field that has no input', async () => {
    rejectFields(['shortCodeLength']);

    await submitLink();

    expect(await screen.findByText(/accept these values/)).toBeOnTheScreen();
  });

  it('applies an option that was reset after an attempt that the server saved', async () => {
    server.failNextRequest({ method: 'POST', status: 500, afterCommit: true });
    await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL });
    fireEvent.press(screen.getByText('More options'));
    fireEvent(screen.getByLabelText('Allow crawling'), 'valueChange', true);
    pressSave();
    await screen.findByText('Server error, try again');

    fireEvent(screen.getByLabelText('Allow crawling'), 'valueChange', false);
    await saveForm();

    expect(server.listLinks()).toMatchObject([{ crawlable: false }]);
  });
});

describe('without a connection', () => {
  it('disables Save and gives the reason', async () => {
    await openCreateForm(server, { isConnected: false });

    expect(await screen.findByText(FORM_OFFLINE_NOTICE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('saves the input once the connection returns', async () => {
    const { services } = await openCreateForm(server, { isConnected: false });
    fillFields({ 'Long URL': LONG_URL });

    act(() => services.connectivity.setConnected(true));
    await saveForm();

    expect(server.listLinks()).toMatchObject([{ longUrl: LONG_URL }]);
  });
});
