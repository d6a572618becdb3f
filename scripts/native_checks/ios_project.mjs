import assert from 'node:assert/strict';
import path from 'node:path';

import {
  findCaptures,
  listFiles,
  listFontFiles,
  listLanguages,
  listSwiftFiles,
  readPlist,
  readText,
} from './project_files.mjs';
import {assertIncludesAll, assertSameItems, runCheck} from './report.mjs';
import {listPhaseFiles, readTarget} from './xcode_project.mjs';

const APP = 'Paperpin';
const WIDGET = 'PaperpinWidget';
const EMBED_PHASE = 'Embed Foundation Extensions';
const BUNDLE_PHASE = 'Bundle React Native code and images';
const RESOURCE_EXTENSIONS = ['.xcassets', '.xcprivacy', '.xcstrings'];
const ASSET_NAME_PATTERN = /(?:imageName: |Color\(|UIColor\(named: )"(\w+)"/g;
const LOCALIZED_TEXT_PATTERN =
  /(?:localized: |Resource = |Representation = |DisplayName\(|description\(|@Parameter\(title: )"(.+?)"/g;

/** A target owns the directory of its name, and ios/Shared. */
function listTargetFiles(targetName, extensions) {
  return [`ios/${targetName}`, 'ios/Shared'].flatMap(directory =>
    listFiles(directory, extensions),
  );
}

function listProjectFiles(extensions) {
  return [APP, WIDGET].flatMap(name => listTargetFiles(name, extensions));
}

function readStringCatalog(filePath) {
  return JSON.parse(readText(filePath)).strings;
}

function checkTarget(targetName, externalResources) {
  runCheck(`iOS: ${targetName} compiles exactly its source files`, () => {
    assertSameItems(
      listPhaseFiles(targetName, 'PBXSourcesBuildPhase'),
      listTargetFiles(targetName, ['.swift', '.m']),
    );
  });

  runCheck(`iOS: ${targetName} bundles exactly its resources`, () => {
    assertSameItems(listPhaseFiles(targetName, 'PBXResourcesBuildPhase'), [
      ...listTargetFiles(targetName, RESOURCE_EXTENSIONS),
      ...externalResources,
    ]);
  });

  runCheck(`iOS: ${targetName} has the app group that Swift uses`, () => {
    const appGroups = findCaptures(listSwiftFiles(), /"(group\.[\w.]+)"/g);
    for (const settings of readTarget(targetName).configurations) {
      const entitlements = readPlist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`);
      assertSameItems(
        entitlements['com.apple.security.application-groups'],
        appGroups,
      );
    }
  });

  runCheck(`iOS: ${targetName} declares the app's languages`, () => {
    for (const settings of readTarget(targetName).configurations) {
      const info = readPlist(`ios/${settings.INFOPLIST_FILE}`);
      assertSameItems(info.CFBundleLocalizations, listLanguages());
    }
  });
}

function checkWidgetEmbedding() {
  runCheck('iOS: the app depends on the widget target', () => {
    assertIncludesAll(readTarget(APP).dependencyNames, [WIDGET]);
  });

  runCheck('iOS: the app embeds the widget', () => {
    assertSameItems(listPhaseFiles(APP, EMBED_PHASE), [`ios/${WIDGET}.appex`]);
  });

  // The opposite order is a dependency cycle in Xcode.
  runCheck('iOS: the widget is embedded before JavaScript is bundled', () => {
    const expectedOrder = [EMBED_PHASE, BUNDLE_PHASE];
    const names = readTarget(APP).phases.map(phase => phase.name);
    const order = names.filter(name => expectedOrder.includes(name));
    assert.deepEqual(order, expectedOrder);
  });
}

function listImageSetFiles(imageSetPath) {
  const {images} = JSON.parse(readText(`${imageSetPath}/Contents.json`));
  return images
    .filter(image => image.filename)
    .map(image => path.join(imageSetPath, image.filename));
}

function checkAssets() {
  runCheck('iOS: UIAppFonts lists exactly the font files', () => {
    assertSameItems(
      readPlist(`ios/${APP}/Info.plist`).UIAppFonts,
      listFontFiles().map(filePath => path.basename(filePath)),
    );
  });

  runCheck('iOS: the asset catalogs list exactly their images', () => {
    const imageSets = listProjectFiles(['.imageset', '.appiconset']);
    assertSameItems(
      listProjectFiles(['.png']),
      imageSets.flatMap(listImageSetFiles),
    );
  });

  runCheck('iOS: every asset that Swift names exists', () => {
    const assets = listProjectFiles(['.imageset', '.colorset']);
    assertIncludesAll(
      assets.map(assetPath => path.parse(assetPath).name),
      findCaptures(listSwiftFiles(), ASSET_NAME_PATTERN),
    );
  });
}

function checkStrings() {
  runCheck('iOS: the string catalog has all localised text', () => {
    assertIncludesAll(
      Object.keys(readStringCatalog('ios/Shared/Localizable.xcstrings')),
      findCaptures(listSwiftFiles(), LOCALIZED_TEXT_PATTERN),
    );
  });

  runCheck('iOS: every string has every language', () => {
    const entries = listProjectFiles(['.xcstrings'])
      .flatMap(filePath => Object.values(readStringCatalog(filePath)))
      .filter(entry => entry.shouldTranslate !== false);
    for (const {localizations} of entries) {
      assertSameItems(Object.keys(localizations), listLanguages());
    }
  });
}

export function checkIosProject() {
  checkTarget(APP, [...listFontFiles(), 'assets/fonts/OFL.txt']);
  checkTarget(WIDGET, []);
  checkWidgetEmbedding();
  checkAssets();
  checkStrings();
}
