import { localDay } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { SchedulerRegistry } from '@nestjs/schedule';
import { Log } from '../common/log';
import { Shutdown } from '../common/shutdown';
import { Settings } from '../config/settings';
import { Database } from '../database/database';
import { ledgers } from '../ledger/ledger.schema';
import { BackupFolder, SPARE_BYTES } from './backup-folder';
import { BackupsService } from './backups.service';
import type { Damage } from './inspection';
import { RepairsService } from './repairs.service';

const LOOK_EVERY_MS = 10 * 60_000;
const RETRY_AFTER_MS = 60 * 60_000;

/** One backup a day into BACKUP_DIR, from the first household on. A day that was missed is made up at start. */
@Injectable()
export class DailyBackups {
  private readonly folder: BackupFolder;
  private running?: Promise<void>;
  private failedAt = -Infinity;

  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
    private readonly backups: BackupsService,
    private readonly repairs: RepairsService,
    private readonly scheduler: SchedulerRegistry,
    private readonly shutdown: Shutdown,
    private readonly log: Log,
  ) {
    this.folder = new BackupFolder(settings.backupDir);
  }

  /** Only a server calls this, and no other command. */
  start(): void {
    if (!this.settings.automaticBackups) return;
    const timer = setInterval(() => void this.backUpIfDue(), LOOK_EVERY_MS);
    this.scheduler.addInterval('daily backup', timer);
    void this.backUpIfDue();
  }

  /** Resolves once no backup is under way. */
  async idle(): Promise<void> {
    await this.running;
  }

  /** It never rejects: a failure is logged, and tried again in an hour. */
  backUpIfDue(): Promise<void> {
    return (this.running ??= this.attempt()
      .catch((error: unknown) => {
        this.failedAt = performance.now();
        if (!this.shutdown.signal.aborted) this.log.failure('the daily backup failed', error);
      })
      .finally(() => (this.running = undefined)));
  }

  private async attempt(): Promise<void> {
    if (performance.now() - this.failedAt < RETRY_AFTER_MS || this.folder.hasDailyOf(localDay(new Date()))) return;
    if ((await this.database.system.$count(ledgers)) === 0) return;
    const earlier = this.folder.newestFirst();
    const file = this.folder.newFile('daily');
    const { households, entries, damaged } = await this.backups.backUp(file, { spareBytes: SPARE_BYTES });
    this.log.info('backed up', { file, households, entries, damaged: damaged.length });
    // The good copies may be in the very backups that are about to go.
    if (damaged.length > 0) await this.repair(damaged, earlier);
    this.folder.prune(file);
  }

  private async repair(damaged: Damage[], files: string[]): Promise<void> {
    let left = damaged;
    for (const file of files) {
      if (left.length === 0 || this.shutdown.signal.aborted) break;
      try {
        left = await this.repairs.repair(left, file);
      } catch (error) {
        this.log.failure('repairing from an earlier backup failed', error, { file });
      }
    }
    this.log.error('the backup holds damaged rows', { repaired: damaged.length - left.length, left: left.length });
  }
}
