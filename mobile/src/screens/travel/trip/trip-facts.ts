import type { Allowance, Minor, TripSummary } from '@family-ledger/core';

export interface TripFact {
  name: 'left' | 'perDay' | 'under' | 'over' | 'difference';
  amount: Minor;
  signed?: boolean;
  tone?: 'good' | 'danger';
}

function budgetFacts({ remaining, perDay }: Allowance, closed: boolean): TripFact[] {
  if (remaining < 0n) return [{ name: 'over', amount: -remaining, tone: 'danger' }];
  if (closed) return [{ name: 'under', amount: remaining, tone: 'good' }];
  const left: TripFact = { name: 'left', amount: remaining };
  return perDay === null ? [left] : [left, { name: 'perDay', amount: perDay }];
}

/** What goes with a trip's total: where its budget stands, and how its statements compared with the estimates. */
export function tripFacts({ allowance, checked, statementDifference }: TripSummary, closed: boolean): TripFact[] {
  const difference: TripFact = { name: 'difference', amount: statementDifference, signed: true };
  return [...(allowance ? budgetFacts(allowance, closed) : []), ...(checked.length > 0 ? [difference] : [])];
}
