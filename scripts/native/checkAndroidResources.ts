import { existsSync } from 'node:fs';
import { basename, dirname } from 'node:path';

import {
  ANDROID_SOURCE_DIRECTORY,
  GRADLE_PATH,
  KOTLIN_DIRECTORY,
  MANIFEST_PATH,
  readElements,
  RESOURCE_DIRECTORY,
} from './androidProject';
import { findCaptures, findXmlSyntaxErrors, listFiles, readText } from './files';

/** RemoteViews fails at run time, not at build time, on a class that it does not support. */
const REMOTE_VIEW_TAGS = ['FrameLayout', 'ImageView', 'LinearLayout', 'ProgressBar', 'TextView', 'include'];

const XML_REFERENCE_PATTERN = /[">]@([a-z]+\/[\w.]+)/g;
const KOTLIN_REFERENCE_PATTERN = /(?<!android\.)\bR\.([a-z]+\.\w+)/g;

/** Returns names such as `layout/widget_small`. */
function listDefinedResources(path: string): string[] {
  const directoryName = basename(dirname(path));
  // A value that only a qualified directory defines is missing in every other configuration.
  if (directoryName.startsWith('values-')) return [];
  if (directoryName === 'values') {
    return readElements(path).map(element => `${element.tagName}/${element.getAttribute('name')}`);
  }
  const fileResource = `${directoryName.split('-')[0]}/${basename(path, '.xml')}`;
  return [fileResource, ...findCaptures(readText(path), /@\+(id\/\w+)/g)];
}

function listReferencedResources(path: string): string[] {
  const text = readText(path);
  if (path.endsWith('.kt'))
    return findCaptures(text, KOTLIN_REFERENCE_PATTERN).map(name => name.replace('.', '/'));
  // AppCompat defines the abc_ resources.
  return findCaptures(text, XML_REFERENCE_PATTERN).filter(name => !name.includes('/abc_'));
}

function findUndefinedReferences(): string[] {
  const definedNames = new Set(listFiles(RESOURCE_DIRECTORY, '.xml').flatMap(listDefinedResources));

  return listFiles(ANDROID_SOURCE_DIRECTORY, '.xml', '.kt').flatMap(path =>
    listReferencedResources(path)
      .filter(name => !definedNames.has(name))
      .map(name => `${path}: undefined resource ${name}`),
  );
}

function findUnsupportedViews(): string[] {
  return listFiles(`${RESOURCE_DIRECTORY}/layout`, '.xml').flatMap(path =>
    readElements(path)
      .filter(({ tagName }) => !REMOTE_VIEW_TAGS.includes(tagName))
      .map(({ tagName }) => `${path}: ${tagName} is not in REMOTE_VIEW_TAGS`),
  );
}

function findInvalidComponents(): string[] {
  return readElements(MANIFEST_PATH).flatMap(element => {
    const className = element.getAttribute('android:name') ?? '';
    if (!className.startsWith('.')) return [];
    if (!existsSync(`${KOTLIN_DIRECTORY}${className.replaceAll('.', '/')}.kt`)) {
      return [`${MANIFEST_PATH}: ${className} has no source file`];
    }
    const needsExported = element.tagName !== 'application' && !element.hasAttribute('android:exported');
    return needsExported ? [`${MANIFEST_PATH}: ${className} must set android:exported`] : [];
  });
}

function findInvalidShortcuts(): string[] {
  const path = `${RESOURCE_DIRECTORY}/xml/shortcuts.xml`;
  const [applicationId] = findCaptures(readText(GRADLE_PATH), /applicationId "(.+)"/g);

  return readElements(path, 'intent')
    .map(intent => intent.getAttribute('android:targetPackage'))
    .filter(targetPackage => targetPackage !== applicationId)
    .map(targetPackage => `${path}: targetPackage must be ${applicationId}, received ${targetPackage}`);
}

/** Without the `user` anchor, Android ignores a certificate authority that the user has installed. */
function findMissingTrustAnchors(): string[] {
  const path = `${RESOURCE_DIRECTORY}/xml/network_security_config.xml`;
  const sources = readElements(path, 'certificates').map(element => element.getAttribute('src'));

  return ['system', 'user']
    .filter(source => !sources.includes(source))
    .map(source => `${path}: trust-anchors must include certificates with src "${source}"`);
}

export function checkAndroidResources(): string[] {
  const syntaxErrors = listFiles(ANDROID_SOURCE_DIRECTORY, '.xml').flatMap(findXmlSyntaxErrors);
  if (syntaxErrors.length > 0) return syntaxErrors;

  return [
    ...findUndefinedReferences(),
    ...findUnsupportedViews(),
    ...findInvalidComponents(),
    ...findInvalidShortcuts(),
    ...findMissingTrustAnchors(),
  ];
}
