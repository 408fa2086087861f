const PACKAGES_TO_TRANSFORM = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'uuid',
]

const transformIgnorePatterns = [
  `/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
]

/** Screen tests (`*.test.tsx`) run once on each platform's React Native code path. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    testPathIgnorePatterns: [
      '/node_modules/',
      ...(platform === 'ios' ? ['\\.android\\.test'] : []),
    ],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.ts'],
    transformIgnorePatterns,
  }
}

module.exports = {
  // With a cold cache, the first test of a file also transforms React Native's lazy modules.
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
}
