import fc from 'fast-check';

import { parseApiKey } from './parseApiKey';

describe('parseApiKey', () => {
  it.each(['ab-12', 'ab-12\n', ' ab-12\u00A0', '\uFEFFab\u200B-\u200D12', '"ab-12"', 'ａｂ－１２'])(
    'reads %j as ab-12',
    input => {
      expect(parseApiKey(input)).toEqual({ ok: true, value: 'ab-12' });
    },
  );

  it('accepts 200 characters', () => {
    expect(parseApiKey('k'.repeat(200)).ok).toBe(true);
  });

  it('refuses 201 characters', () => {
    expect(parseApiKey('k'.repeat(201))).toEqual({ ok: false, error: 'tooLong' });
  });

  it.each([
    ['', 'required'],
    [' \u200B\n', 'required'],
    ['ab\r\nHost: other', 'invalidCharacters'],
    ['ab–12', 'invalidCharacters'],
    ['••••', 'invalidCharacters'],
  ])('refuses %j as %s', (input, error) => {
    expect(parseApiKey(input)).toEqual({ ok: false, error });
  });

  it('accepts only values that an HTTP header carries unchanged', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary-ascii' }), input => {
        const result = parseApiKey(input);
        return !result.ok || new Headers({ key: result.value }).get('key') === result.value;
      }),
      { seed: 1 },
    );
  });
});
