import type { Day } from '../calendar/days';
import type { Currency } from '../money/currencies';
import { Checked, currency, day, must, rateFigure } from './checks';
import { LedgerRow, NO_CURRENCY } from './ledger-row';

const otherCurrency = must((value, row) => value !== row.currency);

/** A member's word that on `as_of`, `from` units of `currency` were worth `to` units of `home_currency`. */
export class TypedRate extends LedgerRow {
  @Checked(currency) currency: Currency = NO_CURRENCY;
  @Checked((value, row) => currency(value, row) ?? otherCurrency(value, row)) home_currency: Currency = NO_CURRENCY;
  @Checked(rateFigure) from: string = '';
  @Checked(rateFigure) to: string = '';
  @Checked(day) as_of: Day = '';
}
