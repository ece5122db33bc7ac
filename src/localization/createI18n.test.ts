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
});
