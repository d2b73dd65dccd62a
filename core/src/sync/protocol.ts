import type { Day } from '../calendar/days';
import type { Timestamp } from '../calendar/timestamps';
import type { Base } from '../edits/versions';
import type { EntityRow, RowKey, WritableEntity } from '../entities/entities';
import type { ErrorCode } from '../errors';

export const MAX_CHANGES_PER_REQUEST = 500;
export const MAX_ROWS_PER_CHANGE = 500;
export const MAX_FIELDS_PER_EDIT = 200;
export const MAX_SYNC_WAIT_MS = 3000;

/** With `fields`, only those are edited. Without, the row is an edit of all that it holds. */
export type ChangeRow = EntityRow<WritableEntity> & { fields?: string[]; base?: Base };

/** Rows that apply together or not at all. */
export interface Change {
  change_id: string;
  /** Marks a generated change, which applies only if its ids have never existed. */
  if_absent?: boolean;
  /** Marks an Undo, which gives way to any edit that its author had not seen. */
  undo?: boolean;
  /** The author's own date, on a change to a recurring rule. */
  made_on?: Day;
  rows: ChangeRow[];
}

export type ChangeStatus = 200 | 403 | 409 | 422;

export interface ChangeResult {
  change_id: string;
  status: ChangeStatus;
  code?: ErrorCode;
  /** The backend's current versions. A row of the change that is missing here does not exist on the backend. */
  rows: EntityRow[];
}

export interface SyncPage {
  changes: EntityRow[];
  next_since: Timestamp;
  has_more: boolean;
  /** With `has_more`: about how many rows are still to come. */
  remaining?: number;
  /** Rows that the backend can no longer read. A phone that has one sends it again. */
  damaged?: RowKey[];
  server_time: Timestamp;
  epoch: string;
}

export interface Tokens {
  access_token: string;
  refresh_token: string;
  user_id: string;
}

export interface ApiErrorBody {
  status: number;
  code: ErrorCode;
  message: string;
}
