import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { ApiError } from '../common/api-error';
import { Log } from '../common/log';
import { Settings } from '../config/settings';
import { dropBallastIfFull, freeBytes, MEGABYTE, MIN_FREE_BYTES } from '../database/data-disk';

/** How long PostgreSQL's word that its disk is full is believed. */
const REPORT_LASTS_MS = 30_000;

const diskFull = () => new ApiError(503, 'unavailable', "The server's disk is nearly full. Nothing can be saved now.");

/** Refuses writes before the embedded database's disk is full, and logs when that begins and ends. */
@Injectable()
export class StorageWatch {
  private low = false;
  private reportedFullAt = -Infinity;

  constructor(
    private readonly settings: Settings,
    private readonly log: Log,
  ) {}

  /** `bytes` is what the caller has yet to write, beyond an ordinary request. */
  checkRoom(bytes = 0): void {
    if (this.look() < MIN_FREE_BYTES + bytes) throw diskFull();
  }

  checkHealth(): void {
    this.checkRoom();
    if (performance.now() - this.reportedFullAt < REPORT_LASTS_MS) throw diskFull();
  }

  /** The database has said that its disk is full. A PostgreSQL server's disk cannot be measured from here, so its own error is the only sign. */
  reportFull(): ApiError {
    if (this.settings.databaseUrl) this.reportedFullAt = performance.now();
    else dropBallastIfFull(this.settings.dataDir);
    return diskFull();
  }

  /** Gives the free bytes. */
  @Interval(10_000)
  look(): number {
    if (this.settings.databaseUrl) return Infinity;
    const free = freeBytes(this.settings.dataDir);
    const low = free < MIN_FREE_BYTES;
    const fields = { free_mb: Math.floor(free / MEGABYTE), needed_mb: MIN_FREE_BYTES / MEGABYTE };
    if (low && !this.low) this.log.error('the disk of DATA_DIR is nearly full, so writes are refused', fields);
    if (!low && this.low) this.log.warn('the disk of DATA_DIR has room again', fields);
    this.low = low;
    return free;
  }
}
