import { getStoredState } from 'redux-persist';
import type { z } from 'zod/v3';

import type { KeyValueStorage } from '../../types/deviceServices';
import type { Result } from '../../types/errors';
import {
  storedLinksSchema,
  storedServersSchema,
  storedSettingsSchema,
  storedStatsSchema,
  storedVersionSchema,
} from './storedSchemas';

export type StoredSliceKey = 'servers' | 'settings' | 'links' | 'stats';

/** A slice without an entry starts from its initial state. */
export type StoredState = Record<StoredSliceKey, object | undefined>;

export type StorageFailure = 'unreadable' | 'damaged';

type SliceResult<Slice> = Result<Slice | undefined, StorageFailure>;

/**
 * Fails if starting would overwrite servers or settings that may still be intact. A cache that
 * cannot be read, or that belongs to another server, is discarded.
 */
export async function readStoredState(
  storage: KeyValueStorage,
): Promise<Result<StoredState, StorageFailure>> {
  const [servers, settings, links, stats] = await Promise.all([
    readSlice(storage, 'servers', storedServersSchema),
    readSlice(storage, 'settings', storedSettingsSchema),
    readSlice(storage, 'links', storedLinksSchema),
    readSlice(storage, 'stats', storedStatsSchema),
  ]);
  if (!servers.ok) {
    return servers;
  }
  if (!settings.ok && settings.error === 'unreadable') {
    return settings;
  }
  const serverId = servers.value?.activeServerId ?? null;
  return {
    ok: true,
    value: {
      servers: servers.value,
      settings: settings.ok ? settings.value : undefined,
      links: getServerCache(links, serverId),
      stats: getServerCache(stats, serverId),
    },
  };
}

async function readSlice<Slice>(
  storage: KeyValueStorage,
  key: StoredSliceKey,
  schema: z.ZodType<Slice>,
): Promise<SliceResult<Slice>> {
  let storedSlice: object | undefined;
  try {
    storedSlice = await getStoredState({ key, storage });
  } catch (error) {
    // redux-persist reads and parses in one call.
    return { ok: false, error: error instanceof SyntaxError ? 'damaged' : 'unreadable' };
  }
  if (storedSlice === undefined) {
    return { ok: true, value: undefined };
  }
  const parsed = schema.safeParse(storedSlice);
  return parsed.success && storedVersionSchema.safeParse(storedSlice).success
    ? { ok: true, value: parsed.data }
    : { ok: false, error: 'damaged' };
}

function getServerCache(cache: SliceResult<{ serverId: string | null }>, serverId: string | null): object {
  return cache.ok && cache.value?.serverId === serverId ? cache.value : { serverId };
}
