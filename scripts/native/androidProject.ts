import { DOMParser, type Element } from '@xmldom/xmldom';

import { readText } from './files';

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/java/com/linkperch`;
export const RESOURCE_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/res`;
export const MANIFEST_PATH = `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`;
export const GRADLE_PATH = 'android/app/build.gradle';

export function readElements(path: string, tagName = '*'): Element[] {
  const document = new DOMParser().parseFromString(readText(path), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}
