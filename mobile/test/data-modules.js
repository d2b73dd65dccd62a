jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => require('./sql-database').openSqlDatabase(),
  deleteDatabaseAsync: async () => undefined,
}));

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID, createHash } = require('node:crypto');
  return {
    randomUUID,
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
