import {
  linkPageResponseSchema,
  linkSchema,
  redirectRulesResponseSchema,
  visitPageResponseSchema,
} from './responseSchemas';

const LINK_RECORD = {
  shortCode: 'spring-sale',
  shortUrl: 'https://s.example.com/spring-sale',
  longUrl: 'https://example.com/sale',
  title: null,
  tags: ['promo'],
  dateCreated: '2025-03-01T10:00:00+00:00',
  meta: { validSince: null, validUntil: '2030-01-01T11:00:00+01:00', maxVisits: 100 },
  visitsSummary: { total: 5, nonBots: 4, bots: 1 },
};

function createPage(data: unknown[]) {
  return { data, pagination: { currentPage: 1, pagesCount: 1, totalItems: data.length } };
}

describe('a link record', () => {
  it('is flattened, without unknown fields', () => {
    expect(linkSchema.parse({ ...LINK_RECORD, addedInNewerVersion: true })).toStrictEqual({
      shortCode: 'spring-sale',
      domain: null,
      shortUrl: 'https://s.example.com/spring-sale',
      longUrl: 'https://example.com/sale',
      title: null,
      tags: ['promo'],
      dateCreated: '2025-03-01T10:00:00+00:00',
      validSince: null,
      validUntil: '2030-01-01T11:00:00+01:00',
      maxVisits: 100,
      forwardQuery: true,
      crawlable: false,
      totalVisits: 5,
      humanVisits: 4,
      botVisits: 1,
    });
  });

  it.each([
    [{ title: '' }, { title: null }],
    [{ title: ' ' }, { title: null }],
    [{ title: 42 }, { title: null }],
    [{ tags: { 0: 'a-b', 2: 'c' } }, { tags: ['a-b', 'c'] }],
    [{ tags: [null, 'c'] }, { tags: ['c'] }],
    [{ tags: null }, { tags: [] }],
    [{ meta: null }, { validUntil: null, maxVisits: null }],
    [{ meta: { validUntil: 'never', maxVisits: 3 } }, { validUntil: null, maxVisits: 3 }],
    [{ visitsSummary: undefined }, { totalVisits: 0, humanVisits: 0, botVisits: 0 }],
  ])('reads %j as %j', (fields, expectedFields) => {
    expect(linkSchema.parse({ ...LINK_RECORD, ...fields })).toMatchObject(expectedFields);
  });

  it.each([
    null,
    { ...LINK_RECORD, shortCode: null },
    { ...LINK_RECORD, domain: 7 },
    { ...LINK_RECORD, domain: '' },
  ])('is skipped alone if it cannot be identified (case %#)', record => {
    const page = linkPageResponseSchema.parse({ shortUrls: createPage([record, LINK_RECORD]) });

    expect(page.items.map(link => link.shortCode)).toEqual(['spring-sale']);
  });
});

describe('a visit record', () => {
  const date = '2030-01-01T11:00:00+01:00';

  it.each([
    [{ visitLocation: { countryCode: 'ES' } }, { countryCode: 'ES' }],
    [{ visitLocation: { countryCode: '', isEmpty: true } }, { countryCode: null }],
    [
      { visitLocation: null, referer: null, userAgent: null, visitedUrl: null },
      { countryCode: null, referrer: '', userAgent: '', visitedUrl: null },
    ],
  ])('reads %j as %j', (fields, expectedFields) => {
    const page = visitPageResponseSchema.parse({ visits: createPage([{ date, ...fields }]) });

    expect(page.items).toMatchObject([{ date, ...expectedFields }]);
  });

  it.each([null, {}, { date: 'never' }])('is skipped alone if it is %j', record => {
    const page = visitPageResponseSchema.parse({ visits: createPage([record, { date }]) });

    expect(page.items).toMatchObject([{ date }]);
  });
});

describe('redirect rules', () => {
  it('keep a condition of an unknown type', () => {
    const rule = {
      longUrl: 'https://example.com',
      conditions: [{ type: 'weekday', matchKey: 'a', matchValue: 'b' }],
    };

    expect(redirectRulesResponseSchema.parse({ redirectRules: [{ ...rule, priority: 1 }] })).toEqual([rule]);
  });

  it('are rejected together if one is invalid', () => {
    const validRule = { longUrl: 'https://example.com', priority: 1, conditions: [] };

    expect(redirectRulesResponseSchema.safeParse({ redirectRules: [validRule, {}] }).success).toBe(false);
  });
});
