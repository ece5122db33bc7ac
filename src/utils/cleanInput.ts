/** The zero-width joiner and non-joiner are absent, because emoji and Persian words contain them. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const JOINERS = /\u200C|\u200D/g;
const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Removes surrounding whitespace and the invisible characters that copying from a page or a chat adds. */
export function cleanInput(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}

/** For values that are ASCII: also removes joiners and converts the full-width forms of CJK keyboards. */
export function cleanAsciiInput(text: string): string {
  return cleanInput(text.replace(JOINERS, '')).replace(FULL_WIDTH_CHARACTERS, character =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
}
