import type { Timestamp } from '../calendar/timestamps';

/** Rows of every kind, deleted ones included. Past it, rows can still be edited and deleted. */
export const MAX_HOUSEHOLD_ROWS = 1_000_000;

export type WorkKind = 'restating' | 'import' | 'filling' | 'backup' | 'repair';

/** Long work that the backend is doing on a household. `done` over `total` is the part that is done. */
export interface WorkProgress {
  kind: WorkKind;
  done: number;
  total: number;
}

export interface BackupStatus {
  /** When the last backup that was read back whole was begun. */
  last_backup_at: Timestamp | null;
  automatic: boolean;
}
