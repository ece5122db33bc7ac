import fc from 'fast-check';

import { parseMaxVisits } from './parseMaxVisits';

describe('parseMaxVisits', () => {
  it.each([' 1000 ', '1,000', '1.000', '1 000', '1’000', '１，０００', '١٠٠٠', '۱۰۰۰', '01000'])(
    'reads %j as 1000',
    input => {
      expect(parseMaxVisits(input)).toEqual({ ok: true, value: 1000 });
    },
  );

  it('reads a blank input as no limit', () => {
    expect(parseMaxVisits(' ')).toEqual({ ok: true, value: null });
  });

  it.each(['1.5', '1,50', '0.500', '1,000.000', '1e3', '0x10', '1k'])(
    'refuses %j as not an integer',
    input => {
      expect(parseMaxVisits(input)).toEqual({ ok: false, error: 'notAnInteger' });
    },
  );

  it.each(['0', '-1', '1000001'])('refuses %j as out of range', input => {
    expect(parseMaxVisits(input)).toEqual({ ok: false, error: 'outOfRange' });
  });

  it('reads every valid limit as common locales format it', () => {
    const locales = fc.constantFrom('en', 'de', 'de-CH', 'es', 'fr');

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1_000_000 }), locales, (value, locale) => {
        expect(parseMaxVisits(value.toLocaleString(locale))).toEqual({ ok: true, value });
      }),
      { seed: 1 },
    );
  });
});
