/** Replaces a creation date that the server sent in an unreadable form. It is no position in the server's order. */
export const UNKNOWN_CREATION_DATE = '1970-01-01T00:00:00Z';
