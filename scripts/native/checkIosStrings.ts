import { listFiles, readText } from './files';

const LANGUAGES = ['en', 'de', 'es'];
const STRINGS_ENTRY = /^"([^"]+)" = "((?:[^"\\]|\\.)+)";$/;
const SWIFT_KEY = /"((?:common|share|widget)\.[^"]+)"/g;
const SWIFT_INTERPOLATION = /\\\([^)]*\)/g;
const INFO_PLIST_KEY = />(NS\w+UsageDescription|shortcut\.\w+)</g;

function findKeys(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, key = '']) => key);
}

function countPlaceholders(text: string): number {
  return text.match(/%(?:\d\$)?@/g)?.length ?? 0;
}

function checkTable(path: string, usedKeys: string[]): string[] {
  const problems: string[] = [];
  const missingKeys = new Set(usedKeys);

  for (const line of readText(path).trim().split('\n')) {
    const [, key, value] = STRINGS_ENTRY.exec(line) ?? [];
    if (key === undefined || value === undefined) {
      problems.push(`${path}: invalid entry: ${line}`);
    } else if (!missingKeys.delete(key)) {
      problems.push(`${path}: key "${key}" is unused or duplicated`);
    } else if (countPlaceholders(value) !== countPlaceholders(key)) {
      problems.push(`${path}: the value of "${key}" must have ${countPlaceholders(key)} placeholders`);
    }
  }
  return [...problems, ...Array.from(missingKeys, key => `${path}: key "${key}" is missing`)];
}

export function checkIosStrings(): string[] {
  const swiftSource = listFiles('ios', '.swift').map(readText).join('\n');
  // SwiftUI looks up `Text("share.server \(name)")` under the key `share.server %@`.
  const swiftKeys = findKeys(swiftSource, SWIFT_KEY).map(key => key.replace(SWIFT_INTERPOLATION, '%@'));
  const infoPlistKeys = findKeys(readText('ios/Linkperch/Info.plist'), INFO_PLIST_KEY);

  return LANGUAGES.flatMap(language => [
    ...checkTable(`ios/Shared/${language}.lproj/Localizable.strings`, swiftKeys),
    ...checkTable(`ios/Linkperch/${language}.lproj/InfoPlist.strings`, infoPlistKeys),
  ]);
}
