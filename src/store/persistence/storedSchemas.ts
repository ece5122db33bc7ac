import { z } from 'zod/v3';

import type { ShortLink } from '../../types/links';
import type { Settings } from '../../types/settings';
import type { DailyVisits } from '../../types/statistics';
import type { ServersState } from '../serversSlice';
import type { StatsState } from '../statsSlice';
import { isDailyVisitsArray, isLinkRecord } from './storedRecordGuards';

/** A change to any stored shape needs a higher version and a migration. */
export const STORAGE_FORMAT_VERSION = 1;

export const storedVersionSchema = z.object({
  _persist: z.object({ version: z.literal(STORAGE_FORMAT_VERSION) }),
});

export const storedServersSchema: z.ZodType<ServersState> = z.object({
  profiles: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      baseUrl: z.string(),
      apiKeyRef: z.string(),
      lastCheckedAt: z.string().nullable(),
      status: z.enum(['ok', 'unreachable', 'unauthorized']),
      version: z.string(),
      domains: z.array(z.object({ authority: z.string(), isDefault: z.boolean() })),
    }),
  ),
  activeServerId: z.string().nullable(),
});

export const storedSettingsSchema: z.ZodType<Settings> = z.object({
  autoCopy: z.boolean(),
  clipboardDetect: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'de', 'es']),
  lastClipboardOffered: z.string().nullable(),
});

export const storedLinksSchema = z.object({
  serverId: z.string().nullable(),
  entities: z.custom<Record<string, ShortLink>>(isLinkRecord),
  lastSyncedAt: z.string().nullable(),
});

const countSchema = z.number().int().nonnegative();
const timestampSchema = z.string().datetime();
const linkIdentifierSchema = z.object({ domain: z.string().nullable(), shortCode: z.string() });

const topLinkSchema = linkIdentifierSchema.extend({
  shortUrl: z.string(),
  longUrl: z.string(),
  title: z.string().nullable(),
  totalVisits: countSchema,
});

const visitSeriesSchema = z.object({
  scope: linkIdentifierSchema.nullable(),
  timeZone: z.string(),
  days: z.custom<DailyVisits[]>(isDailyVisitsArray),
  previousTotal: countSchema.nullable(),
  fetchedAt: timestampSchema,
});

export const storedStatsSchema: z.ZodType<StatsState> = z.object({
  serverId: z.string().nullable(),
  totals: z
    .object({
      value: z.object({ total: countSchema, human: countSchema, bot: countSchema }),
      fetchedAt: timestampSchema,
    })
    .nullable(),
  topLinks: z.object({ value: z.array(topLinkSchema), fetchedAt: timestampSchema }).nullable(),
  series: z.array(visitSeriesSchema),
});
