import { suggestTags } from './suggestTags';

describe('suggestTags', () => {
  it('ranks an exact match before prefix matches and those before other matches', () => {
    const serverTags = ['workshop', 'blog', 'shopping', 'shop'];

    expect(suggestTags(serverTags, { tags: [], text: 'shop' })).toEqual(['shop', 'shopping', 'workshop']);
  });

  it('matches the text as it would be saved', () => {
    expect(suggestTags(['spring-sale'], { tags: [], text: '#Spring S' })).toEqual(['spring-sale']);
  });

  it('omits the selected tags', () => {
    expect(suggestTags(['promo', 'shop'], { tags: ['promo'], text: '' })).toEqual(['shop']);
  });

  it('returns six of 20,000 matching tags', () => {
    const serverTags = Array.from({ length: 20_000 }, (_, index) => `tag-${index}`);

    expect(suggestTags(serverTags, { tags: [], text: 'tag' })).toEqual(serverTags.slice(0, 6));
  });
});

it('suggests a tag that was renamed elsewhere to contain a space', () => {
  expect(suggestTags(['My Tag'], { tags: [], text: 'my t' })).toEqual(['My Tag']);
});
