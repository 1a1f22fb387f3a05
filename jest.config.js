/** Packages that publish untranspiled ES modules or JSX. */
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo/',
  '@shopify/flash-list',
  '@notifee',
  '@rnmapbox',
  '@sentry',
  'nativewind',
  'lucide-react-native',
  'supercluster',
  'kdbush',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  cacheDirectory: '<rootDir>/.cache/jest',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup/jestSetup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/(server|build|\\.cache)/'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/emptyModule.ts' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
    'node_modules/react-native-(reanimated|worklets)/plugin/',
    'node_modules/@react-native/babel-preset/',
  ],
};
