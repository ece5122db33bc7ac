import { MAX_CACHED_LINK_COUNT, MAX_STORED_VALUE_BYTES } from '../../constants/limits';
import type { ShortLink } from '../../types/links';
import { getUtf8ByteCount } from '../../utils/getUtf8ByteCount';
import { getLinkKey } from '../../utils/links/getLinkKey';
import { sortLinks } from '../../utils/links/linkQuery';

/** Reserved for the slice's other stored fields. */
const ENVELOPE_BYTES = 1_000;

/** Keeps the newest links that fit in one storage value. */
export function limitStoredLinks(entities: Record<string, ShortLink>): Record<string, ShortLink> {
  const links = sortLinks(Object.values(entities), 'newest').slice(0, MAX_CACHED_LINK_COUNT);
  const newestEntities = Object.fromEntries(links.map(link => [getLinkKey(link), link]));
  // Typical links take half the limit, and one measurement is faster than one for each link.
  const isWithinLimit = ENVELOPE_BYTES + getStoredByteCount(newestEntities) < MAX_STORED_VALUE_BYTES;
  return isWithinLimit ? newestEntities : takeFittingLinks(links);
}

function takeFittingLinks(links: ShortLink[]): Record<string, ShortLink> {
  const storedEntities: Record<string, ShortLink> = {};
  let byteCount = ENVELOPE_BYTES;
  for (const link of links) {
    const key = getLinkKey(link);
    byteCount += getStoredByteCount({ [key]: link });
    if (byteCount >= MAX_STORED_VALUE_BYTES) {
      break;
    }
    storedEntities[key] = link;
  }
  return storedEntities;
}

/** redux-persist serializes each field and then the slice, which escapes every quote. */
function getStoredByteCount(entities: Record<string, ShortLink>): number {
  return getUtf8ByteCount(JSON.stringify(JSON.stringify(entities)));
}
