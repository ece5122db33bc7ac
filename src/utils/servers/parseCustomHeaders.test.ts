import { parseCustomHeaders } from './parseCustomHeaders';

describe('parseCustomHeaders', () => {
  it('cleans pasted names and values', () => {
    const rows = [
      { name: ' CF-Access-Client-Id: ', value: 'id.access\n' },
      { name: 'Authorization', value: '\u200BBasic dXNlcg==' },
    ];

    expect(parseCustomHeaders(rows)).toEqual({
      ok: true,
      value: { 'CF-Access-Client-Id': 'id.access', Authorization: 'Basic dXNlcg==' },
    });
  });

  it('ignores blank rows', () => {
    expect(parseCustomHeaders([{ name: ' ', value: '' }])).toEqual({ ok: true, value: {} });
  });

  it.each([
    ['', 'a', 'name', 'nameRequired'],
    ['My Header', 'a', 'name', 'invalidName'],
    ['X-API-KEY', 'a', 'name', 'reservedName'],
    ['Content-Type', 'a', 'name', 'reservedName'],
    ['x-token', 'a', 'name', 'duplicateName'],
    ['X-Other', ' ', 'value', 'valueRequired'],
    ['X-Other', 'a\nb', 'value', 'invalidValue'],
    ['X-Other', 'é', 'value', 'invalidValue'],
  ])('refuses the name %j with the value %j on the %s as %s', (name, value, field, code) => {
    const rows = [
      { name: 'X-Token', value: 'a' },
      { name: '', value: '' },
      { name, value },
    ];

    expect(parseCustomHeaders(rows)).toEqual({ ok: false, error: { rowIndex: 2, field, code } });
  });
});
