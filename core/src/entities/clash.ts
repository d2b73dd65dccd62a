import { Checked, must, uuid } from './checks';
import type { EntityRow, WritableEntity } from './entities';
import { LedgerRow } from './ledger-row';

const list = must(Array.isArray);

/** Tells a member that values which they saved gave way to someone else's. The backend writes it, and they delete it. */
export class Clash extends LedgerRow {
  @Checked(uuid) member_id: string = '';
  /** The same member, when the other edit came from another of their devices. */
  @Checked(uuid) winner_id: string = '';
  /** With `deleted_at` among them, one side had deleted the row. */
  @Checked(list) fields: string[] = [];
  /** The row, or a purchase's rows, as each side left it. */
  @Checked(list) lost: EntityRow<WritableEntity>[] = [];
  @Checked(list) kept: EntityRow<WritableEntity>[] = [];
}
