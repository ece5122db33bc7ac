import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { KOTLIN_DIRECTORY } from './androidProject';
import { findCaptures, listFiles, readText } from './files';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const MODULE_PATH = `${KOTLIN_DIRECTORY}/storage/SharedStorageModule.kt`;

function findMissingOverrides(outputDirectory: string): string[] {
  const javaSpec = listFiles(outputDirectory, 'NativeSharedStorageSpec.java').map(readText).join('');
  const expectedNames = findCaptures(javaSpec, /public abstract .* (\w+)\(.*\);/g);
  if (expectedNames.length === 0) return ['codegen generated no NativeSharedStorageSpec methods'];

  const overriddenNames = findCaptures(readText(MODULE_PATH), /override fun (\w+)/g);
  return expectedNames
    .filter(name => !overriddenNames.includes(name))
    .map(name => `${MODULE_PATH}: missing override of ${name}`);
}

export function checkModuleSpec(): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'linkperch-codegen-'));
  try {
    const codegenArguments = [CODEGEN_SCRIPT, '-p', '.', '-t', 'android', '-o', outputDirectory];
    const { status, stdout, stderr } = spawnSync(process.execPath, codegenArguments, { encoding: 'utf8' });
    if (status !== 0) return [`codegen exited with status ${status}:\n${stdout}${stderr}`];
    return findMissingOverrides(join(outputDirectory, 'android/app/build'));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
