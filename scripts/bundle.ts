/** Builds, checks and compiles the release bundles into build/bundle, with no Android or iOS SDK. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleViolations } from './bundleGuard';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'bundle');

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
}

function buildBundle(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the Gradle and Xcode builds: Hermes does its own optimization.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function checkBundle(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const violations = findBundleViolations(
    { code: readFileSync(bundlePath, 'utf8'), sourcePaths: sourceMap.sources },
    PROJECT_ROOT,
  );
  if (violations.length > 0) {
    throw new Error(`${bundlePath} contains:\n  ${violations.join('\n  ')}`);
  }
}

function compileBundle(bundlePath: string, bytecodePath: string): void {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  runCommand(
    path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', compiler),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  buildBundle(platform, bundlePath);
  checkBundle(bundlePath);
  compileBundle(bundlePath, bytecodePath);
  const sizeInMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${path.relative(PROJECT_ROOT, bytecodePath)}: ${sizeInMegabytes} MB`,
  );
}
