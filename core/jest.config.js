module.exports = {
  roots: ['<rootDir>/src'],
  transform: { '\\.ts$': ['ts-jest', { diagnostics: false }] },
  setupFiles: ['<rootDir>/src/testing/seed.ts'],
};
