import { parseSlug, type SlugErrorCode } from './parseSlug';

/** Returns why the link form cannot create exactly `shortCode`, or `null` if it can. */
export function getShortCodeError(shortCode: string): SlugErrorCode | null {
  const slug = parseSlug(shortCode);
  if (!slug.ok) {
    return slug.error;
  }
  // `parseSlug` drops characters such as a trailing space, which would give the link another address.
  return slug.value === shortCode ? null : 'invalidCharacters';
}
