import { parseTagName } from './parseTagName';

describe('parseTagName', () => {
  it.each([
    ['promo', 'promo'],
    ['  Spring Sale ', 'spring-sale'],
    ['#Promo', 'promo'],
    ['promo,\n', 'promo'],
    ['\u200Bcafe\u0301', 'café'],
    ['a'.repeat(50), 'a'.repeat(50)],
  ])('normalizes %j to %j', (text, expectedName) => {
    expect(parseTagName(text)).toEqual({ ok: true, value: expectedName });
  });

  it.each([
    ['', 'required'],
    [' # ', 'required'],
    ['a, b', 'containsSeparator'],
    ['#a #b', 'containsSeparator'],
    ['a'.repeat(51), 'tooLong'],
    ['a<b', 'invalidCharacters'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parseTagName(text)).toEqual({ ok: false, error: expectedError });
  });
});
