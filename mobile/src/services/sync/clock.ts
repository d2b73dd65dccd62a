import { type Day, MAX_DAYS_EARLY, type Timestamp } from '@family-ledger/core';
import { wallTimeAt } from '@/services/clock/wall-clock';

/** Below this, a difference is the network's delay rather than the clock's. */
const TOLERANCE_MS = 1000;
const DAY_MS = 86_400_000;

/** The backend's time as the phone knows it. Edits are stamped with it, so a wrong phone clock decides nothing. */
export class BackendClock {
  constructor(
    private readonly deviceNow: () => number,
    public offset: number,
  ) {}

  now(): number {
    return this.deviceNow() + this.offset;
  }

  /** The phone's own date, unless it is so far ahead that months would be generated long before they are due. */
  today(): Day {
    return wallTimeAt(new Date(-this.offset > MAX_DAYS_EARLY * DAY_MS ? this.now() : this.deviceNow())).day;
  }

  /** A slow answer only ever makes the backend look earlier, so a later reading is always believed. */
  observe(serverTime: Timestamp): void {
    const offset = Date.parse(serverTime) - this.deviceNow();
    if (offset > this.offset || this.offset - offset > TOLERANCE_MS) this.offset = offset;
  }

  differsFrom(offset: number): boolean {
    return Math.abs(this.offset - offset) > TOLERANCE_MS;
  }
}
