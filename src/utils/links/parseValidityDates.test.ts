import { parseValidSince, parseValidUntil } from './parseValidityDates';

const now = new Date('2030-01-01T10:00:00Z');

describe('parseValidUntil', () => {
  it.each([null, '2030-01-01T10:00:01Z', '2030-01-01T08:00:00-03:00'])('accepts %s', validUntil => {
    expect(parseValidUntil({ validSince: null, validUntil }, now)).toEqual({ ok: true, value: validUntil });
  });

  it.each(['2030-01-01T10:00:00Z', '2030-01-01T12:00:00+03:00'])(
    'refuses %s as not in the future',
    validUntil => {
      expect(parseValidUntil({ validSince: null, validUntil }, now)).toEqual({
        ok: false,
        error: 'notInFuture',
      });
    },
  );

  it('refuses an end that equals the start', () => {
    const period = { validSince: '2030-02-01T00:00:00Z', validUntil: '2030-02-01T00:00:00Z' };

    expect(parseValidUntil(period, now)).toEqual({ ok: false, error: 'notAfterStart' });
  });
});

describe('parseValidSince', () => {
  it.each([null, '2020-01-01T00:00:00Z'])('accepts %s', validSince => {
    expect(parseValidSince({ validSince, validUntil: '2030-02-01T00:00:00Z' })).toEqual({
      ok: true,
      value: validSince,
    });
  });

  it('refuses a start after the end', () => {
    const period = { validSince: '2030-03-01T00:00:00Z', validUntil: '2030-02-01T00:00:00Z' };

    expect(parseValidSince(period)).toEqual({ ok: false, error: 'notBeforeEnd' });
  });
});
