import { parseTags } from './parseTags';

const createTags = (count: number) => Array.from({ length: count }, (_, index) => `tag-${index}`);

describe('parseTags', () => {
  it('counts the remaining text as a tag', () => {
    expect(parseTags({ tags: ['promo'], text: 'Spring Sale' })).toEqual({
      ok: true,
      value: ['promo', 'spring-sale'],
    });
  });

  it.each([
    ['10 tags', { tags: createTags(10), text: 'tag-0' }],
    ['50 characters', { tags: [], text: '🙂'.repeat(50) }],
  ])('accepts %s', (_description, entry) => {
    expect(parseTags(entry).ok).toBe(true);
  });

  it.each([
    ['tooMany', { tags: createTags(10), text: 'another' }],
    ['tooLong', { tags: ['a'.repeat(51)], text: '' }],
    ['invalidCharacters', { tags: [], text: 'a<b' }],
  ])('reports %s', (error, entry) => {
    expect(parseTags(entry)).toEqual({ ok: false, error });
  });

  it('allows removing a tag from a link that stays over the limit', () => {
    expect(parseTags({ tags: createTags(11), text: '' }, createTags(12)).ok).toBe(true);
  });

  it('refuses adding a tag to a link that is over the limit', () => {
    expect(parseTags({ tags: createTags(12), text: 'new' }, createTags(12))).toEqual({
      ok: false,
      error: 'tooMany',
    });
  });

  it('allows adding a tag beside a saved one that is too long', () => {
    const savedTags = ['a'.repeat(80)];

    expect(parseTags({ tags: savedTags, text: 'new' }, savedTags).ok).toBe(true);
  });
});
