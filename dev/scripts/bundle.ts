/** Builds the release bundle of each platform, compiles it with hermesc and prints its size. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundle';
const FORBIDDEN_DIRECTORIES = ['dev', 'e2e', '__tests__', 'node_modules/react-native-web'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in the Gradle and Xcode builds, hermesc does the minification.
      '--minify=false',
      // Metro's cache does not notice a change to babel.config.js.
      '--reset-cache',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function findForbiddenSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenPrefixes = FORBIDDEN_DIRECTORIES.map(name => path.resolve(name) + path.sep);
  return sources.filter(source =>
    forbiddenPrefixes.some(prefix => path.resolve(source).startsWith(prefix)),
  );
}

function compileBundle(bundlePath: string, bytecodePath: string): void {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  // As in the Gradle and Xcode builds, the source map replaces the bytecode's debug information.
  const flags = ['-O', '-output-source-map', '-w', '-emit-binary'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  buildBundle(platform, bundlePath);
  const forbiddenSources = findForbiddenSources(`${bundlePath}.map`);
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development files: ${forbiddenSources}`);
  }
  compileBundle(bundlePath, bytecodePath);
  console.log(
    `${platform}: ${formatFileSize(bytecodePath)} of bytecode, ` +
      `from ${formatFileSize(bundlePath)} of JavaScript`,
  );
}
