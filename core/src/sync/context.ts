import type { Timestamp } from '../calendar/timestamps';
import type { AssetSnapshot } from '../entities/asset';
import type { Entity, Rows } from '../entities/entities';
import type { Household } from '../entities/household';
import type { Transaction } from '../entities/transaction';
import type { RateBook } from '../money/rates';

/** One household's stored rows, tombstones included, as they are after every earlier change. */
export interface StoredLedger {
  find<E extends Entity>(entity: E, id: string): Promise<Rows[E] | undefined>;
  sharesOf(installmentId: string): Promise<Transaction[]>;
  entriesOfTrip(tripId: string): Promise<Transaction[]>;
  balancesOf(accountId: string): Promise<AssetSnapshot[]>;
}

export interface MergeContext extends StoredLedger {
  household: Household;
  /** Who sent the change. */
  userId: string;
  now: Timestamp;
  rates: RateBook;
}
