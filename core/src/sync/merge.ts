import { addDays, latestEntryDay } from '../calendar/days';
import { isErased } from '../deleted/tombstones';
import { holdsRefunds } from '../entities/category';
import { type EntityRow, referencesOf, type RowKey, rowKey, type WritableEntity } from '../entities/entities';
import { isLive } from '../entities/ledger-row';
import { withoutTrip } from '../entries/effect';
import { type ErrorCode, Refusal } from '../errors';
import { purchaseDay } from '../installments/shares';
import { admitChange } from './admit-change';
import type { MergeContext } from './context';
import { settleBalances } from './merge-balances';
import { settleCards } from './merge-cards';
import { settleClashes } from './merge-clashes';
import { MergeDraft } from './merge-draft';
import { settlePrices } from './merge-prices';
import { settlePurchases } from './merge-purchases';
import { settleGenerated, settleProvisional } from './merge-rates';
import { regenerateOutdated, reviseLaterMonths, settleRules } from './merge-recurring';
import { recordWholeRow } from './merge-whole-rows';
import type { ChangeResult, ChangeStatus } from './protocol';
import { readChange, rowsWrittenBy } from './read-change';

export interface MergeOutcome extends Omit<ChangeResult, 'change_id'> {
  /** What to store, together or not at all. It can hold rows that the change did not name. */
  writes: EntityRow<WritableEntity>[];
}

const STATUS: Partial<Record<ErrorCode, ChangeStatus>> = {
  newer_edit: 409,
  forbidden: 403,
  keeper_only: 403,
  read_only: 403,
};

async function checkAgainstLedger(draft: MergeDraft): Promise<void> {
  const furthest = latestEntryDay(addDays(draft.today, 1));
  for (const item of draft.all().filter((one) => !isErased(one))) {
    for (const { entity, id } of referencesOf(item)) {
      if (!(await draft.find(entity, id))) throw new Refusal('unknown_reference');
    }
    if (!isLive(item.row)) continue;
    if (item.entity === 'transaction' && purchaseDay(item.row) > furthest) throw new Refusal('date_too_far');
    if (item.entity === 'asset_snapshot' && item.row.as_of > furthest) throw new Refusal('date_too_far');
  }
}

/** A deleted trip lets go of its entries, and of any that arrive later. */
async function settleTrips(draft: MergeDraft): Promise<void> {
  for (const trip of draft.rowsOf('trip')) {
    const entries = isLive(trip) ? [] : await draft.context.entriesOfTrip(trip.id);
    for (const entry of entries)
      if (isLive(entry) && !draft.has('transaction', entry.id)) draft.put('transaction', entry);
  }
  for (const entry of draft.rowsOf('transaction')) {
    const trip = entry.trip_id && (await draft.find('trip', entry.trip_id));
    if (!trip) draft.put('transaction', { ...entry, trip_id: null, trip_segment: null });
    else if (isLive(trip)) draft.put('transaction', { ...entry, trip_segment: entry.trip_segment ?? 'on_trip' });
    else {
      const category = entry.category_id ? await draft.find('category', entry.category_id) : undefined;
      draft.put('transaction', withoutTrip(entry, category));
    }
  }
}

/** A default category is translated for each reader only until it is renamed. */
async function settleCategories(draft: MergeDraft): Promise<void> {
  for (const category of draft.rowsOf('category')) {
    const stored = await draft.context.find('category', category.id);
    if (stored?.translation_key && stored.name !== category.name)
      draft.put('category', { ...category, translation_key: null, holds_refunds: holdsRefunds(stored) });
  }
}

/** The stored versions of those rows that exist. */
export async function currentRows(keys: RowKey[], ledger: Pick<MergeContext, 'find'>): Promise<EntityRow[]> {
  const rows = new Map<string, EntityRow>();
  for (const { entity, id } of keys) {
    const row = await ledger.find(entity, id);
    if (row) rows.set(rowKey(entity, id), { entity, row } as EntityRow);
  }
  return [...rows.values()];
}

/** The merge rule: decides what an untrusted change does to the stored ledger. It stores nothing itself. */
export async function mergeChange(input: unknown, context: MergeContext): Promise<MergeOutcome> {
  const named = rowsWrittenBy(input);
  try {
    const change = await readChange(input, context);
    const existing = change.if_absent ? await currentRows(named, context) : [];
    if (existing.length > 0) return { status: 200, writes: [], rows: existing };

    const draft = new MergeDraft(context);
    const wholeRows = await admitChange(draft, change);
    const rules = change.if_absent ? await regenerateOutdated(draft) : [];
    if (change.if_absent) await settleGenerated(draft);
    await reviseLaterMonths(draft, change);
    await settlePurchases(draft);
    await checkAgainstLedger(draft);
    await settleBalances(draft);
    await settleCards(draft);
    await settlePrices(draft);
    settleProvisional(draft);
    await settleTrips(draft);
    await settleRules(draft);
    await settleCategories(draft);
    await settleClashes(draft, change.rows);
    for (const { held, sent, version } of wholeRows) await recordWholeRow(draft, held, sent, version);

    const writes = draft.all();
    const told = [
      ...writes.filter(({ entity }) => entity !== 'clash').map(({ entity, row }) => ({ entity, id: row.id })),
      ...rules.map((id) => ({ entity: 'recurring_rule' as const, id })),
    ];
    return { status: 200, writes, rows: await currentRows(told, draft) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: STATUS[error.code] ?? 422, code: error.code, writes: [], rows: await currentRows(named, context) };
  }
}
