import { parse } from '@bacons/xcode/json';
import { posix } from 'node:path';

import { readText } from './files';

export const PROJECT_PATH = 'ios/Linkperch.xcodeproj/project.pbxproj';

/** The fields that the checks read. Which of them an object has depends on its `isa`. */
export interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  mainGroup?: string;
  targets?: string[];
  target?: string;
  dependencies?: string[];
  productReference?: string;
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  dstSubfolderSpec?: number;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, unknown>;
}

export interface XcodeProject {
  rootObject: string;
  objects: Record<string, XcodeObject>;
}

export function readProject(): XcodeProject {
  return parse(readText(PROJECT_PATH)) as unknown as XcodeProject;
}

export function getObjects(project: XcodeProject, ids: (string | undefined)[] = []): XcodeObject[] {
  return ids.flatMap(id => project.objects[id ?? ''] ?? []);
}

/** Returns `[id, path]` for each file below the group `id`, without build products. */
export function listFilePaths(project: XcodeProject, id: string, directory: string): [string, string][] {
  const object = project.objects[id];
  if (object?.sourceTree !== '<group>') return [];

  const path = posix.join(directory, object.path ?? '');
  if (object.children === undefined) return [[id, path]];
  return object.children.flatMap(childId => listFilePaths(project, childId, path));
}

/** A localized resource is a variant group, which contributes the file of each language. */
export function listPhaseFileIds(project: XcodeProject, phase: XcodeObject): string[] {
  return getObjects(project, phase.files).flatMap(
    ({ fileRef = '' }) => project.objects[fileRef]?.children ?? [fileRef],
  );
}
