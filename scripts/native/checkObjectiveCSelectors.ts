import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listFiles, readText } from './files';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const PROTOCOL_HEADER = 'build/generated/ios/ReactCodegen/LinkperchSpecs/LinkperchSpecs.h';
const MODULE_PATH = 'ios/Linkperch/SharedStorageModule.mm';

interface PackageManifest {
  codegenConfig: {
    ios: { modulesProvider: Record<string, string>; modulesConformingToProtocol: Record<string, string[]> };
  };
}

function generateProtocol(): string {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'linkperch-codegen-'));
  try {
    execFileSync(process.execPath, [CODEGEN_SCRIPT, '-p', '.', '-t', 'ios', '-o', outputDirectory]);
    return /@protocol.*?@end/s.exec(readText(join(outputDirectory, PROTOCOL_HEADER)))?.[0] ?? '';
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function findSignatures(source: string): string[] {
  const signatures = source.match(/^- \([^;{]+/gm) ?? [];
  return signatures.map(signature => signature.replace(/\s+/g, ' ').replace(/\* /g, '*').trim());
}

/** React Native looks these classes up by name at run time, so a wrong name still compiles. */
function findUndefinedClasses(): string[] {
  const { ios } = (JSON.parse(readText('package.json')) as PackageManifest).codegenConfig;
  const sourceLines = listFiles('ios', '.mm').flatMap(path => readText(path).split('\n'));

  return [...Object.values(ios.modulesProvider), ...Object.values(ios.modulesConformingToProtocol).flat()]
    .filter(className => !sourceLines.includes(`@implementation ${className}`))
    .map(className => `package.json: codegenConfig.ios names the undefined class ${className}`);
}

export function checkObjectiveCSelectors(): string[] {
  const expectedSignatures = findSignatures(generateProtocol());
  if (expectedSignatures.length === 0) return [`${PROTOCOL_HEADER}: no protocol methods found`];

  const signatures = findSignatures(readText(MODULE_PATH));
  const missingMethods = expectedSignatures
    .filter(signature => !signatures.includes(signature))
    .map(signature => `${MODULE_PATH}: missing method ${signature}`);
  return [...missingMethods, ...findUndefinedClasses()];
}
