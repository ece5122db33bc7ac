import { readdirSync, readFileSync } from 'node:fs';
import { SaxesParser } from 'saxes';

const GENERATED_DIRECTORY_NAMES = ['build', 'DerivedData', 'Pods'];

/** Lists, recursively, the files whose names end with one of `suffixes`. */
export function listFiles(directory: string, ...suffixes: string[]): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
    const path = `${directory}/${entry.name}`;
    if (!entry.isDirectory()) return suffixes.some(suffix => entry.name.endsWith(suffix)) ? [path] : [];
    return GENERATED_DIRECTORY_NAMES.includes(entry.name) ? [] : listFiles(path, ...suffixes);
  });
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1] ?? '');
}

/** xmldom and plist accept some malformed XML, such as an unescaped ampersand. */
export function findXmlSyntaxErrors(path: string): string[] {
  try {
    new SaxesParser({ xmlns: true, fileName: path }).write(readText(path)).close();
    return [];
  } catch (error) {
    return [error instanceof Error ? error.message : String(error)];
  }
}
