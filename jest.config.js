/** Name prefixes of the packages that publish only ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rneui',
  '@gorhom',
  '@shopify/flash-list',
  'uuid',
  'd3-',
  'internmap',
];

const sharedOptions = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
    transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', platform } }] },
    // The entry points that Metro resolves. The packages' CommonJS builds fail under Jest.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/__tests__/support/setup/mockNativeModules.ts',
      '<rootDir>/__tests__/support/setup/failOnConsoleOutput.ts',
    ],
  };
}

module.exports = {
  // The default leaves one core idle, which halves the speed on a two-core CI machine.
  maxWorkers: '100%',
  // The first test of a screen also pays for transforming React Native.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
