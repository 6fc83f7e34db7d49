const shared = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  transform: {'\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest'},
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      roots: ['<rootDir>'],
      modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/build'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/services/native/'],
      transformIgnorePatterns: ['node_modules/(?!(uuid|supercluster|kdbush)/)'],
    },
  ],
};
