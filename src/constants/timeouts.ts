export const REQUEST_TIMEOUT_MS = 15_000;
export const SEARCH_DEBOUNCE_MS = 400;
export const LINK_CACHE_SYNC_INTERVAL_MS = 60 * 60 * 1000;
export const TOAST_DURATIONS_MS = { success: 3_000, info: 4_000, error: 6_000 };
