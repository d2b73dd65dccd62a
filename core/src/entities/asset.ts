import type { Day } from '../calendar/days';
import type { Currency } from '../money/currencies';
import { Checked, currency, day, flag, money, name, oneOf, optional, uuid } from './checks';
import { LedgerRow, NO_CURRENCY } from './ledger-row';

export const ASSET_KINDS = ['cash', 'savings', 'investment', 'real_estate', 'loan'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

export class AssetAccount extends LedgerRow {
  @Checked(uuid) owner_id: string = '';
  @Checked(name) name: string = '';
  @Checked(oneOf(ASSET_KINDS)) kind: AssetKind = 'cash';
  @Checked(currency) currency: Currency = NO_CURRENCY;
  @Checked(flag) archived: boolean = false;
  /** The balance to reach, in the account's currency. For a debt it is zero or less. */
  @Checked(optional(money('balance'))) target_balance: string | null = null;
  @Checked(optional(day)) target_on: Day | null = null;
}

/** What the account form holds: an account, and perhaps its first balance. */
export class OpeningAccount extends AssetAccount {
  @Checked(optional(money('balance'))) balance: string | null = null;
}

/** An account's balance on a day. */
export class AssetSnapshot extends LedgerRow {
  @Checked(uuid) account_id: string = '';
  @Checked(day) as_of: Day = '';
  @Checked(money('balance')) balance: string = '';
  /** The account's, as the member saw it. Null on a row that was stored without one. */
  @Checked(optional(currency)) currency: Currency | null = null;
  /** On the zero that closed an account: the balance that it had until then. */
  @Checked(optional(money('balance'))) closed_from: string | null = null;
}
