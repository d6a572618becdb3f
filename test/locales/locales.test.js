import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {RESOURCES} from '../../src/locales';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;
const TRANSLATED_LANGUAGES = ['ko', 'ja', 'zh-Hans', 'zh-Hant'];

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(language) {
  const entries = flattenMessages(RESOURCES[language].translation).map(
    ([key, message]) => [key, (message.match(/{{\w+/g) ?? []).sort()],
  );
  return Object.fromEntries(entries);
}

function getDefinedKeys() {
  const keys = Object.keys(getPlaceholdersByKey('en'));
  return keys.map(key => key.replace(PLURAL_SUFFIX_PATTERN, ''));
}

function findUsedKeys() {
  const features = Object.keys(RESOURCES.en.translation).join('|');
  const keyPattern = new RegExp(
    `(?<=['"])(${features})\\.[\\w.]+(?=['"])`,
    'g',
  );
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName =>
      readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .flatMap(source => source.match(keyPattern) ?? []);
}

it.each(TRANSLATED_LANGUAGES)(
  '%s has each English key with its placeholders',
  language => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  },
);

it('defines every key that the source uses', () => {
  const definedKeys = getDefinedKeys();

  expect(findUsedKeys().filter(key => !definedKeys.includes(key))).toEqual([]);
});

it('defines no key that the source does not use', () => {
  const usedKeys = findUsedKeys();

  expect(getDefinedKeys().filter(key => !usedKeys.includes(key))).toEqual([]);
});

it('defines both forms of every plural', () => {
  const keys = Object.keys(getPlaceholdersByKey('en'));
  const requiredKeys = keys
    .filter(key => PLURAL_SUFFIX_PATTERN.test(key))
    .flatMap(key => [
      key.replace(PLURAL_SUFFIX_PATTERN, '_one'),
      key.replace(PLURAL_SUFFIX_PATTERN, '_other'),
    ]);

  expect(keys).toEqual(expect.arrayContaining(requiredKeys));
});
