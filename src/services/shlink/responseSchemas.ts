import { z } from 'zod/v3';

import type { ServerDomain } from '../../types/links';
import type { RedirectRule } from '../../types/redirectRules';
import type { Page } from '../../types/shlinkClient';
import { parseLink, parseTagSummary, parseVisit, parseVisitTotals } from './parseBulkRecords';

export type ResponseSchema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

const countSchema = z.number().int().nonnegative();

/** Fails if `parseRecord` returns `null`. */
function createRecordSchema<Item>(parseRecord: (record: unknown) => Item | null): ResponseSchema<Item> {
  return z
    .unknown()
    .transform(parseRecord)
    .pipe(z.custom<Item>(item => item !== null));
}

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

export const linkSchema = createRecordSchema(parseLink);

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
  .object({ shortUrls: createPageSchema(parseLink) })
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
  .object({ visits: z.object({ nonOrphanVisits: createRecordSchema(parseVisitTotals) }) })
  .transform(body => body.visits.nonOrphanVisits);

export const redirectRulesResponseSchema = z
  .object({ redirectRules: z.array(redirectRuleSchema) })
  .transform(({ redirectRules }): RedirectRule[] =>
    redirectRules
      .sort((first, second) => first.priority - second.priority)
      .map(({ longUrl, conditions }) => ({ longUrl, conditions })),
  );
