import { resolveLanguageTag } from './resolveLanguage';

describe('resolveLanguageTag', () => {
  it("uses the first of the phone's languages that is translated", () => {
    expect(resolveLanguageTag('system', ['fr-FR', 'es-MX', 'de-DE'])).toBe('es-MX');
  });

  it.each([[['ja-JP']], [['zh-Hans-CN', 'fr']], [[]]])('falls back to English for %j', languageTags => {
    expect(resolveLanguageTag('system', languageTags)).toBe('en');
  });

  it('prefers the chosen language to those of the phone', () => {
    expect(resolveLanguageTag('en', ['de-DE'])).toBe('en');
  });

  it("uses the phone's region for the chosen language", () => {
    expect(resolveLanguageTag('en', ['de-DE', 'en-GB'])).toBe('en-GB');
  });
});
