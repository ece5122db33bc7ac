import { z } from 'zod/v3';

import { UNKNOWN_CREATION_DATE } from '../../constants/unknownCreationDate';
import type { ServerDomain, ShortLink } from '../../types/links';
import type { RedirectRule } from '../../types/redirectRules';
import type { Page } from '../../types/shlinkClient';
import type { VisitTotals } from '../../types/visits';
import { parseTagSummary, parseVisit } from './parseBulkRecords';

export type ResponseSchema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

const countSchema = z.number().int().nonnegative();
const dateSchema = z.string().refine(value => !Number.isNaN(Date.parse(value)));
const optionalDateSchema = dateSchema.nullable().catch(null);
const optionalTextSchema = z
  .string()
  .nullable()
  .catch(null)
  .transform(text => (text?.trim() ? text : null));

const visitTotalsSchema = z
  .object({ total: countSchema, bots: countSchema.catch(0) })
  .transform(({ total, bots }): VisitTotals => ({ total, human: Math.max(total - bots, 0), bot: bots }));

/** After Shlink removes a duplicate from a write's tags, it encodes the rest as an object with index keys. */
const tagNamesSchema = z
  .union([z.array(z.unknown()), z.record(z.unknown())])
  .catch([])
  .transform(tags => Object.values(tags).filter(tag => typeof tag === 'string'));

/** An invalid record is skipped, so that it does not hide the rest of its page. */
function createPageSchema<Item>(parseItem: (record: unknown) => Item | null): ResponseSchema<Page<Item>> {
  return z
    .object({
      data: z.custom<unknown[]>(Array.isArray),
      pagination: z.object({ currentPage: countSchema, pagesCount: countSchema, totalItems: countSchema }),
    })
    .transform(({ data, pagination }) => ({
      items: data.map(parseItem).filter(item => item !== null),
      page: pagination.currentPage,
      pageCount: pagination.pagesCount,
      totalItemCount: pagination.totalItems,
    }));
}

/** Only the three fields that identify a link are required. */
export const linkSchema = z
  .object({
    shortCode: z.string(),
    domain: z.string().min(1).nullable().default(null),
    shortUrl: z.string().min(1),
    longUrl: z.string().catch(''),
    title: optionalTextSchema,
    tags: tagNamesSchema,
    dateCreated: dateSchema.catch(UNKNOWN_CREATION_DATE),
    forwardQuery: z.boolean().catch(true),
    crawlable: z.boolean().catch(false),
    meta: z
      .object({
        validSince: optionalDateSchema,
        validUntil: optionalDateSchema,
        maxVisits: z.number().nullable().catch(null),
      })
      .catch({ validSince: null, validUntil: null, maxVisits: null }),
    visitsSummary: visitTotalsSchema.catch({ total: 0, human: 0, bot: 0 }),
  })
  .transform(({ meta, visitsSummary, ...fields }): ShortLink => ({
    ...fields,
    ...meta,
    totalVisits: visitsSummary.total,
    humanVisits: visitsSummary.human,
    botVisits: visitsSummary.bot,
  }));

const domainSchema = z
  .object({ domain: z.string(), isDefault: z.boolean() })
  .transform(({ domain, isDefault }): ServerDomain => ({ authority: domain, isDefault }));

/** An invalid rule fails the whole response: saving replaces all rules, and would delete a skipped one. */
const redirectRuleSchema = z.object({
  longUrl: z.string(),
  priority: z.number(),
  conditions: z.array(
    z.object({
      type: z.string(),
      matchKey: z.string().nullable().default(null),
      matchValue: z.string().nullable().default(null),
    }),
  ),
});

export const healthResponseSchema = z.object({ status: z.enum(['pass', 'fail']), version: z.string() });

export const linkPageResponseSchema = z
  .object({ shortUrls: createPageSchema(record => linkSchema.safeParse(record).data ?? null) })
  .transform(body => body.shortUrls);

export const visitPageResponseSchema = z
  .object({ visits: createPageSchema(parseVisit) })
  .transform(body => body.visits);

export const tagPageResponseSchema = z
  .object({ tags: createPageSchema(parseTagSummary) })
  .transform(body => body.tags);

export const domainsResponseSchema = z
  .object({ domains: z.object({ data: z.array(domainSchema) }) })
  .transform(body => body.domains.data);

export const visitTotalsResponseSchema = z
  .object({ visits: z.object({ nonOrphanVisits: visitTotalsSchema }) })
  .transform(body => body.visits.nonOrphanVisits);

export const redirectRulesResponseSchema = z
  .object({ redirectRules: z.array(redirectRuleSchema) })
  .transform(({ redirectRules }): RedirectRule[] =>
    redirectRules
      .sort((first, second) => first.priority - second.priority)
      .map(({ longUrl, conditions }) => ({ longUrl, conditions })),
  );
