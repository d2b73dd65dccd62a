import { randomUUID } from 'node:crypto';
import {
  ascending,
  checkedAgainstStatement,
  type EntityRow,
  fieldsOfKind,
  type FieldVersion,
  fitMerchant,
  fitsLedger,
  groupBy,
  MAX_INSTALLMENT_MONTHS,
  merchantKey,
  newRow,
  NO_TIME,
  NOTE_LIMIT,
  partsOfLine,
  purchaseRows,
  Refusal,
  splitBilled,
  type Timestamp,
  toMinor,
  type Transaction,
  withImpliedRefund,
} from '@family-ledger/core';
import { giveWay } from '../../common/give-way';
import { cut, joinTexts } from '../cells/words';
import type { Trace } from '../import-records';
import type { FileEntry } from '../reading/file-entry';
import type { ImportContext } from './context';
import type { Mappings } from './mappings';
import { NamedRows } from './named-rows';
import type { Plan } from './plan';
import { priceOf, unkeptOriginal } from './pricing';
import { purchaseFinder, revisedRows } from './revisions';
import { type Added, rejoinShares } from './shares';

/** The category last used with each merchant, for rows that bring none. */
function usualCategories({ ledger, file }: ImportContext): (row: FileEntry) => string | null {
  if (!file.statement && file.source !== 'columns') return () => null;
  const known = ledger
    .all('transaction')
    .filter((entry) => entry.type === 'expense' && entry.merchant && entry.category_id);
  const latest = new Map(known.sort(ascending((entry) => entry.occurred_on)).map((entry) => [entry.merchant, entry]));
  const byKey = new Map([...latest].map(([merchant, entry]) => [merchantKey(merchant), entry.category_id]));
  return ({ kind, merchant }) =>
    (byKey.size > 0 && (kind === 'expense' || kind === 'refund') && byKey.get(merchantKey(merchant))) || null;
}

async function newEntries(context: ImportContext, plan: Plan, named: NamedRows, now: Timestamp): Promise<Added[]> {
  const { household, ledger } = context;
  const blank = newRow('transaction', {
    household_id: household.id,
    home_currency: household.home_currency,
    created_at: now,
    updated_at: now,
  });
  const usualCategory = usualCategories(context);
  const added: Added[] = [];
  for (const row of plan.toAdd) {
    const price = priceOf(row, context);
    const entry: Transaction = {
      ...blank,
      ...fieldsOfKind(row.kind),
      ...price,
      ...named.trip(row),
      id: randomUUID(),
      member_id: named.member(row),
      category_id: named.category(row) ?? usualCategory(row),
      card_id: named.card(row),
      cash_move: row.cashMove ?? null,
      occurred_on: row.day,
      occurred_time: row.time ?? NO_TIME,
      merchant: fitMerchant(row.merchant?.slice(0, NOTE_LIMIT)),
      note: cut(joinTexts(row.note ?? '', unkeptOriginal(row, price)), NOTE_LIMIT),
    };
    if (!fitsLedger(entry)) throw new Refusal('home_amount_too_large');
    added.push({ row, entry: withImpliedRefund(entry, ledger.find('category', entry.category_id)) });
    await giveWay();
  }
  return added;
}

function monthsOf({ row, entry }: Added): number {
  const { months = 1 } = row;
  const splits = row.kind === 'expense' && entry.card_id !== null && months >= 2 && months <= MAX_INSTALLMENT_MONTHS;
  return splits && toMinor(entry.amount, entry.currency) >= BigInt(months) ? months : 1;
}

function linkEntries(added: Added[]): void {
  const idNow = new Map(added.filter(({ row }) => row.id).map(({ row, entry }) => [row.id, entry.id]));
  for (const { row, entry } of added) {
    if (row.refundOf && entry.refund) entry.refund_of = idNow.get(row.refundOf) ?? null;
    if (row.cashMoveOf) entry.cash_move_of = idNow.get(row.cashMoveOf) ?? null;
  }
}

/** The rows that carry out a plan, each after those that it refers to. */
export async function ledgerRows(context: ImportContext, plan: Plan, version: FieldVersion) {
  const now = version.at;
  const named = new NamedRows(context, plan, now);
  const added = await newEntries(context, plan, named, now);
  const shares = added.filter(({ row }) => row.share);
  const installments = [...groupBy(shares, ({ row }) => row.share?.purchase).values()].flatMap(rejoinShares);
  linkEntries(added);
  const entries = added.flatMap((one): EntityRow[] =>
    monthsOf(one) > 1 ? purchaseRows(one.entry, monthsOf(one), now) : [{ entity: 'transaction', row: one.entry }],
  );

  const matched = plan.duplicates.filter(({ addAnyway }) => !addAnyway);
  const stored = context.ledger.all('transaction');
  const billed = matched
    .filter(({ bills }) => bills)
    .flatMap(({ row, entry: line }) => {
      const parts = partsOfLine(line, stored);
      const amounts = splitBilled(parts, row.amount);
      return parts.map((entry) => ({ row, entry, amount: amounts.get(entry.id) ?? row.amount }));
    });
  const findPurchase = purchaseFinder(context.ledger);
  const checked = billed.flatMap(({ row, entry, amount }) => {
    const purchase = findPurchase(entry.id);
    const revised = { ...checkedAgainstStatement(entry, amount), card_id: entry.card_id ?? named.card(row) };
    return purchase ? revisedRows(purchase, revised, version) : [];
  });

  const kept = ({ list }: Mappings) => list.map(({ name, kind, to }) => ({ name, kind, to }));
  const { file } = context;
  const { columns, spending_sign, date_order, decimal_mark, currency } = file.reading;
  const trace: Trace = {
    rows: [
      ...added.map(({ row, entry }): Trace['rows'][number] => [row.key, entry.id, true]),
      ...matched.map(({ row, entry }): Trace['rows'][number] => [row.key, entry.id, false]),
    ],
    billed: billed.map(({ entry }) => [entry.id, entry.card_id]),
    made: named.made.map(({ entity, row }) => ({ entity, id: row.id })),
    mappings: {
      categories: kept(plan.mappings.categories),
      cards: kept(plan.mappings.cards),
      members: kept(plan.mappings.members),
    },
    layout: file.layout
      ? { layout: file.layout, choices: { columns, spending_sign, date_order, decimal_mark, currency } }
      : undefined,
  };
  return { rows: [...named.made, ...installments, ...entries, ...checked], trace };
}
