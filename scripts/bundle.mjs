// Builds both release bundles, compiles them with hermesc and checks them.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 5.5e6;
const HERMESC_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {stdio: 'inherit'});
}

function createBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    `--max-workers=${availableParallelism()}`,
    // The Xcode and Gradle builds also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
  ]);
}

function checkSources(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources
    .map(source => path.relative('.', source))
    .filter(source => ['dev', 'test'].includes(source.split(path.sep)[0]));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}`);
  }
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATHS[process.platform], [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const {size} = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  createBundle(platform, bundlePath);
  checkSources(bundlePath);
  compileBytecode(bundlePath);
}
