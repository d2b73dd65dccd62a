import type { Timestamp } from '../calendar/timestamps';
import type { Currency } from '../money/currencies';
import { Checked, optional, timestamp, uuid } from './checks';

/**
 * What every entity has. In these classes a field's initial value is its default: a request may leave out any field
 * whose default passes its check.
 */
export class LedgerRow {
  @Checked(uuid) id: string = '';
  @Checked(uuid) household_id: string = '';
  @Checked(timestamp) updated_at: Timestamp = '';
  @Checked(optional(timestamp)) deleted_at: Timestamp | null = null;
}

/** The start value of a required currency field. It fails the field's check. */
export const NO_CURRENCY = '' as Currency;

export const isLive = (row: Pick<LedgerRow, 'deleted_at'>): boolean => row.deleted_at === null;

/** A row's figures as a member last set them, kept by the backend while the home currency is a different one. */
export type AsSet<Row, Figures extends keyof Row> = Pick<Row, Figures> & { home_currency: Currency };

/** The same for figures that are set one by one. `set_in` names those that were set in yet another home currency. */
export type EachAsSet<Row, Figures extends keyof Row> = Partial<Pick<Row, Figures>> & {
  home_currency: Currency;
  set_in?: Partial<Record<Figures, Currency>>;
};
