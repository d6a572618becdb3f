import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import expoPlist from '@expo/plist';

export const ANDROID_SOURCES = 'android/app/src/main';

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

export function readPlist(filePath) {
  return expoPlist.default.parse(readText(filePath));
}

/** Returns the paths below `directory` that have one of `extensions`. */
export function listFiles(directory, extensions) {
  return readdirSync(directory, {recursive: true})
    .filter(name => extensions.includes(path.extname(name)))
    .map(name => path.join(directory, name));
}

export function listSwiftFiles() {
  return ['ios/Paperpin', 'ios/PaperpinWidget', 'ios/Shared'].flatMap(
    directory => listFiles(directory, ['.swift']),
  );
}

export function listFontFiles() {
  return listFiles('assets/fonts', ['.ttf']);
}

export function listLanguages() {
  return listFiles('src/locales', ['.json']).map(filePath =>
    path.basename(filePath, '.json'),
  );
}

/** Returns the first capture group of each match of `pattern` in the files. */
export function findCaptures(filePaths, pattern) {
  return filePaths.flatMap(filePath =>
    [...readText(filePath).matchAll(pattern)].map(match => match[1]),
  );
}
