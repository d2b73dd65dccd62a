import type { StorageObstacle } from './storage-obstacle';

export async function findStorageObstacle(): Promise<StorageObstacle | null> {
  if (!isSecureContext) return 'insecure';
  try {
    await navigator.storage.getDirectory();
    return null;
  } catch {
    return 'private';
  }
}
