import { createInternalError, createInvalidDataError } from '../http/replies';
import type { LinkChanges } from '../store/LinkStore';
import type { ServerSettings } from '../types';
import { hasFeature } from '../versionFeatures';

const MAX_TITLE_BYTES = 512;

function cleanText(text: string): string {
  return text.replace(/<[^\s>][^>]*>?/g, '').trim();
}

function normalizeTag(tag: string): string {
  return cleanText(tag).toLowerCase().replaceAll(' ', '-');
}

export function normalizeTags(tags: string[]): string[] {
  return Array.from(new Set(tags.map(normalizeTag)));
}

/** PHP keeps the original indexes when it removes duplicates, and encodes an array with a gap as an object. */
export function serializeWrittenTags(tags: string[]): string[] | Record<string, string> {
  const names = tags.map(normalizeTag);
  const entries = Array.from(names.entries()).filter(([index, name]) => names.indexOf(name) === index);
  const hasGap = entries.some(([originalIndex], index) => originalIndex !== index);
  return hasGap ? Object.fromEntries(entries) : normalizeTags(tags);
}

export function normalizeSlug(text: string, settings: ServerSettings): string {
  const hyphenatedSlug = cleanText(text).replaceAll(' ', '-');
  const slug = settings.multiSegmentSlugs
    ? hyphenatedSlug.replace(/^\/+|\/+$/g, '')
    : hyphenatedSlug.replaceAll('/', '-');

  const isLenient = hasFeature(settings, 'lenientInput');
  const reservedCharacters = hasFeature(settings, 'subDelimitersInSlugs')
    ? /[:?#[\]@]/
    : /[:?#[\]@!*'();&=+$,%]/;
  if (hasFeature(settings, 'reservedSlugCharacters') && reservedCharacters.test(slug)) {
    throw isLenient ? createInternalError() : createInvalidDataError(['customSlug']);
  }
  if (slug === '' && !isLenient) {
    throw createInvalidDataError(['customSlug']);
  }
  return slug;
}

/** Shlink cuts a title at a byte count, even inside a character. */
export function createTitleChanges(title: string | null, isTitleResolved: boolean): LinkChanges {
  if (title === null) {
    return { title, isTitleResolved, isTitleCorrupt: false };
  }
  const truncatedTitle = Buffer.from(title).subarray(0, MAX_TITLE_BYTES).toString();
  return { title: truncatedTitle, isTitleResolved, isTitleCorrupt: !title.startsWith(truncatedTitle) };
}
