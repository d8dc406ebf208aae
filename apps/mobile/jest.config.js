const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'lucide-react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'immer',
  'react-redux',
  '@reduxjs',
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/test/faults/'],
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.(mjs|[jt]sx?)$': ['<rootDir>/test/babelTransformer.js', { platform }] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/reduceOverhead.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.tsx'],
  };
}

/** The fault run uses the real network, so it needs Node's fetch instead of Expo's native one. */
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
const faultProject = {
  ...defineProject('ios'),
  displayName: 'faults',
  testMatch: ['<rootDir>/test/faults/*.test.ts'],
  testPathIgnorePatterns: [],
};

module.exports = {
  projects: [defineProject('ios'), defineProject('android'), faultProject],
  testTimeout: 60_000,
  // The default is one worker on two cores, and a worker's heap grows with each file that loads the app.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  workerIdleMemoryLimit: '1500MB',
};
