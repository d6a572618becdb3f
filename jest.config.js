const os = require('node:os');

// More server tests at once could exhaust PostgreSQL's default 100 connections.
const MAX_WORKER_COUNT = 4;

// Packages that ship ES modules or JSX, which Jest must transform.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  '@notifee',
  'lucide-react-native',
  'standard-navigation',
  'mobx',
  'htmlparser2',
  'dom',
  'entities',
];

function createAppProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    ],
    setupFiles: ['<rootDir>/test/support/jest_setup.js'],
    // mobx-state-tree settles a flow through queueMicrotask.
    fakeTimers: {doNotFake: ['queueMicrotask', 'nextTick']},
    testMatch,
    testPathIgnorePatterns: ['<rootDir>/test/server/'],
  };
}

// Reminder tests cross this zone's daylight saving changes.
process.env.TZ = 'America/New_York';

module.exports = {
  // The first test of a file also transforms the modules that load lazily.
  testTimeout: 180000,
  // The default leaves one core idle, which doubles the time on two cores.
  maxWorkers: Math.min(os.availableParallelism(), MAX_WORKER_COUNT),
  projects: [
    createAppProject('ios', ['<rootDir>/test/**/*.test.js']),
    createAppProject('android', [
      '<rootDir>/test/{screens,services}/**/*.test.js',
    ]),
    '<rootDir>/test/server/jest.config.js',
  ],
};
