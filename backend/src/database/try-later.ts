import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '../common/api-error';

/** Under the 15 seconds that a phone waits for an answer. */
const PATIENCE_MS = 10_000;
const RETRY_MS = 100;

/** Thrown in a transaction that must wait for long work. It waits outside, so that it keeps no connection. */
export class TryLater extends ApiError {
  constructor() {
    super(503, 'unavailable', 'The household is busy with long work. Try again shortly.');
  }
}

export async function withPatience<T>(attempt: () => Promise<T>, patienceMs = PATIENCE_MS): Promise<T> {
  const deadline = performance.now() + patienceMs;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof TryLater) || performance.now() > deadline) throw error;
      await sleep(RETRY_MS);
    }
  }
}
