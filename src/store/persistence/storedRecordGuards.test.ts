import { buildLink } from '../../../tests/support/buildLink';
import { isDailyVisitsArray, isLinkRecord } from './storedRecordGuards';

describe('isLinkRecord', () => {
  it.each([
    {},
    { '/abc12': buildLink() },
    { '/abc12': buildLink({ title: 'Sale', maxVisits: 3, tags: ['a'] }) },
  ])('accepts a valid saved copy (case %#)', entities => {
    expect(isLinkRecord(entities)).toBe(true);
  });

  it.each([[undefined], [null], ['text'], [[]], [{ '/abc12': null }]])('rejects %j', entities => {
    expect(isLinkRecord(entities)).toBe(false);
  });

  it.each(Object.keys(buildLink()))('rejects a link without %s', fieldName => {
    expect(isLinkRecord({ '/abc12': { ...buildLink(), [fieldName]: undefined } })).toBe(false);
  });

  it('rejects a tag that is not a string', () => {
    expect(isLinkRecord({ '/abc12': { ...buildLink(), tags: ['a', 7] } })).toBe(false);
  });
});

describe('isDailyVisitsArray', () => {
  const dailyVisits = { day: '2030-01-31', human: 3, bot: 0 };

  it('accepts valid days', () => {
    expect(isDailyVisitsArray([dailyVisits])).toBe(true);
  });

  it.each([
    { day: '2030-13-01' },
    { day: '2030-02-31' },
    { day: '2030' },
    { human: -1 },
    { human: 1.5 },
    { bot: '0' },
  ])('rejects a day with %j', fields => {
    expect(isDailyVisitsArray([{ ...dailyVisits, ...fields }])).toBe(false);
  });
});
