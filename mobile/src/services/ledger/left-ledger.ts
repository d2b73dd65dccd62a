import type { SyncRoutes } from '../api/routes';
import type { Position } from './ledger-store';

export class OnlyCopiesLeft extends Error {}

/** Rejects if another user's ledger may have rows that a restored backend lacks, or the backend cannot say. */
export async function spareOnlyCopies(left: Position, userId: string, api: SyncRoutes): Promise<void> {
  // The user's own copy is of a household that they have left.
  if (left.owner.startsWith(`${userId}/`)) return;
  if (left.hasSetAside) throw new OnlyCopiesLeft();
  const page = await api.pull(left.since, 0).catch(() => undefined);
  if (page?.epoch !== left.epoch) throw new OnlyCopiesLeft();
}
