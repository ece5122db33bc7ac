import { parseSlug } from './parseSlug';

describe('parseSlug', () => {
  it.each([
    ['Spring_sale-2', 'Spring_sale-2'],
    [' /sale/ ', 'sale'],
    ['sa\u200Ble\n', 'sale'],
    ['ｓａｌｅ１', 'sale1'],
    ['shortened', 'shortened'],
    ['a'.repeat(64), 'a'.repeat(64)],
    [' ', null],
  ])('reads %j as %j', (input, value) => {
    expect(parseSlug(input)).toEqual({ ok: true, value });
  });

  it.each([
    ['spring sale', 'invalidCharacters'],
    ['docs/v2', 'invalidCharacters'],
    ['café', 'invalidCharacters'],
    ['a'.repeat(65), 'tooLong'],
    ['shorten', 'reserved'],
    ['/Shorten', 'reserved'],
  ])('refuses %j as %s', (input, error) => {
    expect(parseSlug(input)).toEqual({ ok: false, error });
  });
});
