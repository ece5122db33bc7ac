import type { LinkState, ShortLink } from '../../types/links';

export function isLinkExpired({ validUntil }: ShortLink, nowMs: number): boolean {
  return validUntil !== null && Date.parse(validUntil) < nowMs;
}

/** Shlink counts bot visits toward the limit. */
export function isLinkAtLimit({ maxVisits, totalVisits }: ShortLink): boolean {
  return maxVisits !== null && totalVisits >= maxVisits;
}

export function getLinkState(link: ShortLink, nowMs: number): LinkState {
  if (link.validSince !== null && Date.parse(link.validSince) > nowMs) {
    return 'scheduled';
  }
  if (isLinkExpired(link, nowMs)) {
    return 'expired';
  }
  return isLinkAtLimit(link) ? 'limitReached' : 'active';
}
