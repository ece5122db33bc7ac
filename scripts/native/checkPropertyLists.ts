import { DOMParser } from '@xmldom/xmldom';
import { parse } from 'plist';

import { findXmlSyntaxErrors, listFiles, readText } from './files';

const INFO_PLIST_NAME = 'Info.plist';

/** `plist` accepts a duplicate key and keeps its last value. */
function findDuplicateKeys(path: string): string[] {
  const document = new DOMParser().parseFromString(readText(path), 'text/xml');

  return Array.from(document.getElementsByTagName('dict')).flatMap(dictionary => {
    const keys = Array.from(dictionary.childNodes)
      .filter(node => node.nodeName === 'key')
      .map(node => node.textContent);
    return keys
      .filter((key, index) => keys.indexOf(key) !== index)
      .map(key => `${path}: duplicate key ${key}`);
  });
}

function getExpectedValues(path: string): Record<string, unknown> {
  const appGroup = '$(APP_GROUP_IDENTIFIER)';
  if (path.endsWith('.entitlements')) return { 'com.apple.security.application-groups': [appGroup] };
  if (!path.endsWith(INFO_PLIST_NAME)) return { NSPrivacyTracking: false };
  // iOS ignores NSAllowsArbitraryLoads when NSAllowsLocalNetworking is present, so no other key is accepted.
  return { AppGroupIdentifier: appGroup, NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } };
}

function findUnexpectedValues(path: string): string[] {
  const values = new Map(Object.entries(parse(readText(path)) ?? {}));

  return Object.entries(getExpectedValues(path)).flatMap(([key, expectedValue]) => {
    const expected = JSON.stringify(expectedValue);
    const actual = JSON.stringify(values.get(key));
    return actual === expected ? [] : [`${path}: ${key} must be ${expected}, received ${actual}`];
  });
}

export function checkPropertyLists(): string[] {
  return listFiles('ios', INFO_PLIST_NAME, '.entitlements', '.xcprivacy').flatMap(path => {
    const syntaxErrors = findXmlSyntaxErrors(path);
    if (syntaxErrors.length > 0) return syntaxErrors;
    try {
      return [...findUnexpectedValues(path), ...findDuplicateKeys(path)];
    } catch (error) {
      return [`${path}: ${String(error)}`];
    }
  });
}
