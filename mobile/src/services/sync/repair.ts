import { type EntityRow, isWritable, type RowKey, rowKey } from '@family-ledger/core';
import type { SyncRoutes } from '@/services/api/routes';
import type { LedgerView } from '@/services/ledger/ledger-view';
import type { Written } from '@/services/writing/ledger-writer';
import { sendAgain } from './resend';

const standIn = ({ entity, id }: RowKey) => ({ entity, row: { id } }) as EntityRow;

const purchaseOf = (item: EntityRow): EntityRow[] =>
  item.entity === 'transaction' && item.row.installment_id
    ? [standIn({ entity: 'installment', id: item.row.installment_id })]
    : [];

/** Sends the phone's copies of rows that the backend can no longer read. Each is tried once while the app runs. */
export class Repairs {
  private readonly tried = new Set<string>();

  constructor(
    private readonly view: LedgerView,
    private readonly api: SyncRoutes,
    private readonly newId: () => string,
  ) {}

  /** Call it only when the phone has pulled to the end, so that what goes with a damaged row is current. */
  async offer(damaged: RowKey[]): Promise<void> {
    const asked = damaged.filter(({ entity, id }) => !this.tried.has(rowKey(entity, id)));
    if (asked.length === 0) return;
    const found = [...(await this.view.findPulled(asked.map(standIn))).values()];
    const whole = await this.view.findPulled([...found, ...found.flatMap(purchaseOf)]);
    const copies = [...whole.values()].filter((item): item is Written => isWritable(item.entity));
    await sendAgain(copies, this.api, this.newId);
    for (const { entity, id } of asked) this.tried.add(rowKey(entity, id));
  }
}
