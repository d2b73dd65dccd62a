import { isTimestamp, toTimestamp } from '../calendar/timestamps';
import { PRICE_GROUP, UNEDITED_FIELDS } from '../edits/field-groups';
import { pickFields } from '../edits/fields';
import type { EntityRow, WritableEntity } from '../entities/entities';
import type { Household } from '../entities/household';
import type { Transaction } from '../entities/transaction';
import { type Currency, isCurrency } from '../money/currencies';
import { isSameDecimal } from '../money/fraction';
import { type Limited, restateLimits } from '../restating/limits';
import { isPriced } from '../restating/restate';
import type { MergeContext } from './context';

type Fields = Record<string, unknown>;

/** The fields that every sender of whole rows knows. Leaving out one of these clears it. The list never grows. */
const BASIC_FIELDS: Partial<Record<WritableEntity, string[]>> = {
  category: ['name', 'kind', 'icon', 'archived'],
  budget: ['category_id', 'month', 'amount'],
  card: ['owner_id', 'name', 'billing_day', 'goal', 'archived'],
  trip: ['name', 'start_on', 'end_on', 'local_currency'],
  installment: ['card_id', 'total', 'months', 'first_month', 'description'],
  recurring_rule: 'member_id name type amount category_id card_id day_of_month start_month end_month active'.split(' '),
  asset_account: ['owner_id', 'name', 'kind', 'archived'],
  asset_snapshot: ['account_id', 'as_of', 'balance', 'currency'],
  transaction: 'member_id type occurred_on category_id card_id trip_id trip_segment recurring_id note'.split(' '),
};

/** The home currency that a row which names none was priced in: the one in force when the row was written. */
function homeCurrencyOf(sent: Fields, { home_currency, earlier_currencies = [] }: Household): Currency {
  const written = isTimestamp(sent.updated_at) ? toTimestamp(sent.updated_at) : null;
  const everHome = [home_currency, ...earlier_currencies.map(({ currency }) => currency)];
  // A sender that was offline may not have heard of the change, and then its rate of 1 tells.
  const unconverted = isSameDecimal(sent.rate_to_home, '1') && everHome.find((home) => home === sent.currency);
  return unconverted || (earlier_currencies.find(({ until }) => written && written < until)?.currency ?? home_currency);
}

/** An entry keeps its exact rate and its statement check for as long as its amounts stay the same. */
function keptPrice(sent: Fields, stored: Transaction, home: unknown): Fields {
  const seen = stored.as_set?.home_currency === home ? { ...stored, ...stored.as_set } : stored;
  const { rate, rate_to_home, estimate, statement_checked } = seen;
  const sameCurrencies = seen.home_currency === home && seen.currency === sent.currency;
  const sameAmounts = isSameDecimal(sent.amount, seen.amount) && isSameDecimal(sent.home_amount, seen.home_amount);
  return sameCurrencies && sameAmounts ? { rate, rate_to_home, estimate, statement_checked } : {};
}

/** The stored fields that the sender of a whole row may know nothing of, and so must not erase by leaving them out. */
function keptFields(
  sent: Fields,
  stored: EntityRow<WritableEntity>,
  home: unknown,
  { rates, now }: MergeContext,
): object {
  const { entity, row } = stored;
  const known = ['deleted_at', ...UNEDITED_FIELDS, ...(BASIC_FIELDS[entity] ?? [])];
  const later = Object.keys(row).filter((field) => !known.includes(field));
  if (entity === 'transaction') {
    const unpriced = later.filter((field) => !PRICE_GROUP.some((priced) => priced === field));
    return { ...pickFields(row, unpriced), ...keptPrice(sent, row, home) };
  }
  if (!isPriced(stored) || !isCurrency(home)) return pickFields(row, later);
  return pickFields(restateLimits(stored as Limited, { home, rates, today: now.slice(0, 10) }).row, later);
}

/** What the fields that an untrusted row leaves out stand for. */
export function impliedFields(
  entity: WritableEntity,
  sent: Fields,
  stored: EntityRow<WritableEntity> | undefined,
  context: MergeContext,
): Fields {
  const { household, now } = context;
  const home = homeCurrencyOf(sent, household);
  const kept = stored ? Object.entries(keptFields(sent, stored, sent.home_currency ?? home, context)) : [];
  return {
    household_id: household.id,
    home_currency: home,
    updated_at: now,
    created_at: now,
    ...(entity !== 'transaction' && entity !== 'asset_snapshot' && { currency: home }),
    ...Object.fromEntries(kept.filter(([field]) => sent[field] === undefined)),
  };
}
