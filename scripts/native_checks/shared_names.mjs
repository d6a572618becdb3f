// Checks the names on which JavaScript, Swift, Objective-C and Kotlin must agree.
import {
  ANDROID_SOURCES,
  findCaptures,
  listFiles,
  listSwiftFiles,
} from './project_files.mjs';
import {assertIncludesAll, assertSameItems, runCheck} from './report.mjs';

const KOTLIN_SOURCES = `${ANDROID_SOURCES}/java/app/paperpin`;

const NATIVE_MODULES = [
  {
    name: 'PaperpinWidgets',
    javaScriptPath: 'src/services/widget_storage.js',
    swiftPath: 'ios/Paperpin/Widgets/WidgetsModule.swift',
    exportsPath: 'ios/Paperpin/Widgets/WidgetsModuleExports.m',
    kotlinPath: `${KOTLIN_SOURCES}/widget/WidgetsModule.kt`,
    iosOnlyMethods: ['beginBackgroundTask', 'endBackgroundTask'],
    androidOnlyMethods: [
      'requestPin',
      'completeConfiguration',
      'cancelConfiguration',
    ],
  },
  {
    name: 'PaperpinBilling',
    javaScriptPath: 'src/services/billing.js',
    swiftPath: 'ios/Paperpin/Billing/BillingModule.swift',
    exportsPath: 'ios/Paperpin/Billing/BillingModuleExports.m',
    kotlinPath: `${KOTLIN_SOURCES}/billing/BillingModule.kt`,
    iosOnlyMethods: [],
    androidOnlyMethods: [],
  },
];

const BACKUP_RULE_PATHS = [
  'ios/Paperpin/NoteBackup.swift',
  `${ANDROID_SOURCES}/res/xml/backup_rules.xml`,
  `${ANDROID_SOURCES}/res/xml/data_extraction_rules.xml`,
];

function listCalledMethods({name, javaScriptPath}, excludedMethods) {
  const pattern = new RegExp(`${name}\\.(\\w+)\\(`, 'g');
  return findCaptures([javaScriptPath], pattern).filter(
    method => !excludedMethods.includes(method),
  );
}

function listExportedSelectors(exportsPath) {
  return findCaptures([exportsPath], /RCT_EXTERN_METHOD\((.+?)\)\n\n/gs).map(
    declaration => declaration.match(/\w+:/g).join(''),
  );
}

function checkNativeModule(nativeModule) {
  const {name, swiftPath, exportsPath, kotlinPath} = nativeModule;

  runCheck(`${name} has the same name in every language`, () => {
    assertSameItems(findCaptures([swiftPath], /@objc\((\w+)\)/g), [name]);
    assertSameItems(findCaptures([exportsPath], /_MODULE\((\w+)/g), [name]);
    assertSameItems(findCaptures([kotlinPath], /NAME = "(\w+)"/g), [name]);
  });

  runCheck(`${name} exports exactly the selectors that Swift defines`, () => {
    assertSameItems(
      listExportedSelectors(exportsPath),
      findCaptures([swiftPath], /@objc\(([\w:]+:)\)/g),
    );
  });

  runCheck(`${name} has every method that JavaScript calls on iOS`, () => {
    assertIncludesAll(
      findCaptures([exportsPath], /RCT_EXTERN_METHOD\((\w+)/g),
      listCalledMethods(nativeModule, nativeModule.androidOnlyMethods),
    );
  });

  runCheck(`${name} has every method that JavaScript calls on Android`, () => {
    assertIncludesAll(
      findCaptures([kotlinPath], /@ReactMethod\s+fun (\w+)/g),
      listCalledMethods(nativeModule, nativeModule.iosOnlyMethods),
    );
  });
}

export function checkSharedNames() {
  NATIVE_MODULES.forEach(checkNativeModule);

  runCheck('Native code shows exactly the registered components', () => {
    assertSameItems(
      findCaptures(
        [...listSwiftFiles(), ...listFiles(KOTLIN_SOURCES, ['.kt'])],
        /(?:withModuleName:|COMPONENT_NAME =|ComponentName\(\): String =) "(\w+)"/g,
      ),
      findCaptures(['src/register_app.js'], /registerComponent\(\s*'(\w+)'/g),
    );
  });

  runCheck('Android registers exactly the font families of the app', () => {
    assertSameItems(
      findCaptures([`${KOTLIN_SOURCES}/NoteFonts.kt`], /"(.+)" to/g),
      findCaptures(['src/theme/fonts.js'], /'(Paperpin .+?)'/g),
    );
  });

  runCheck('The backup rules name the note store', () => {
    const storeNames = findCaptures(
      ['src/services/storage.js'],
      /createAsyncStorage\('(\w+)'\)/g,
    );
    for (const filePath of BACKUP_RULE_PATHS) {
      assertSameItems(
        findCaptures(
          [filePath],
          /(?:async-storage\/databases\/|dbName: ")(\w+)/g,
        ),
        storeNames,
      );
    }
  });
}
