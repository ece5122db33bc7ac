import Papa from 'papaparse';

import type { ShortLink } from '../../types/links';

const COLUMNS = [
  'shortUrl',
  'longUrl',
  'title',
  'tags',
  'domain',
  'shortCode',
  'dateCreated',
  'validSince',
  'validUntil',
  'maxVisits',
  'totalVisits',
  'humanVisits',
  'botVisits',
] as const satisfies (keyof ShortLink)[];

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a cell that has more than one line. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

export function formatLinksCsv(links: ShortLink[]): string {
  const rows = links.map(link =>
    COLUMNS.map(column => (column === 'tags' ? link.tags.join('|') : link[column])),
  );
  const csv = Papa.unparse([COLUMNS, ...rows], {
    escapeFormulae: FORMULA_PREFIX,
    // Spreadsheets in some regions also split unquoted text at semicolons.
    quotes: value => typeof value === 'string',
  });
  return BYTE_ORDER_MARK + csv;
}
