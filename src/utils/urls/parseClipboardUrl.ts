import { extractUrl } from './extractUrl';
import { parseLongUrl } from './parseLongUrl';

/** Returns `text` as a URL if it is one and nothing else. Prose and file names such as `notes.txt` are not. */
export function parseClipboardUrl(text: string): string | null {
  const result = extractUrl(text).ok ? parseLongUrl(text) : null;
  return result?.ok ? result.value : null;
}
