import type { SyncRoutes } from '@/services/api/routes';
import type { Position } from './ledger-store';

export class UnrestoredRowsError extends Error {}

/** Rejects if another user's ledger may have rows that a restored backend lacks, or the backend cannot say. */
export async function refuseIfRowsUnrestored(left: Position, userId: string, api: SyncRoutes): Promise<void> {
  // The user's own copy is of a household that they have left.
  if (left.owner.startsWith(`${userId}/`)) return;
  if (left.hasSetAside) throw new UnrestoredRowsError();
  const page = await api.pull(left.since, 0).catch(() => undefined);
  if (page?.epoch !== left.epoch) throw new UnrestoredRowsError();
}
