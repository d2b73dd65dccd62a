const moduleNameMapper = {
  '^@family-ledger/core$': '<rootDir>/../core/src/index.ts',
  '^@family-ledger/core/(.*)$': '<rootDir>/../core/src/$1/index.ts',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^uuid$': require.resolve('uuid'),
  '\\.css$': '<rootDir>/test/empty.js',
};
const plainNodeTests = '<rootDir>/src/services/(?!device/).*\\.test\\.ts$';
/** Where the phones differ: going back, the lock, links, the keyboard and languages. */
const platformTests = ['navigation', 'screens/lock', 'screens/sign-in', 'components', 'services/device', 'i18n'].map(
  (folder) => `<rootDir>/src/${folder}/**/*.test.ts?(x)`,
);
const sourceOnlyPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@gluestack-ui',
  '@shopify/flash-list',
  'nativewind',
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  moduleNameMapper,
  testPathIgnorePatterns: [plainNodeTests],
  transformIgnorePatterns: [
    `/node_modules/(?!${sourceOnlyPackages.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['<rootDir>/test/hermes.js', '<rootDir>/test/native-modules.js', '<rootDir>/test/data-modules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/live-updates.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    phone('ios'),
    { ...phone('android'), ...(!process.env.TEST_FULL && { testMatch: platformTests }) },
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/src'],
      moduleNameMapper,
      testRegex: 'src/services/(?!device/).*\\.test\\.ts$',
      transform: { '\\.tsx?$': ['ts-jest', { tsconfig: '<rootDir>/test/tsconfig.json' }] },
    },
  ],
};
