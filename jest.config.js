const NATIVE_TESTS = ['<rootDir>/src/services/native/', '\\.test\\.tsx$'];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/build/'],
  testMatch: ['**/*.test.{js,ts,tsx}'],
  transform: {'\\.(js|mjs|ts|tsx)$': 'babel-jest'},
  // These packages ship only ES modules, JSX or Flow.
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|@react-navigation|@shopify|react-native|lucide-react-native|kdbush|supercluster|uuid))',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testPathIgnorePatterns: ['/node_modules/', ...NATIVE_TESTS],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      // Metro uses the source. The compiled build hides its worklets from Babel.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      setupFiles: ['<rootDir>/dev/testing/setupNativeLibraries.js'],
      testMatch: ['<rootDir>/src/services/native/*.test.ts', '**/*.test.tsx'],
    },
  ],
};
