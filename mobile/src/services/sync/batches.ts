import type { Change, ChangeResult } from '@family-ledger/core';
import { errorCode, isAnswer, RequestError } from '../api/request-error';
import type { SyncRoutes } from '../api/routes';

const ROWS_PER_BATCH = 200;

/** Groups items in order, each batch holding about `ROWS_PER_BATCH` rows and at least one change. */
export function inBatches<Item extends { change: Change }>(items: Item[]): Item[][] {
  const batches: Item[][] = [];
  let rows = Infinity;
  for (const item of items) {
    rows += item.change.rows.length;
    if (rows > ROWS_PER_BATCH) {
      batches.push([]);
      rows = item.change.rows.length;
    }
    batches.at(-1)?.push(item);
  }
  return batches;
}

/** When a whole request is turned down for its content, halves it until the change at fault is refused alone. */
export async function pushBatch(api: SyncRoutes, changes: Change[]): Promise<ChangeResult[]> {
  try {
    return await api.push(changes);
  } catch (error) {
    const tooLarge = error instanceof RequestError && error.status === 413;
    if (!tooLarge && !isAnswer(error, 400)) throw error;
    const code = tooLarge ? 'too_large' : errorCode(error);
    if (changes.length === 1) return changes.map(({ change_id }) => ({ change_id, status: 422, code, rows: [] }));
    const half = Math.ceil(changes.length / 2);
    return [...(await pushBatch(api, changes.slice(0, half))), ...(await pushBatch(api, changes.slice(half)))];
  }
}
