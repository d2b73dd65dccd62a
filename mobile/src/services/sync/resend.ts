import {
  type Change,
  ENTITIES,
  type EntityRow,
  isErased,
  isWritable,
  referencesOf,
  type RowKey,
  keyOf,
} from '@family-ledger/core';
import type { SyncRoutes } from '@/services/api/routes';
import type { LedgerView } from '@/services/ledger/ledger-view';
import type { Written } from '@/services/writing/ledger-writer';
import { inBatches, pushBatch } from './batches';

/** A purchase travels with its shares, and every other row alone. */
function unitOf(item: Written): string {
  const purchaseId = item.entity === 'transaction' && item.row.installment_id;
  return purchaseId ? `installment/${purchaseId}` : keyOf(item);
}

/** An erased tombstone is no valid row, so it is sent as the deletion of the backup's version, if that has one. */
function asDeletionOf({ row: { updated_at, deleted_at } }: Written, restored: EntityRow | undefined): Written[] {
  return restored ? [{ ...restored, row: { ...restored.row, updated_at, deleted_at } } as Written] : [];
}

// A purchase goes among the entries, since its shares may name any other row.
const rankOf = ({ entity }: Written) => ENTITIES.indexOf(entity === 'installment' ? 'transaction' : entity);

/** Puts a row of a member whom the backend does not know in the adopting member's name. As for any former member, a rule stops. */
function reassigned(item: Written, view: LedgerView, adopterId: string): Written {
  const members = view.tables.getState().member.withDeleted;
  if (referencesOf(item).every(({ entity, id }) => entity !== 'member' || members.has(id))) return item;
  const named = 'owner_id' in item.row ? { owner_id: adopterId } : { member_id: adopterId };
  return { ...item, row: { ...item.row, ...named, ...('active' in item.row && { active: false }) } } as Written;
}

/**
 * After a restore, sends what the phone held and the backup lacks or has in an older version. Resolves with the rows
 * that name a member whom the backend does not know. They wait for that member to join again, or for an `adopterId`.
 */
export async function resendSetAside(
  view: LedgerView,
  api: SyncRoutes,
  newId: () => string,
  adopterId?: string,
): Promise<RowKey[]> {
  const setAside = (await view.readSetAside()).filter((item): item is Written => isWritable(item.entity));
  const restored = await view.findPulled(setAside);
  const held = setAside.flatMap((item) => (isErased(item) ? asDeletionOf(item, restored.get(keyOf(item))) : [item]));
  const isNewer = (item: Written) => item.row.updated_at > (restored.get(keyOf(item))?.row.updated_at ?? '');
  const lacking = new Set(held.filter(isNewer).map(unitOf));

  const sent = held.filter((item) => lacking.has(unitOf(item)));
  return sendAgain(adopterId ? sent.map((item) => reassigned(item, view, adopterId)) : sent, api, newId);
}

/** Sends whole rows outside the queue, each after those that it names. Resolves with those that name an unknown row. */
export async function sendAgain(items: Written[], api: SyncRoutes, newId: () => string): Promise<RowKey[]> {
  const changes = new Map<string, Change>();
  for (const item of [...items].sort((a, b) => rankOf(a) - rankOf(b))) {
    const unit = unitOf(item);
    if (!changes.has(unit)) changes.set(unit, { change_id: newId(), rows: [] });
    changes.get(unit)?.rows.push(item);
  }

  const unresolved = new Set<string>();
  for (const batch of inBatches([...changes.values()].map((change) => ({ change })))) {
    const results = await pushBatch(
      api,
      batch.map(({ change }) => change),
    );
    for (const { change_id, code } of results) if (code === 'unknown_reference') unresolved.add(change_id);
  }
  const kept = [...changes.values()].filter(({ change_id }) => unresolved.has(change_id)).flatMap(({ rows }) => rows);
  return kept.map(({ entity, row }) => ({ entity, id: row.id }));
}
