import { existsSync } from 'node:fs';

import { listFiles, readText } from './files';
import {
  getObjects,
  listFilePaths,
  listPhaseFileIds,
  PROJECT_PATH,
  readProject,
  type XcodeObject,
  type XcodeProject,
} from './xcodeProject';

const SCHEME_PATH = 'ios/Linkperch.xcodeproj/xcshareddata/xcschemes/Linkperch.xcscheme';
const OBJECT_ID = /\b[\dA-F]{24}\b/g;
const APP_TARGET_NAME = 'Linkperch';
const EXTENSION_TARGET_NAMES = ['LinkperchShare', 'LinkperchWidgets'];
const PLUGINS_SUBFOLDER_SPEC = 13;

const COMMON_SETTINGS = {
  CODE_SIGN_ENTITLEMENTS: /^Config\/AppGroup\.entitlements$/,
  IPHONEOS_DEPLOYMENT_TARGET: /^17(\.0)?$/,
  SWIFT_VERSION: /^5(\.0)?$/,
  TARGETED_DEVICE_FAMILY: /^1$/,
};
const APP_SETTINGS = { ...COMMON_SETTINGS, PRODUCT_BUNDLE_IDENTIFIER: /^\$\(APP_BUNDLE_IDENTIFIER\)$/ };
const EXTENSION_SETTINGS = {
  ...COMMON_SETTINGS,
  APPLICATION_EXTENSION_API_ONLY: /^YES$/,
  PRODUCT_BUNDLE_IDENTIFIER: /^\$\(APP_BUNDLE_IDENTIFIER\)\.\w+$/,
  SKIP_INSTALL: /^YES$/,
};

function findUnresolvedIds(project: XcodeProject): string[] {
  return [PROJECT_PATH, SCHEME_PATH].flatMap(path =>
    (readText(path).match(OBJECT_ID) ?? [])
      .filter(id => project.objects[id] === undefined)
      .map(id => `${path}: identifier ${id} does not resolve`),
  );
}

/** Each target builds the files of its own directory, and the extensions also those of ios/Shared. */
function checkMembership(project: XcodeProject, target: XcodeObject, paths: Map<string, string>): string[] {
  const memberPaths = getObjects(project, target.buildPhases)
    .flatMap(phase => listPhaseFileIds(project, phase))
    .map(id => paths.get(id));
  const directories = [`ios/${target.name}`, ...(target.name === APP_TARGET_NAME ? [] : ['ios/Shared'])];

  return directories
    .flatMap(directory => listFiles(directory, '.swift', '.mm', '.strings', '.xcprivacy'))
    .filter(path => !memberPaths.includes(path))
    .map(path => `${path} is in no build phase of target ${target.name}`);
}

function checkSettings(project: XcodeProject, target: XcodeObject): string[] {
  const [configurationList] = getObjects(project, [target.buildConfigurationList]);
  const expectedSettings = {
    ...(target.name === APP_TARGET_NAME ? APP_SETTINGS : EXTENSION_SETTINGS),
    INFOPLIST_FILE: new RegExp(`^${target.name}/Info\\.plist$`),
  };

  return getObjects(project, configurationList?.buildConfigurations).flatMap(({ name, buildSettings = {} }) =>
    Object.entries(expectedSettings)
      .filter(([key, pattern]) => !pattern.test(String(buildSettings[key])))
      .map(([key, pattern]) => `${target.name} (${name}): ${key} must match ${pattern}`),
  );
}

function checkEmbedding(project: XcodeProject, app: XcodeObject, extension: XcodeObject): string[] {
  const dependencyIds = getObjects(project, app.dependencies).map(dependency => dependency.target);
  const isDependency = getObjects(project, dependencyIds).includes(extension);
  const isEmbedded = getObjects(project, app.buildPhases)
    .filter(phase => phase.dstSubfolderSpec === PLUGINS_SUBFOLDER_SPEC)
    .some(phase => listPhaseFileIds(project, phase).includes(extension.productReference ?? ''));

  return isDependency && isEmbedded ? [] : [`${extension.name} must be a dependency of the app and embedded`];
}

export function checkXcodeProject(): string[] {
  const project = readProject();
  const root = project.objects[project.rootObject];
  const targets = getObjects(project, root?.targets);
  const app = targets.find(target => target.name === APP_TARGET_NAME);
  const extensions = targets.filter(target => EXTENSION_TARGET_NAMES.includes(target.name ?? ''));
  if (app === undefined || extensions.length !== EXTENSION_TARGET_NAMES.length) {
    return [`${PROJECT_PATH}: expected the targets ${APP_TARGET_NAME}, ${EXTENSION_TARGET_NAMES.join(', ')}`];
  }

  const paths = new Map(listFilePaths(project, root?.mainGroup ?? '', 'ios'));
  const missingFiles = [...paths.values()].filter(path => !path.startsWith('ios/Pods/') && !existsSync(path));
  return [
    ...findUnresolvedIds(project),
    ...missingFiles.map(path => `${PROJECT_PATH}: ${path} does not exist`),
    ...[app, ...extensions].flatMap(target => checkMembership(project, target, paths)),
    ...[app, ...extensions].flatMap(target => checkSettings(project, target)),
    ...extensions.flatMap(extension => checkEmbedding(project, app, extension)),
  ];
}
