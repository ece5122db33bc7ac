import { execFileSync, execSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 5_500_000;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (!relativePath) throw new Error(`hermesc has no build for platform ${process.platform}`);
  return path.join('node_modules/hermes-compiler/hermesc', relativePath);
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const developmentDirectory = path.resolve('dev') + path.sep;
  const developmentSources = sources.filter(source => path.resolve(source).startsWith(developmentDirectory));
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists sources under dev/: ${developmentSources.join(', ')}`);
  }
}

function buildBytecode(platform: 'ios' | 'android'): void {
  const bundlePath = `build/${platform}.bundle`;
  const bytecodePath = `build/${platform}.hbc`;

  execSync(
    `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`,
    { stdio: 'inherit' },
  );
  assertNoDevelopmentSources(`${bundlePath}.map`);
  // The flags of a release build. The source map takes the debug information out of the bytecode.
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(getHermescPath(), [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });

  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${size.toLocaleString('en')} bytes`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} must be <= ${MAX_BYTECODE_BYTES} bytes, but has ${size}`);
  }
}

mkdirSync('build', { recursive: true });
buildBytecode('ios');
buildBytecode('android');
