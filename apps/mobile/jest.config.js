const transformedPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@fortawesome',
  '@reduxjs',
  'react-redux',
  'immer',
  'kysely',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')}))`],
  testTimeout: 60_000,
  // WebAssembly memory never shrinks, so a worker that has opened many databases is replaced.
  workerIdleMemoryLimit: '1GB',
};
