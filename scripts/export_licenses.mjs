// Writes the licences of the fonts and of every package in the release bundles.
// Run `npm run bundle` first.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {DomUtils, parseDocument} from 'htmlparser2';

const OUTPUT_PATH = 'assets/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /.*node_modules\/(@[^/]+\/)?[^/]+/;

function listPackageDirectories(platform) {
  const sourceMap = readFileSync(
    `build/bundles/${platform}.bundle.map`,
    'utf8',
  );
  return JSON.parse(sourceMap)
    .sources.map(source => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0])
    .filter(Boolean);
}

// Some licences are Markdown, with headings and character references.
function readPlainText(filePath) {
  const markup = readFileSync(filePath, 'utf8')
    .replaceAll('<', '&lt;')
    .replace(/^#+ |\b_|_\b/gm, '');
  return DomUtils.textContent(parseDocument(markup));
}

// Licence files are wrapped for 80 columns, which is ragged on a phone.
function readParagraphs(filePath) {
  return readPlainText(filePath)
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/[-=]{4,}|\s+/g, ' ').trim())
    .join('\n\n');
}

function readPackageLicense(directory) {
  const {name, license} = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readParagraphs(path.join(directory, fileName))
    : license;
  return {name, license, text};
}

const fontLicense = {
  name: 'Paperpin Hand, Brush, Typewriter',
  license: 'OFL-1.1',
  text: readParagraphs('assets/fonts/OFL.txt'),
};
const packageLicenses = ['ios', 'android']
  .flatMap(listPackageDirectories)
  .map(readPackageLicense)
  .sort((first, second) => first.name.localeCompare(second.name));
const licensesByName = new Map(
  [fontLicense, ...packageLicenses].map(entry => [entry.name, entry]),
);

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify([...licensesByName.values()], null, 2)}\n`,
);
