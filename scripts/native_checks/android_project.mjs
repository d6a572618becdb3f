import assert from 'node:assert/strict';
import path from 'node:path';

import {XMLValidator} from 'fast-xml-parser';

import {
  ANDROID_SOURCES,
  findCaptures,
  listFiles,
  listFontFiles,
  listLanguages,
  readText,
} from './project_files.mjs';
import {assertIncludesAll, assertSameItems, runCheck} from './report.mjs';

const RESOURCES = `${ANDROID_SOURCES}/res`;
const PACKAGE_NAME = 'app.paperpin';

const xmlFiles = listFiles(ANDROID_SOURCES, ['.xml']);
const kotlinFiles = listFiles(ANDROID_SOURCES, ['.kt']);

/** Returns the resources that a file defines, each as `type/name`. */
function listDefinedResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type === 'values') {
    const matches = readText(filePath).matchAll(/<(\w+) name="(\w+)"/g);
    return [...matches].map(([, tagName, name]) => `${tagName}/${name}`);
  }
  const ids = findCaptures([filePath], /"@\+(id\/\w+)"/g);
  return [`${type}/${path.parse(filePath).name}`, ...ids];
}

// Gradle copies these into the resources.
function listFontResources() {
  return listFontFiles().map(filePath => `font/${path.parse(filePath).name}`);
}

function listReferencedResources() {
  const fields = findCaptures(kotlinFiles, /(?<![\w.])R\.(\w+\.\w+)/g);
  return [
    ...findCaptures(xmlFiles, /[">]@(\w+\/\w+)/g),
    ...fields.map(field => field.replace('.', '/')),
  ];
}

function listClasses(filePath) {
  const [packageName] = findCaptures([filePath], /^package (.+)/gm);
  return findCaptures([filePath], /^class (\w+)/gm).map(
    name => `${packageName}.${name}`,
  );
}

function listStringNames(directoryName) {
  const filePath = `${RESOURCES}/${directoryName}/strings.xml`;
  return findCaptures([filePath], /<string name="(\w+)">/g);
}

function getValuesDirectoryName(language) {
  const [code, script] = language.split('-');
  return script ? `values-b+${code}+${script}` : `values-${code}`;
}

function checkReferences() {
  runCheck('Android: every XML file is well-formed', () => {
    const malformedFiles = xmlFiles.filter(
      filePath => XMLValidator.validate(readText(filePath)) !== true,
    );
    assert.deepEqual(malformedFiles, []);
  });

  runCheck('Android: every class that XML names exists', () => {
    const names = findCaptures(xmlFiles, /"(?:app\.paperpin)?(\.[\w.]+)"/g);
    assertIncludesAll(
      kotlinFiles.flatMap(listClasses),
      names.map(name => PACKAGE_NAME + name),
    );
  });

  runCheck('Android: every referenced resource exists', () => {
    const files = listFiles(RESOURCES, ['.xml', '.png']);
    assertIncludesAll(
      [...files.flatMap(listDefinedResources), ...listFontResources()],
      listReferencedResources(),
    );
  });
}

function checkFonts() {
  const familyFiles = listFiles(`${RESOURCES}/font`, ['.xml']);

  runCheck('Android: every font file is in a family', () => {
    assertSameItems(
      findCaptures(familyFiles, /"@(font\/\w+)"/g),
      listFontResources(),
    );
  });

  runCheck('Android: every font family is registered', () => {
    assertSameItems(
      findCaptures(kotlinFiles, /R\.font\.(\w+)/g),
      familyFiles.map(filePath => path.parse(filePath).name),
    );
  });
}

function checkLanguages() {
  runCheck("Android: locale_config declares the app's languages", () => {
    const filePath = `${RESOURCES}/xml/locale_config.xml`;
    assertSameItems(
      findCaptures([filePath], /android:name="(.+)"/g),
      listLanguages(),
    );
  });

  runCheck('Android: every string has every language', () => {
    const translations = listLanguages().filter(language => language !== 'en');
    for (const directoryName of translations.map(getValuesDirectoryName)) {
      assertSameItems(
        listStringNames(directoryName),
        listStringNames('values'),
      );
    }
  });
}

export function checkAndroidProject() {
  checkReferences();
  checkFonts();
  checkLanguages();
}
