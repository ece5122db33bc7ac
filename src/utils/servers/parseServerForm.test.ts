import { getServerChange } from './getServerChange';
import { getServerFormValues, parseServerForm } from './parseServerForm';

const CREDENTIALS = { apiKey: 'stored-key', customHeaders: { Authorization: 'Basic stored' } };
const SAVED_SERVER = {
  profile: { name: 'Homelab', baseUrl: 'https://s.example.com' },
  credentials: CREDENTIALS,
};

function parseEditedForm(changes, savedServer = SAVED_SERVER) {
  return parseServerForm({ ...getServerFormValues(savedServer), ...changes }, savedServer);
}

it.each(['S.example.com/', 'https://s.example.com:443', 'https://s.example.com/shlink'])(
  'reuses the stored credentials for %s',
  baseUrl => {
    expect(parseEditedForm({ baseUrl })).toMatchObject({ value: { credentials: CREDENTIALS } });
  },
);

it.each([
  'http://s.example.com',
  'https://s.example.com:8443',
  'https://go.s.example.com',
  'https://s.example.com.example.org',
])('withholds the stored credentials from %s', baseUrl => {
  expect(parseEditedForm({ baseUrl })).toMatchObject({
    error: { apiKey: 'requiredForNewOrigin', headers: { code: 'valueRequiredForNewOrigin' } },
  });
});

it('reports only the address while it is invalid', () => {
  expect(parseEditedForm({ baseUrl: 'not a url' })).toEqual({ ok: false, error: { baseUrl: 'invalid' } });
});

it.each(['Proxy-Authorization', 'constructor'])('has no stored value for a header renamed to %s', name => {
  expect(parseEditedForm({ headers: [{ name, value: '' }] })).toMatchObject({
    error: { headers: { code: 'valueRequired' } },
  });
});

it('lets a default name follow a changed address', () => {
  const savedServer = {
    profile: { name: 's.example.com', baseUrl: 'https://s.example.com' },
    credentials: null,
  };

  const result = parseEditedForm({ baseUrl: 'go.example.org', apiKey: 'new-key' }, savedServer);

  expect(result).toMatchObject({ value: { name: 'go.example.org' } });
});

it.each([
  [{}, 'none'],
  [{ apiKey: 'stored-key', baseUrl: 's.example.com' }, 'none'],
  [{ name: 'Basement' }, 'name'],
  [{ name: 'Basement', apiKey: 'new-key' }, 'connection'],
  [{ baseUrl: 'https://s.example.com/shlink' }, 'connection'],
  [{ headers: [] }, 'connection'],
  [{ headers: [{ name: 'Authorization', value: 'Basic new' }] }, 'connection'],
])('classifies the edit %j as the change "%s"', (changes, expectedChange) => {
  expect(getServerChange(parseEditedForm(changes).value, SAVED_SERVER)).toBe(expectedChange);
});
