import { MAX_SYNC_WAIT_MS, Refusal } from '@family-ledger/core';
import { errorCode } from '@/services/api/request-error';
import { backoffDelay } from './backoff';
import { pause } from './pause';
import { type SyncStatusStore, type Trouble, TROUBLES } from './status';
import type { SyncEngine } from './sync-engine';

/** Keeps a backend that answers an idle poll at once from being asked in a tight loop. */
const SHORTEST_IDLE_ROUND_MS = 500;

function troubleOf(error: unknown): Trouble {
  if (!(error instanceof Refusal)) return 'fault';
  return TROUBLES.find((trouble) => trouble === error.code) ?? 'unavailable';
}

const isRemoval = (error: unknown) => ['no_household', 'household_changed'].includes(errorCode(error));

/** Repeats the engine's round: held polls in the foreground, at once when woken, and with back-off after a failure. */
export class SyncLoop {
  private running = false;
  private foreground = true;
  private alarm = new AbortController();
  private waiting: (() => void)[] = [];

  constructor(
    private readonly engine: Pick<SyncEngine, 'round'>,
    private readonly status: SyncStatusStore,
  ) {}

  /** `onRemoved` is called, and the loop ends, when the member no longer belongs to the household. */
  start(onRemoved: () => void, onFailure: (error: unknown) => void): void {
    this.running = true;
    void this.run(onRemoved, onFailure);
  }

  get isRunning(): boolean {
    return this.running;
  }

  stop(): void {
    this.running = false;
    this.wake();
  }

  /** Ends any held poll or back-off, and starts a round. */
  wake(): void {
    this.alarm.abort();
  }

  /** Resolves once a round that began after this call has ended, well or not. */
  syncNow(): Promise<void> {
    if (!this.running) return Promise.resolve();
    this.wake();
    return new Promise((resolve) => this.waiting.push(resolve));
  }

  setForeground(foreground: boolean): void {
    this.foreground = foreground;
    if (foreground) this.wake();
  }

  private async run(onRemoved: () => void, onFailure: (error: unknown) => void): Promise<void> {
    for (let failures = 0; this.running;) {
      const woken = this.alarm.signal.aborted;
      const { signal } = (this.alarm = new AbortController());
      const served = this.waiting.splice(0);
      const started = Date.now();
      let delay = 0;
      try {
        const held = this.foreground && !woken && failures === 0;
        const busy = await this.engine.round(held ? { wait: MAX_SYNC_WAIT_MS, signal } : undefined);
        if (held && !busy) delay = Math.min(SHORTEST_IDLE_ROUND_MS, SHORTEST_IDLE_ROUND_MS + started - Date.now());
        failures = 0;
        this.status.setState({ trouble: null });
      } catch (error) {
        if (this.running && isRemoval(error)) {
          this.stop();
          onRemoved();
        }
        // A fault repeats with every round, and is reported once. A round that was cut off by closing is none.
        if (this.running && this.status.getState().trouble !== 'fault') onFailure(error);
        delay = backoffDelay(++failures, Math.random());
        this.status.setState({ trouble: troubleOf(error) });
      }
      served.forEach((resolve) => resolve());
      if (!this.foreground) await pause(signal);
      else if (delay > 0) await pause(signal, delay);
    }
    this.waiting.splice(0).forEach((resolve) => resolve());
  }
}
