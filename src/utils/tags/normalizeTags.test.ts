import fc from 'fast-check';

import { mergeTags, normalizeTags } from './normalizeTags';

describe('normalizeTags', () => {
  it.each([
    ['Promo, Spring Sale,promo', ['promo', 'spring-sale']],
    ['a b,a-b,c', ['a-b', 'c']],
    ['#promo #Sale', ['promo', 'sale']],
    ['c#, f#', ['c#', 'f#']],
    ['東京、大阪，京都', ['東京', '大阪', '京都']],
    ['a\nb\tc; d', ['a', 'b', 'c', 'd']],
    ['spring\u00A0 sale\u200B', ['spring-sale']],
    ['cafe\u0301, café', ['café']],
    [' , #,', []],
  ])('reads %j as %j', (text, expectedTags) => {
    expect(normalizeTags(text)).toEqual(expectedTags);
  });

  it('does not change its own output', () => {
    const characters = fc.constantFrom(...'aBİß-#＃,、 \n\u00A0\u200B\u0301');

    fc.assert(
      fc.property(fc.string({ unit: characters }), text => {
        const tags = normalizeTags(text);
        expect(normalizeTags(tags.join(','))).toEqual(tags);
      }),
      { seed: 1 },
    );
  });

  it('returns tags that stay distinct after the normalization of the server', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'aA- ,') }), text => {
        const tags = normalizeTags(text);
        const storedTags = new Set(tags.map(tag => tag.trim().toLowerCase().replaceAll(' ', '-')));
        expect([...storedTags]).toEqual(tags);
      }),
      { seed: 1 },
    );
  });
});

describe('mergeTags', () => {
  it('keeps an existing tag in its stored spelling and does not add it again', () => {
    expect(mergeTags(['My Tag'], 'my-tag, new')).toEqual(['My Tag', 'new']);
  });
});
