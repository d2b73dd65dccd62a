/** Why a browser cannot keep the ledger: a page on plain http, or a private window or blocked site data. */
export type StorageObstacle = 'insecure' | 'private';

/** A phone has none. */
export const findStorageObstacle = (): Promise<StorageObstacle | null> => Promise.resolve(null);
