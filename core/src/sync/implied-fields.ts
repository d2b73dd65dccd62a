import { isTimestamp, toTimestamp } from '../calendar/timestamps';
import type { EntityRow, WritableEntity } from '../entities/entities';
import type { Household } from '../entities/household';
import type { Transaction } from '../entities/transaction';
import type { Currency } from '../money/currencies';
import { isSameDecimal } from '../money/fraction';
import type { MergeContext } from './context';

type Fields = Record<string, unknown>;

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

/** The stored fields that a sender may know nothing of, and so must not erase by leaving them out. */
function keptFields(sent: Fields, { entity, row }: EntityRow<WritableEntity>, home: unknown): Fields {
  if (entity === 'transaction') return keptPrice(sent, row, home);
  if (entity === 'category') return { color: row.color, translation_key: row.translation_key };
  if (entity === 'recurring_rule') return { currency: row.currency, resumed_on: row.resumed_on };
  if (entity === 'asset_account') return { currency: row.currency };
  if (entity !== 'trip' || (sent.budget !== undefined && sent.cash_rate !== undefined)) return {};
  return { budget: row.budget, cash_rate: row.cash_rate, home_currency: row.home_currency };
}

/** What the fields that an untrusted row leaves out stand for. */
export function impliedFields(
  entity: WritableEntity,
  sent: Fields,
  stored: EntityRow<WritableEntity> | undefined,
  { household, now }: MergeContext,
): Fields {
  const home = homeCurrencyOf(sent, household);
  const kept = stored ? Object.entries(keptFields(sent, stored, sent.home_currency ?? home)) : [];
  return {
    household_id: household.id,
    home_currency: home,
    updated_at: now,
    created_at: now,
    ...(entity !== 'transaction' && { currency: home }),
    ...Object.fromEntries(kept.filter(([field]) => sent[field] === undefined)),
  };
}
