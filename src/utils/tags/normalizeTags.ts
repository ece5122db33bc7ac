import { cleanInput } from '../cleanInput';

/** Commas and semicolons in Latin, CJK and Arabic forms, tabs, line breaks, and a space before `#`. */
const TAG_SEPARATOR = /[,;，；、،؛\t\n\r]|\s(?=[#＃])/;

export function splitTagText(text: string): string[] {
  return text.split(TAG_SEPARATOR);
}

/** Shlink lowercases a tag and replaces its spaces with hyphens, so `a b` and `a-b` are the same tag. */
export function normalizeTag(text: string): string {
  return cleanInput(text)
    .replace(/^[#＃\s]+/, '')
    .toLowerCase()
    .normalize('NFC')
    .replace(/\s+/g, '-');
}

/** Splits typed or pasted text into distinct tags, in the order of their first occurrence. */
export function normalizeTags(text: string): string[] {
  return [...new Set(splitTagText(text).map(normalizeTag))].filter(tag => tag !== '');
}

/** Appends the tags in `text` that `tags` lacks. The entries of `tags` stay as they are. */
export function mergeTags(tags: readonly string[], text: string): string[] {
  const existingTags = new Set(tags.map(normalizeTag));
  return [...tags, ...normalizeTags(text).filter(tag => !existingTags.has(tag))];
}
