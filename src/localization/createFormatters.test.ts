import { createFormatters } from './createFormatters';

const LOCAL_DATE = new Date(2026, 11, 27, 23, 59);

/** ICU versions differ in the kind of space that they put before "PM" and "%". */
function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

describe('createFormatters', () => {
  it.each([
    ['en-US', '12,345,678'],
    ['de-DE', '12.345.678'],
  ])('groups the digits of a count for %s', (languageTag, expected) => {
    expect(createFormatters(languageTag, false).formatCount(12_345_678)).toBe(expected);
  });

  it('rounds a ratio to a whole percentage', () => {
    expect(createFormatters('en-US', false).formatPercent(0.256)).toBe('26%');
  });

  it.each([
    ['formatDate', 'Dec 27, 2026'],
    ['formatDateTime', 'Dec 27, 2026, 11:59 PM'],
    ['formatShortDate', 'Dec 27'],
    ['formatWeekdayDate', 'Sun, Dec 27'],
    ['formatTime', '11:59 PM'],
  ] as const)('%s returns "%s" for en-US', (formatterName, expected) => {
    const formatters = createFormatters('en-US', false);

    expect(normalizeSpaces(formatters[formatterName](LOCAL_DATE))).toBe(expected);
  });

  it('orders day and month by region', () => {
    expect(createFormatters('en-GB', true).formatDate(LOCAL_DATE)).toBe('27 Dec 2026');
  });

  it('shows an ISO string in local time', () => {
    expect(createFormatters('en-US', true).formatTime(LOCAL_DATE.toISOString())).toBe('23:59');
  });

  it('starts the day at hour 0 on a 24-hour clock', () => {
    expect(createFormatters('en-US', true).formatTime(new Date(2026, 11, 27, 0, 5))).toBe('00:05');
  });
});
