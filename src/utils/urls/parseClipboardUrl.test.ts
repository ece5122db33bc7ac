import { MAX_INCOMING_TEXT_LENGTH } from '../../constants/limits';
import { parseClipboardUrl } from './parseClipboardUrl';

it.each([
  [' https://example.com/a?id=1\n', 'https://example.com/a?id=1'],
  ['<https://example.com/a>', 'https://example.com/a'],
  ['www.example.com', 'https://www.example.com'],
  ['example.com/a', 'https://example.com/a'],
])('reads %j as a URL', (text, expectedUrl) => {
  expect(parseClipboardUrl(text)).toBe(expectedUrl);
});

it.each([
  '',
  'Read https://example.com/a',
  'https://example.com/a is great',
  'https://example.com/a\nhttps://example.com/b',
  'notes.txt',
  'name@example.com',
  'javascript:alert(1)',
])('refuses %j', text => {
  expect(parseClipboardUrl(text)).toBeNull();
});

it('refuses text over the length limit, even a padded URL', () => {
  expect(parseClipboardUrl('https://example.com/a'.padEnd(MAX_INCOMING_TEXT_LENGTH + 1))).toBeNull();
});
