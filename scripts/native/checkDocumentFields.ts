import { KOTLIN_DIRECTORY } from './androidProject';
import { findCaptures, readText } from './files';

const TYPESCRIPT_PATHS = ['src/types/sharedDocuments.ts', 'src/types/servers.ts'];
const SWIFT_PATH = 'ios/Shared/SharedDocuments.swift';
const KOTLIN_PATH = `${KOTLIN_DIRECTORY}/storage/SharedDocuments.kt`;

const KOTLIN_TYPE_NAMES = ['SharedServer', 'WidgetLink', 'WidgetSnapshot'];
const SWIFT_TYPE_NAMES = [...KOTLIN_TYPE_NAMES, 'ServerCredentials'];

/** A top-level declaration ends at the first blank line that is followed by an unindented line. */
function findFields(source: string, declaration: string, fieldPattern: RegExp): string[] {
  const block = source.split(/\n\n(?=\S)/).find(text => new RegExp(`${declaration}\\b`).test(text));
  return findCaptures(block ?? '', fieldPattern).sort();
}

function findTypeScriptFields(typeName: string): string[] {
  return findFields(TYPESCRIPT_PATHS.map(readText).join('\n'), `interface ${typeName}`, /^ {2}(\w+)\??:/gm);
}

/** Swift also writes the snapshot, so it must declare every field. */
function compareSwiftFields(typeName: string): string[] {
  const expected = findTypeScriptFields(typeName).join(', ');
  const actual = findFields(readText(SWIFT_PATH), `struct ${typeName}`, /^ {2}let (\w+):/gm).join(', ');
  if (actual !== '' && actual === expected) return [];
  return [`${SWIFT_PATH}: ${typeName} must have the fields [${expected}], received [${actual}]`];
}

/** Kotlin only reads, so it may omit a field. */
function compareKotlinFields(typeName: string): string[] {
  const expectedFields = findTypeScriptFields(typeName);
  const fields = findFields(readText(KOTLIN_PATH), `fun parse${typeName}`, /json\.get\w+\("(\w+)"\)/g);
  if (fields.length === 0) return [`${KOTLIN_PATH}: parse${typeName} reads no field`];
  return fields
    .filter(field => !expectedFields.includes(field))
    .map(field => `${KOTLIN_PATH}: ${typeName} has no field ${field} in TypeScript`);
}

export function checkDocumentFields(): string[] {
  return [...SWIFT_TYPE_NAMES.flatMap(compareSwiftFields), ...KOTLIN_TYPE_NAMES.flatMap(compareKotlinFields)];
}
