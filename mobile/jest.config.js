import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

/** Prefixes of the packages that ship ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'd3-',
  'internmap',
  'kdbush',
  'polylabel',
  'quickselect',
  'rbush',
  'tinyqueue',
  'react-error-boundary',
];

function createProject({ watchPlugins, passWithNoTests, ...preset }) {
  return {
    ...preset,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      ...preset.setupFiles,
      '<rootDir>/jest/disableAnimations.ts',
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    // The entry that Metro uses, whose worklets Babel can still transform.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

export default {
  testTimeout: 120_000,
  maxWorkers: 2,
  // On a busy machine a worker needs more than the default 500 ms, which Jest reports as a leak.
  workerGracefulExitTimeout: 2000,
  projects: [iosPreset, androidPreset].map(createProject),
};
