import { type Change, type ChangeResult, type ErrorCode, Refusal } from '@family-ledger/core';
import { errorCode, isAnswer, RequestError } from '@/services/api/request-error';
import type { SyncRoutes } from '@/services/api/routes';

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

/** A 403 for one of these is about the member, not the change, which stays queued. */
const ABOUT_THE_MEMBER: ErrorCode[] = ['no_household', 'awaiting_confirmation'];

/** Why the backend turned down what a request held, or null when it failed for any other reason. */
function refusalOf(error: unknown): Pick<ChangeResult, 'status' | 'code'> | null {
  const code = errorCode(error);
  if (error instanceof RequestError && error.status === 413) return { status: 422, code: 'too_large' };
  if (isAnswer(error, 403)) return ABOUT_THE_MEMBER.includes(code) ? null : { status: 403, code };
  return isAnswer(error, 400) || isAnswer(error, 422) ? { status: 422, code } : null;
}

/** When a whole request is turned down for its content, halves it until the change at fault is refused alone. */
export async function pushBatch(api: SyncRoutes, changes: Change[]): Promise<ChangeResult[]> {
  try {
    const results = await api.push(changes);
    // Otherwise the unanswered ones would be sent again at once, without end.
    if (changes.some(({ change_id }, index) => results[index]?.change_id !== change_id))
      throw new Refusal('unavailable');
    return results;
  } catch (error) {
    const refusal = refusalOf(error);
    if (!refusal) throw error;
    if (changes.length === 1) return changes.map(({ change_id }) => ({ change_id, ...refusal, rows: [] }));
    const half = Math.ceil(changes.length / 2);
    return [...(await pushBatch(api, changes.slice(0, half))), ...(await pushBatch(api, changes.slice(half)))];
  }
}
