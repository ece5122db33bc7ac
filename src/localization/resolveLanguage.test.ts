import { resolveFormatLanguageTag, resolveLanguage } from './resolveLanguage';

describe('resolveLanguage', () => {
  it('prefers the chosen language to those of the phone', () => {
    expect(resolveLanguage('en', ['de-DE'])).toBe('en');
  });

  it.each([[['ja-JP']], [['zh-Hans-CN', 'fr']], [[]]])('falls back to English for %j', languageTags => {
    expect(resolveLanguage('system', languageTags)).toBe('en');
  });
});

describe('resolveFormatLanguageTag', () => {
  it("uses the phone's region for the app language", () => {
    expect(resolveFormatLanguageTag('en', ['fr-FR', 'en-GB'])).toBe('en-GB');
  });

  it('ignores the region of another language', () => {
    expect(resolveFormatLanguageTag('en', ['fr-FR'])).toBe('en');
  });
});
