import type { ShortLink } from '../../types/links';
import { stripUrlScheme } from '../urls/urlDisplay';

export function getLinkTitle({ title, longUrl }: Pick<ShortLink, 'title' | 'longUrl'>): string {
  return title ?? stripUrlScheme(longUrl);
}
