module.exports = {
  roots: ['<rootDir>/src'],
  transform: { '\\.ts$': ['ts-jest', { diagnostics: false }] },
  moduleNameMapper: {
    '^@family-ledger/core(/.*)?$': '<rootDir>/../core/src$1',
    '^(\\.\\.?/.*)\\.js$': ['$1.js', '$1'],
  },
  globalSetup: '<rootDir>/src/testing/global-setup.ts',
  globalTeardown: '<rootDir>/src/testing/global-teardown.ts',
  setupFiles: ['reflect-metadata', '<rootDir>/../core/src/testing/seed.ts'],
  testTimeout: 120_000,
  // Each embedded database is a few hundred megabytes that a worker is slow to give back.
  workerIdleMemoryLimit: '1GB',
};
