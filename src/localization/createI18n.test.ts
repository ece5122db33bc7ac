import { createI18n } from './createI18n';

describe('createI18n', () => {
  it('translates as soon as it returns', () => {
    expect(createI18n('en').t('common.retry')).toBe('Retry');
  });

  it.each(['<b>R&D</b>', 'https://example.com/a', '$t(common.retry)', '{{label}}', '{{server}}', '$& $1 $$'])(
    'interpolates %s as plain text',
    label => {
      const defaultValue = '{{label}} on {{server}}';

      const text = createI18n('en').t('example', defaultValue, { label, server: 'Homelab' });

      expect(text).toBe(`${label} on Homelab`);
    },
  );

  it.each([
    ['en-US', 1, '1 visit'],
    ['en-IN', 1_000_000, '10,00,000 visits'],
    ['de-DE', 0, '0 Besuche'],
    ['de-DE', 18_406, '18.406 Besuche'],
    ['es-ES', 1_000_000, '1.000.000 de visitas'],
    ['es-MX', 18_406, '18,406 visitas'],
  ])('for %s, words a count of %i as "%s"', (languageTag, count, expected) => {
    expect(createI18n(languageTag).t('common.visitCount', { count })).toBe(expected);
  });

  describe('without Intl.PluralRules, as on Hermes', () => {
    beforeEach(() => {
      jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
        throw new TypeError('Intl.PluralRules is not a constructor');
      });
    });

    afterEach(() => jest.restoreAllMocks());

    it.each([
      ['de-DE', 1, '1 Besuch'],
      ['de-DE', 2, '2 Besuche'],
      ['es-ES', 1, '1 visita'],
      ['es-ES', 1_000_000, '1.000.000 visitas'],
    ])('for %s, words a count of %i as "%s"', (languageTag, count, expected) => {
      expect(createI18n(languageTag).t('common.visitCount', { count })).toBe(expected);
    });
  });
});
