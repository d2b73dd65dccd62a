import type { Day } from '../calendar/days';
import { settlementId } from '../entities/derived-ids';
import type { Transaction } from '../entities/transaction';
import { fromMinor, largestAmount } from '../money/money';
import type { Debt, Reckoning, SettlingScope } from './reckoning';

/** The id of the pair's settlement number `round`, whichever of them records it and whichever way the money goes. */
export const settlementIdOf = ({ tripId, month }: SettlingScope, { from, to }: Debt, round: number): string =>
  settlementId(tripId ?? month, [from, to].sort(), round);

/** The transfer that pays a debt. One that is too large for an entry is paid in several. */
export function settlementFields(scope: SettlingScope, { currency, ratio }: Reckoning, debt: Debt, today: Day) {
  const most = largestAmount('entry', currency);
  return {
    type: 'transfer',
    member_id: debt.from,
    amount: fromMinor(debt.amount < most ? debt.amount : most, currency),
    currency,
    occurred_on: today,
    trip_id: scope.tripId,
    trip_segment: scope.tripId === null ? null : 'on_trip',
    settlement: { to: debt.to, month: scope.month, ratio },
  } satisfies Partial<Transaction>;
}
