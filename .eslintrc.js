const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-date-picker',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-sensitive-info',
  'react-native-share',
  'react-native-simple-toast',
  'react-native-view-shot',
];

// Imports run one way: screens → components → stores → utils.
const FORBIDDEN_IN_RELEASE = ['**/dev/**', '**/test/**'];
const FORBIDDEN_IN_SCREENS = [
  ...FORBIDDEN_IN_RELEASE,
  ...NATIVE_ONLY_LIBRARIES,
  '**/services/**',
  '**/api/**',
];
const FORBIDDEN_IN_COMPONENTS = [...FORBIDDEN_IN_SCREENS, '**/screens/**'];
const FORBIDDEN_IN_STORES = [
  ...FORBIDDEN_IN_COMPONENTS,
  '**/components/**',
  'react',
  'react-native',
];
const FORBIDDEN_IN_UTILS = [...FORBIDDEN_IN_STORES, '**/stores/**', 'mobx*'];

const ICON_BARREL = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>; Metro bundles the barrel.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', {paths: [ICON_BARREL], patterns}],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'android/', 'ios/', 'vendor/'],
  env: {es2022: true},
  rules: {
    'no-nested-ternary': 'error',
    'no-undef': 'error',
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['server/**', 'scripts/**', 'bench/**', 'dev/**', 'test/**'],
      env: {node: true},
    },
    {
      files: [
        'dev/preview/**',
        'dev/screenshots/**',
        'test/e2e/**',
        'bench/**',
      ],
      env: {browser: true},
    },
    {files: ['test/support/**'], env: {jest: true}},
    {
      files: ['src/**'],
      rules: {
        'no-restricted-globals': ['error', 'window', 'document', '__DEV__'],
      },
    },
    restrictImports(['src/**'], FORBIDDEN_IN_SCREENS),
    restrictImports(['src/components/**'], FORBIDDEN_IN_COMPONENTS),
    restrictImports(['src/stores/**'], FORBIDDEN_IN_STORES),
    restrictImports(['src/utils/**'], FORBIDDEN_IN_UTILS),
    restrictImports(
      ['./index.js', 'src/services/**', 'server/**', 'protocol/**'],
      FORBIDDEN_IN_RELEASE,
    ),
  ],
};
