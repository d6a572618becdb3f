import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {existsSync, realpathSync, rmSync} from 'node:fs';
import path from 'node:path';

import which from 'which';

import {ANDROID_SOURCES} from './project_files.mjs';
import {reportResult, runCheck} from './report.mjs';

const GSON_JAR = process.env.GSON_JAR ?? '/usr/share/java/gson.jar';
const MODEL_DIRECTORY = `${ANDROID_SOURCES}/java/app/paperpin/widget/model`;
const TEST_DIRECTORY = 'test/android';
const OUTPUT_DIRECTORY = 'build/kotlin';

// The version of the Kotlin plugin in android/build.gradle.
const LANGUAGE_VERSION = '2.1';

// Relative to kotlinc: in JetBrains' archive, Homebrew and conda-forge.
const LIBRARY_DIRECTORIES = [
  '../lib',
  '../libexec/lib',
  '../libexec/kotlin/lib',
];

function findTool(name) {
  const toolPath = which.sync(name, {nothrow: true});
  assert(toolPath, `${name} is not on PATH`);
  return toolPath;
}

function runTool(name, toolArguments) {
  const {status, stdout, stderr} = spawnSync(findTool(name), toolArguments, {
    encoding: 'utf8',
  });
  assert(status === 0, `${name} exited with ${status}\n${stdout}${stderr}`);
  return stdout;
}

function findKotlinTestJar() {
  const compilerDirectory = path.dirname(realpathSync(findTool('kotlinc')));
  const jarPath = LIBRARY_DIRECTORIES.map(directory =>
    path.join(compilerDirectory, directory, 'kotlin-test.jar'),
  ).find(existsSync);
  assert(
    jarPath,
    `kotlin-test.jar is not installed with ${compilerDirectory}/kotlinc`,
  );
  return jarPath;
}

/** Returns the class path of the compiled tests. */
function compileTests() {
  assert(existsSync(GSON_JAR), `Gson is not at ${GSON_JAR}; set GSON_JAR`);
  const libraries = [GSON_JAR, findKotlinTestJar()];
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  runTool('kotlinc', [
    MODEL_DIRECTORY,
    TEST_DIRECTORY,
    '-language-version',
    LANGUAGE_VERSION,
    '-classpath',
    libraries.join(path.delimiter),
    '-d',
    OUTPUT_DIRECTORY,
  ]);
  return [OUTPUT_DIRECTORY, ...libraries].join(path.delimiter);
}

function runTests(classPath) {
  const output = runTool('kotlin', [
    '-classpath',
    classPath,
    'app.paperpin.widget.model.TestRunnerKt',
  ]);
  for (const line of output.trimEnd().split('\n')) {
    const [name, failureMessage] = line.split('\t');
    reportResult(`Kotlin: ${name}`, failureMessage);
  }
}

export function checkKotlin() {
  runCheck('Kotlin: the widget model runs without Android', () => {
    runTests(compileTests());
  });

  runCheck('Kotlin: every file passes ktlint', () => {
    runTool('ktlint', ['--relative', ANDROID_SOURCES, TEST_DIRECTORY]);
  });
}
