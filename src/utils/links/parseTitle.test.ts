import { parseTitle } from './parseTitle';

describe('parseTitle', () => {
  it.each([
    [' Spring sale\n', 'Spring sale'],
    ['Spring\r\nsale', 'Spring sale'],
    ['👩\u200D💻 Jobs', '👩\u200D💻 Jobs'],
    [' \u200B', null],
  ])('reads %j as %j', (input, value) => {
    expect(parseTitle(input)).toEqual({ ok: true, value });
  });

  describe.each([
    ['a', 512],
    ['あ', 170],
    ['🙂', 128],
  ])('with the character %s', (character, maxCount) => {
    it(`accepts ${maxCount} of them`, () => {
      expect(parseTitle(character.repeat(maxCount)).ok).toBe(true);
    });

    it('refuses one more, which exceeds 512 bytes', () => {
      expect(parseTitle(character.repeat(maxCount + 1))).toEqual({ ok: false, error: 'tooLong' });
    });
  });
});
