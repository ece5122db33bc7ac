/** These run code, or read files and components of this phone. */
const BLOCKED_SCHEMES = ['javascript', 'vbscript', 'data', 'blob', 'file', 'content', 'intent'];

/** The server accepts any scheme. A URL with whitespace in or before its scheme is refused, since browsers remove it. */
export function isUrlSafeToOpen(url: string): boolean {
  const scheme = /^([a-z][a-z\d+.-]*):/i.exec(url)?.[1];
  return scheme !== undefined && !BLOCKED_SCHEMES.includes(scheme.toLowerCase());
}
