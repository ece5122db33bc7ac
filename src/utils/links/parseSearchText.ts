import type { ServerProfile } from '../../types/servers';
import { cleanInput } from '../cleanInput';
import { parseShortUrl } from '../urls/parseShortUrl';

/** Returns the search term for `text`. Shlink does not search short URLs, so one becomes its short code. */
export function parseSearchText(text: string, server: ServerProfile | null): string {
  const cleanText = cleanInput(text);
  const link = server && parseShortUrl(cleanText, server);
  return link ? link.shortCode : cleanText;
}
