import type { SyncRoutes } from '@/services/api/routes';
import { pause } from './pause';
import type { SyncStatusStore } from './status';

const SLOW_AFTER_MS = 2000;
const PROBE_TIMEOUT_MS = 3000;
/** Later than every sync stamp, so the answer is an empty page. */
const AFTER_EVERYTHING = '2999-01-01T00:00:00.000Z';

async function isAnswering(api: SyncRoutes): Promise<boolean> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), PROBE_TIMEOUT_MS);
  const page = await api.pull(AFTER_EVERYTHING, 0, timeout.signal).catch(() => undefined);
  clearTimeout(timer);
  return page !== undefined;
}

/**
 * A request that hangs must not hold up what the member has saved. While changes wait behind a slow one, they are marked
 * as unsent, and as soon as a small request works the slow one is sent a second time. The first is not given up, since
 * on a poor connection it may be nearly done. Both routes are safe to repeat.
 */
export function repeatingStalledRequests(api: SyncRoutes, status: SyncStatusStore): SyncRoutes {
  async function send<Answer>(request: () => Promise<Answer>): Promise<Answer> {
    const settled = new AbortController();
    const first = request();

    async function second(): Promise<Answer> {
      for (;;) {
        await pause(settled.signal, SLOW_AFTER_MS);
        if (settled.signal.aborted) return first;
        const { complete, unsent, trouble } = status.getState();
        if (!complete || unsent.length === 0) continue;
        status.setState({ trouble: trouble ?? 'unavailable' });
        if ((await isAnswering(api)) && !settled.signal.aborted) return request();
      }
    }

    return Promise.race([first, second()]).finally(() => settled.abort());
  }

  return {
    // Saving ends a held poll by itself.
    pull: (since, wait, signal) => (wait > 0 ? api.pull(since, wait, signal) : send(() => api.pull(since, 0, signal))),
    push: (changes) => send(() => api.push(changes)),
  };
}
