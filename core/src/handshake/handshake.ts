import { newRow, type Rows, WRITABLE, type WritableEntity } from '../entities/entities';
import type { SyncPage } from '../sync/protocol';

/** Rises only when an app that speaks the previous one would do harm. Adding a field or a route does not raise it. */
export const PROTOCOL = 2;
export const OLDEST_PROTOCOL = 2;

export const PROTOCOL_HEADER = 'Ledger-Protocol';

/** Names the household that the sender means to act on, or `NO_HOUSEHOLD`. */
export const HOUSEHOLD_HEADER = 'Ledger-Household';
export const NO_HOUSEHOLD = 'none';

/** With no household to act on, nothing can be mistaken for the one named. */
export const isOtherHousehold = (named: string | undefined, actual: string | null | undefined): boolean =>
  named !== undefined && Boolean(actual) && named !== actual;

/** A request that names no protocol speaks whole rows, which every backend takes. */
export const isTooOld = (protocol: string | undefined): boolean =>
  protocol !== undefined && !(Number(protocol) >= OLDEST_PROTOCOL);

/** What a backend offers besides storing rows: a route, or a setting of the household. */
const FEATURES = ['devices', 'handing_over', 'imports', 'loans', 'month_start_day', 'settling_up', 'upkeep'] as const;

type Field = { [E in WritableEntity]: `${E}.${keyof Rows[E] & string}` }[WritableEntity];

/** Something that an app may know and its backend may not: an entity, a field such as `transaction.refund`, or a feature. */
export type Capability = WritableEntity | Field | (typeof FEATURES)[number];

export interface PageWithCapabilities extends SyncPage {
  /** Given to a request that names its protocol and is not held. */
  capabilities?: string[];
}

/** What this version can store and serve. Entities and fields are read from their classes, so a new one needs no entry here. */
export function capabilities(): string[] {
  const entities = Object.keys(WRITABLE) as WritableEntity[];
  const fields = entities.flatMap((entity) => Object.keys(newRow(entity, {})).map((field) => `${entity}.${field}`));
  return [...FEATURES, ...entities, ...fields];
}
