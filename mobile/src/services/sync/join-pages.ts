import type { SyncPage, Timestamp } from '@family-ledger/core';

const ROWS_PER_WRITE = 10_000;
/** The member waits for the last write with nothing left to download beside it, so it is kept small. */
const LAST_ROWS = 2500;

/** Each write to the store rewrites most of its index of ids, so a long first sync joins pages into fewer writes. */
export async function joinedWithNext(
  first: SyncPage,
  request: (since: Timestamp) => Promise<SyncPage>,
): Promise<SyncPage> {
  let page = first;
  while (page.changes.length < ROWS_PER_WRITE && (page.remaining ?? 0) > LAST_ROWS) {
    // What has arrived is kept. The request that follows meets the failure, or the restore, again.
    const next = await request(page.next_since).catch(() => undefined);
    if (next?.epoch !== page.epoch) break;
    page = { ...next, changes: page.changes.concat(next.changes) };
  }
  return page;
}
