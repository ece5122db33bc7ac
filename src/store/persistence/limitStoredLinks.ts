import { MAX_CACHED_LINK_COUNT, MAX_STORED_VALUE_BYTES } from '../../constants/limits';
import type { ShortLink } from '../../types/links';
import { getLinkKey } from '../../utils/getLinkKey';
import { getUtf8ByteCount } from '../../utils/getUtf8ByteCount';
import { sortLinks } from '../../utils/linkQuery';

/** Room for the slice's other stored fields. */
const ENVELOPE_BYTES = 1_000;

/** Keeps the newest links that fit in one storage value. */
export function limitStoredLinks(entities: Record<string, ShortLink>): Record<string, ShortLink> {
  const storedEntities: Record<string, ShortLink> = {};
  let byteCount = ENVELOPE_BYTES;
  for (const link of sortLinks(Object.values(entities), 'newest').slice(0, MAX_CACHED_LINK_COUNT)) {
    const key = getLinkKey(link);
    // redux-persist serializes each field and then the slice, which escapes every quote.
    byteCount += getUtf8ByteCount(JSON.stringify(JSON.stringify({ [key]: link })));
    if (byteCount >= MAX_STORED_VALUE_BYTES) {
      break;
    }
    storedEntities[key] = link;
  }
  return storedEntities;
}
