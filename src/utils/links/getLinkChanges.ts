import { isSameSecond } from 'date-fns/isSameSecond';

import type { LinkChanges, LinkFields } from '../../types/links';

/** The server reports dates in whole seconds and in its own time zone, so equal dates can differ as text. */
function isSameInstant(first: string | null, second: string | null): boolean {
  return first === null || second === null ? first === second : isSameSecond(first, second);
}

function hasSameTags(first: string[], second: string[]): boolean {
  return first.length === second.length && first.every(tag => second.includes(tag));
}

/** Returns the fields of `next` that differ from `previous`. */
export function getLinkChanges(previous: LinkFields, next: LinkFields): LinkChanges {
  const { longUrl, title, tags, validSince, validUntil, maxVisits, forwardQuery, crawlable } = next;
  return {
    ...(longUrl !== previous.longUrl && { longUrl }),
    ...(title !== previous.title && { title }),
    ...(!hasSameTags(tags, previous.tags) && { tags }),
    ...(!isSameInstant(validSince, previous.validSince) && { validSince }),
    ...(!isSameInstant(validUntil, previous.validUntil) && { validUntil }),
    ...(maxVisits !== previous.maxVisits && { maxVisits }),
    ...(forwardQuery !== previous.forwardQuery && { forwardQuery }),
    ...(crawlable !== previous.crawlable && { crawlable }),
  };
}
