const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
  'lucide-react-native',
  'd3-',
  'internmap',
  'flatqueue',
  'react-error-boundary',
  'standard-navigation',
];
const transformIgnorePatterns = [`/node_modules/(?!${ES_MODULES.join('|')})`];
const QUIET = '<rootDir>/tests/support/quiet.js';

const onPhone = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/app/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [QUIET, '<rootDir>/tests/app/setup.js'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
    fakeTimers: {
      // Time passes only while a test waits, so no timer changes the screen behind its back.
      enableGlobally: true,
      // React's scheduler runs on these, and would be left waiting on a fake one.
      doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask', 'performance'],
    },
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/app/empty.js',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  // A worker that has grown large takes longer to exit than Jest waits.
  workerIdleMemoryLimit: '400MB',
  testSequencer: '<rootDir>/tests/support/sequencer.js',
  projects: [
    {
      displayName: 'data',
      testMatch: ['<rootDir>/tests/{data,spice,project}/**/*.test.js'],
      setupFiles: ['<rootDir>/tests/support/seed.js'],
      setupFilesAfterEnv: [QUIET],
      // Looking these up through Jest's sandbox makes the searches several times slower.
      sandboxInjectedGlobals: ['Math', 'Number', 'Infinity', 'Object', 'JSON'],
      transform: { '\\.m?[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns,
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
