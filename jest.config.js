const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@icons/(.*)$': '<rootDir>/node_modules/lucide/dist/esm/icons/$1.mjs',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^libphonenumber-js/es6$': '<rootDir>/node_modules/libphonenumber-js/min/es6/index.js',
  '^expo-sqlite$': '<rootDir>/test/expoSqlite.ts',
  '^expo-sqlite/kv-store$': '<rootDir>/test/keyValueStore.ts',
};
const roots = ['<rootDir>/src', '<rootDir>/test'];
const ES_MODULES = 'd3-[a-z]+|lucide|@exodus|ensure-string|@noble|react-error-boundary|libphonenumber-js';

const phone = (platform) => {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];
  const compiled = [transformer, { ...options, caller: { ...options.caller, supportsReactCompiler: true } }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots,
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['**/*.phone.test.tsx'],
    transform: { '\\.mjs$': [transformer, options], '/src/.*\\.tsx?$': compiled },
    transformIgnorePatterns: [
      `node_modules/(?!(${ES_MODULES}|@?react-native|@?expo|@react-navigation|standard-navigation|nanoid|@tanstack|use-latest-callback))`,
    ],
    setupFiles: ['<rootDir>/test/phoneSetup.ts'],
  };
};

module.exports = {
  testTimeout: 300_000,
  // The app under the phone presets keeps timers, such as the one for midnight.
  forceExit: true,
  projects: [
    {
      displayName: 'unit',
      roots,
      moduleNameMapper: {
        ...moduleNameMapper,
        '^expo-file-system/legacy$': '<rootDir>/test/expoFileSystem.ts',
      },
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      // Only the types and the module syntax are compiled: the phone's further steps make the simulation several times slower.
      transform: {
        '\\.(m?js|ts)$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs', 'dynamic-import-node'],
          },
        ],
      },
      sandboxInjectedGlobals: [
        'Math',
        'Object',
        'Array',
        'JSON',
        'Map',
        'Set',
        'String',
        'Number',
        'Symbol',
        'Promise',
      ],
      transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES})/)`],
      setupFiles: ['<rootDir>/test/unitSetup.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
