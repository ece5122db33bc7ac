/** Replaces an unreadable creation date. It says nothing about the link's index in the server's order. */
export const UNKNOWN_CREATION_DATE = '1970-01-01T00:00:00Z';
