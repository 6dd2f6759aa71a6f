// Bundles the phone app as a release build does, compiles it to Hermes bytecode, and fails if it
// contains development code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/release-bundles');
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'e2e', 'bench', 'scripts', 'training'];
const BYTES_PER_MEGABYTE = 1e6;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

function buildBundle(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}".`);
  }
  const executable = path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', hermescPath);
  runCommand(executable, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
}

/** Returns the bundle's module paths, relative to the project root. */
function readModulePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, source)));
}

function checkReleaseBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);

  const modulePaths = readModulePaths(`${bundlePath}.map`);
  if (!modulePaths.includes('index.js')) {
    throw new Error(`${bundlePath}.map does not list index.js, so its paths cannot be checked.`);
  }
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_DIRECTORIES.includes(modulePath.split(path.sep)[0]),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code:\n${forbiddenPaths.join('\n')}`,
    );
  }

  compileBytecode(bundlePath, bytecodePath);
  const megabytes = (statSync(bytecodePath).size / BYTES_PER_MEGABYTE).toFixed(1);
  console.log(`${platform}: ${modulePaths.length} modules, ${megabytes} MB of bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkReleaseBundle('android');
checkReleaseBundle('ios');
