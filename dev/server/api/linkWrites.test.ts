import { setUpFakeServer } from '../../../tests/support/setUpFakeServer';
import { DEFAULT_VERSION } from '../constants';

// The client never sends these requests, so only this file proves that the defects it avoids are reproduced.

const PRE_5_1_VERSION = '4.6.0';
const NOW = new Date('2030-01-01T10:00:00Z');

const server = setUpFakeServer({ getNow: () => NOW, resolveTitle: () => 'Page title' });

function sendJson(method: string, path: string, body: object) {
  const headers = { 'X-Api-Key': server.apiKey };
  return fetch(`${server.baseUrl}/rest/v3${path}`, { method, headers, body: JSON.stringify(body) });
}

it.each([
  [DEFAULT_VERSION, { title: 'Page title', maxVisits: null }],
  [PRE_5_1_VERSION, { title: 'Mine', maxVisits: 5 }],
])('on %s a PATCH of longUrl alone results in %j', async (version, expectedFields) => {
  server.configure({ version });
  server.addLink({ shortCode: 'sale', title: 'Mine', maxVisits: 5 });

  await sendJson('PATCH', '/short-urls/sale', { longUrl: 'https://example.com/new' });

  expect(server.findLink('sale')).toMatchObject(expectedFields);
});

it('stores blank fields as values on 5.1', async () => {
  await sendJson('POST', '/short-urls', {
    longUrl: 'https://example.com',
    customSlug: '',
    validUntil: '',
    title: '',
  });

  expect(server.listLinks()).toMatchObject([{ shortCode: '', validUntil: NOW, title: '' }]);
});

it('rejects a date with milliseconds before 5.1', async () => {
  server.configure({ version: PRE_5_1_VERSION });

  const body = { longUrl: 'https://example.com', validUntil: '2031-01-01T10:00:00.000Z' };
  const response = await sendJson('POST', '/short-urls', body);

  expect(await response.json()).toMatchObject({ status: 400, invalidElements: ['validUntil'] });
});

it('answers with tags as an object after removing a duplicate', async () => {
  const response = await sendJson('POST', '/short-urls', {
    longUrl: 'https://example.com',
    tags: ['a b', 'a-b', 'c'],
  });

  expect(await response.json()).toHaveProperty('tags', { 0: 'a-b', 2: 'c' });
});

it('answers 500 for a title that is cut inside a character', async () => {
  const response = await sendJson('POST', '/short-urls', {
    longUrl: 'https://example.com',
    title: 'あ'.repeat(171),
  });

  expect(response.status).toBe(500);
});
