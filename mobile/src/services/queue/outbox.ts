import type { Change, ChangeResult, Timestamp } from '@family-ledger/core';
import type { LedgerView } from '@/services/ledger/ledger-view';
import { createSerial } from '@/services/serial';
import type { SyncStatusStore } from '@/services/sync/status';
import type { QueuedChange, WriteQueue } from './write-queue';

/** No one typed a generated month or the dismissal of a clash, so no one is told how they fare. */
export function isTyped({ if_absent, rows: [first] }: Change): boolean {
  const generated = if_absent && first?.entity === 'transaction' && first.row.recurring_id !== null;
  return !generated && first?.entity !== 'clash';
}

/**
 * Follows each change from Save until the store has it. A change that the backend accepted stays queued, and on screen,
 * until a pull has brought it back; were the app killed before that, it is sent again and applied once.
 */
export class Outbox {
  private readonly accepted = new Set<string>();
  private readonly inTurn = createSerial();

  constructor(
    private readonly queue: WriteQueue,
    private readonly view: LedgerView,
    private readonly status: SyncStatusStore,
  ) {
    this.report();
  }

  get unsent(): QueuedChange[] {
    return this.queue.waiting.filter(({ key }) => !this.accepted.has(key));
  }

  get awaitsPull(): boolean {
    return this.accepted.size > 0;
  }

  add(changes: Change[], savedAt: Timestamp): Promise<void> {
    return this.update(() => this.queue.add(changes, savedAt));
  }

  /** `results` are in the order of `sent`. */
  record(sent: QueuedChange[], results: ChangeResult[]): Promise<void> {
    return this.update(async () => {
      for (const [index, item] of sent.entries()) {
        const result = results[index];
        if (result?.status === 200 || !isTyped(item.change)) this.accepted.add(item.key);
        else await this.queue.refuse(item, result?.code ?? 'invalid_value');
      }
    });
  }

  /** Call once a pull that began after the last `record` has reached the end. */
  releaseAccepted(): Promise<void> {
    return this.update(async () => {
      await this.queue.remove([...this.accepted]);
      this.accepted.clear();
    });
  }

  /** A restored backend may not have what the old one accepted. */
  forgetAccepted(): void {
    this.accepted.clear();
    this.report();
  }

  dismiss({ key }: QueuedChange): Promise<void> {
    return this.update(() => this.queue.remove([key]));
  }

  private update(step: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      await step();
      this.report();
      await this.view.showQueued(() => this.queue.waiting.map(({ change }) => change));
    });
  }

  private report(): void {
    const unsent = this.unsent.filter(({ change }) => isTyped(change));
    this.status.setState({
      unsent,
      unsentIds: new Set(unsent.flatMap(({ change }) => change.rows.map(({ row }) => row.id))),
      refused: this.queue.items.filter((item) => item.refusal),
    });
  }
}
