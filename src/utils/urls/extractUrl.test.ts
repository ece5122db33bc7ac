import fc from 'fast-check';

import { extractUrl } from './extractUrl';

describe('extractUrl', () => {
  it.each([
    'https://example.com/a?id=1',
    'example.com/a?id=1',
    'Great read - https://example.com/a?id=1',
    'Title\nhttps://example.com/a?id=1\nSent from my phone',
    'Have you seen https://example.com/a?id=1?!',
    'See this (https://example.com/a?id=1).',
    '[Great read](https://example.com/a?id=1)',
    '[https://example.com/a?id=1](https://example.com/a?id=1)',
    '<a href="https://example.com/a?id=1">Read</a>',
    "It's at 'https://example.com/a?id=1'",
    '请看https://example.com/a?id=1。谢谢',
    '「https://example.com/a?id=1」を見て',
    '\u200Ehttps://example.com/a?id=1\u200B',
    'https://example.com/a?id=1 and https://example.com/b',
    'www.example.com: https://example.com/a?id=1',
    'Start with https://... as in https://example.com/a?id=1',
  ])('finds the URL in %j', text => {
    expect(extractUrl(text)).toEqual({ ok: true, value: 'https://example.com/a?id=1' });
  });

  it.each([
    'https://en.example.org/wiki/Perch_(fish)',
    'https://example.com/?tags[]=a',
    'https://ja.example.org/wiki/東京',
    'https://example.com/watch?v=a_',
    'https://archive.example/2020/https://example.com/',
  ])('keeps all of %s', url => {
    expect(extractUrl(`Read this (${url}).`)).toEqual({ ok: true, value: url });
  });

  it('adds https:// to an address that starts with www', () => {
    expect(extractUrl('Go to www.example.com.')).toEqual({ ok: true, value: 'https://www.example.com' });
  });

  it.each(['', 'No link here', 'notes.txt', 'and/or', 'a@example.com', 'ftp://example.com/a', 'https://'])(
    'finds nothing in %j',
    text => {
      expect(extractUrl(text)).toEqual({ ok: false, error: 'notFound' });
    },
  );

  it('reports a URL over 2,000 characters', () => {
    expect(extractUrl('https://example.com/'.padEnd(2001, 'a'))).toEqual({ ok: false, error: 'urlTooLong' });
  });

  it('refuses text over 100,000 characters', () => {
    expect(extractUrl('https://example.com '.padEnd(100_001))).toEqual({ ok: false, error: 'textTooLong' });
  });

  it.each(['.', ')', ' '])('searches 100,000 characters that end in repeated %j', filler => {
    expect(extractUrl('https://example.com/a'.padEnd(100_000, filler))).toEqual({
      ok: true,
      value: 'https://example.com/a',
    });
  });

  it('finds any URL between words', () => {
    const urls = fc.webUrl({ withQueryParameters: true }).map(url => `${url.replace(/[()]/g, '')}/a`);

    fc.assert(
      fc.property(fc.lorem(), urls, fc.constantFrom('', '.', '),', '。'), (words, url, punctuation) => {
        expect(extractUrl(`${words} ${url}${punctuation} ${words}`)).toEqual({ ok: true, value: url });
      }),
      { seed: 1 },
    );
  });
});
