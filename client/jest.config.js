const path = require('node:path');

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@gorhom',
  '@iconify-icons',
  '@shopify/flash-list',
];

// Both presets render every screen, and test the directories whose code depends on the platform.
const TEST_PATTERNS = {
  ios: ['**/*.test.tsx', '!**/*.android.test.tsx'],
  android: ['**/everyScreen.test.tsx', '**/src/{adapters,components}/**/*.test.tsx', '**/*.android.test.tsx'],
};

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  roots: [__dirname, path.join(__dirname, '../dev/app')],
  testMatch: TEST_PATTERNS[platform],
  transform: Object.fromEntries(
    ['\\.[jt]sx?$', '\\.mjs$'].map((pattern) => [
      pattern,
      // With the engine, Babel applies the syntax transforms of the app's bundle, which are fewer.
      ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } }],
    ]),
  ),
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  clearMocks: true,
  // A real timer would update the screen at a moment that depends on the speed of the machine.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
});

// The first test of a file also pays for transforming the modules that it loads lazily.
module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testSequencer: require.resolve('./jest.sequencer'),
  testTimeout: 120_000,
  maxWorkers: '100%',
};
