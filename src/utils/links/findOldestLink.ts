import { UNKNOWN_CREATION_DATE } from '../../constants/unknownCreationDate';
import type { ShortLink } from '../../types/links';

/** Returns the last link with a known creation date from `links`, which the server sorted newest first. */
export function findOldestLink(links: ShortLink[]): ShortLink | undefined {
  return links.filter(link => link.dateCreated !== UNKNOWN_CREATION_DATE).at(-1);
}
