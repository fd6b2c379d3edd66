const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^expo-sqlite$': '<rootDir>/test/expoSqlite.ts',
    '^expo-sqlite/kv-store$': '<rootDir>/test/keyValueStore.ts',
  },
  roots: ['<rootDir>/src', '<rootDir>/test'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.(m?js|tsx?)$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', isNodeEnv: true } }],
      },
      transformIgnorePatterns: ['node_modules/(?!(d3-.*|expo/virtual)/)'],
      setupFiles: ['<rootDir>/test/unitSetup.ts'],
    },
  ],
};
