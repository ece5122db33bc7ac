import Papa from 'papaparse';

import { buildLink } from '../../../tests/support/buildLink';
import { formatLinksCsv } from './formatLinksCsv';

function formatAndParse(fields) {
  return Papa.parse<Record<string, string>>(formatLinksCsv([buildLink(fields)]), { header: true }).data[0];
}

it('writes a byte order mark, a header and one line per link', () => {
  const link = buildLink({
    title: 'Sale',
    tags: ['promo', 'shop'],
    totalVisits: 5,
    humanVisits: 4,
    botVisits: 1,
  });

  expect(formatLinksCsv([link]).split('\r\n')).toEqual([
    '\uFEFF"shortUrl","longUrl","title","tags","domain","shortCode","dateCreated","validSince","validUntil","maxVisits","totalVisits","humanVisits","botVisits"',
    '"https://s.example.com/abc12","https://example.org/page","Sale","promo|shop",,"abc12","2029-01-01T00:00:00Z",,,,5,4,1',
  ]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1+1\nsecond line'])(
  'keeps the title %j as text',
  title => {
    expect(formatAndParse({ title }).title).toBe(`'${title}`);
  },
);

it('keeps a short code and a tag that look like formulas as text', () => {
  expect(formatAndParse({ shortCode: '-A1', tags: ['@home'] })).toMatchObject({
    shortCode: "'-A1",
    tags: "'@home",
  });
});

it.each(['a, "b"; c', 'first\nsecond', '日本語 🎉', '1+1=2'])('preserves the title %j', title => {
  expect(formatAndParse({ title }).title).toBe(title);
});
