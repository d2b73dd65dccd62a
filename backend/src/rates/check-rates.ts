import { addDays, CURRENCIES, type Currency, type Day, daysBetween, type RateTable } from '@family-ledger/core';
import { OperatorError } from '../common/operator-error';

const DAYS_AHEAD = 7;
const NEAR_DAYS = 31;
// No supported currency has moved by a quarter in a day since the euro began, or fivefold in all that time.
const NEAR_FACTOR = 1.5;
const FAR_FACTOR = 5;

interface Quote {
  day: Day;
  rate: number;
  isNew: boolean;
  starter?: boolean;
}

/** A table from the future would stay the latest until its day came. */
export function checkDates(tables: RateTable[], today: Day): void {
  const early = tables.find(({ asOf }) => asOf > addDays(today, DAYS_AHEAD));
  if (early) throw new OperatorError(`The table of ${early.asOf} is dated in the future: today is ${today}.`);
}

/** Refuses a new rate that is far from the one before or after it. A rate that is already stored passes. */
export function checkJumps(tables: RateTable[], stored: RateTable[]): void {
  for (const currency of CURRENCIES) {
    const quotes = timeline(currency, tables, stored);
    quotes.forEach((quote, index) => {
      const before = quotes[index - 1];
      if (before && isJump(before, quote)) throw jumpError(currency, before, quote);
    });
  }
}

function timeline(currency: Currency, tables: RateTable[], stored: RateTable[]): Quote[] {
  const quotesIn = (source: RateTable[], isNew: boolean) =>
    source.flatMap(({ asOf: day, rates: { [currency]: rate }, starter }) =>
      rate ? [{ day, rate, isNew, starter }] : [],
    );
  const known = quotesIn(stored, false);
  const knownRates = new Map(known.map(({ day, rate }) => [day, rate]));
  const added = quotesIn(tables, true).filter(({ day, rate }) => knownRates.get(day) !== rate);
  return [...known, ...added].sort((a, b) => (a.day < b.day ? -1 : Number(a.day > b.day)));
}

function isJump(before: Quote, after: Quote): boolean {
  const factor = Math.max(before.rate / after.rate, after.rate / before.rate);
  if (factor <= NEAR_FACTOR || !(before.isNew || after.isNew)) return false;
  const near = daysBetween(before.day, after.day) <= NEAR_DAYS && !before.starter && !after.starter;
  return near || factor > FAR_FACTOR;
}

function jumpError(currency: Currency, before: Quote, after: Quote): OperatorError {
  const added = after.isNew ? after : before;
  const other = after.isNew ? before : after;
  return new OperatorError(
    `${currency} is ${added.rate} on ${added.day}, far from ${other.rate} on ${other.day}. ` +
      'If that is real, load it with "family-ledger rates import --allow-jumps".',
  );
}
