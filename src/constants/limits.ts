export const MAX_API_KEY_LENGTH = 200;
export const MAX_LONG_URL_LENGTH = 2_000;
export const MAX_SLUG_LENGTH = 64;
export const MAX_TAG_LENGTH = 50;
export const MAX_TAG_COUNT = 10;
export const MAX_VISIT_LIMIT = 1_000_000;

/** Shlink cuts a longer title inside a character, after which it cannot serialize the link. */
export const MAX_TITLE_BYTES = 512;

/** Longer clipboard or shared text is refused without being searched for a URL. */
export const MAX_INCOMING_TEXT_LENGTH = 100_000;

export const LINK_PAGE_SIZE = 20;
export const MAX_CACHED_LINK_COUNT = 1_000;
export const MAX_STORED_VALUE_BYTES = 1_000_000;
