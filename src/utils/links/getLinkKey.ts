import type { LinkIdentifier } from '../../types/links';

/** A domain contains no slash, so the key is unambiguous although a short code may contain one. */
export function getLinkKey({ domain, shortCode }: LinkIdentifier): string {
  return `${domain ?? ''}/${shortCode}`;
}
