const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@mapbox',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'kdbush',
  'nativewind',
  'pbf',
  'quick-lru',
  'react-native',
  'standard-navigation',
  'suncalc',
  'supercluster',
  'uuid',
];

/**
 * @param {'ios' | 'android'} platform
 * @param {string[]} testMatch
 */
function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/consoleGuard.ts', '<rootDir>/test/jestSetup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    // Only components and device adapters can differ by platform.
    createProject('android', ['<rootDir>/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts']),
  ],
};
