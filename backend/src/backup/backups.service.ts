import { dirname } from 'node:path';
import { existsSync } from 'node:fs';
import { type BackupStatus, type Day, toTimestamp } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { sum } from 'drizzle-orm';
import { Log } from '../common/log';
import { OperatorError } from '../common/operator-error';
import { Shutdown } from '../common/shutdown';
import { Settings } from '../config/settings';
import { freeBytes } from '../database/data-disk';
import { Database } from '../database/database';
import { installation } from '../database/installation.schema';
import { DamageReports } from '../ledger/damage-reports';
import { ledgers } from '../ledger/ledger.schema';
import { LongWork } from '../ledger/long-work';
import { RatesService } from '../rates/rates.service';
import { ENTITY_OF_TABLE } from './backed-up-tables';
import type { WriteOptions } from './backup-file';
import { type ChunkSource, snapshotOf } from './chunks';
import { type Findings, inspect } from './inspection';
import { householdsOf } from './served-chunks';
import { writeBackup } from './write-backup';

/** Told the part that is done, from 0 to 1. */
export type Progress = (part: number) => void;

export interface Checkup extends Findings, BackupStatus {
  /** Null for the disk of a PostgreSQL server, which cannot be measured from here. */
  freeForData: number | null;
  freeForBackups: number;
  backupDir: string;
  ratesAsOf: Day | null;
}

const nearestFolder = (path: string): string => (existsSync(path) ? path : nearestFolder(dirname(path)));

@Injectable()
export class BackupsService {
  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
    private readonly longWork: LongWork,
    private readonly damage: DamageReports,
    private readonly rates: RatesService,
    private readonly shutdown: Shutdown,
    private readonly log: Log,
  ) {}

  /** Writes the database to a new file, which opens only with today's master key. */
  async backUp(file: string, { progress, ...options }: WriteOptions & { progress?: Progress } = {}): Promise<Findings> {
    const backedUpAt = new Date();
    const findings = await writeBackup(file, this.settings.masterKey, await this.source(progress), options);
    // The file is good even when the database has no room to note it.
    await this.database.system
      .update(installation)
      .set({ backedUpAt })
      .catch((error: unknown) => this.log.failure('noting a backup failed', error));
    await this.report(findings);
    return findings;
  }

  /** Opens every sealed row. Phones are then asked for their copies of the damaged ones. */
  async inspect(progress?: Progress): Promise<Findings> {
    const findings = await inspect(await this.source(progress), this.settings.masterKey);
    await this.report(findings);
    return findings;
  }

  async check(progress?: Progress): Promise<Checkup> {
    const { databaseUrl, dataDir, backupDir } = this.settings;
    return {
      ...(await this.inspect(progress)),
      ...(await this.status()),
      freeForData: databaseUrl ? null : freeBytes(dataDir),
      freeForBackups: freeBytes(nearestFolder(backupDir)),
      backupDir,
      ratesAsOf: (await this.rates.latest())?.asOf ?? null,
    };
  }

  async status(): Promise<BackupStatus> {
    const [stored] = await this.database.system.select({ at: installation.backedUpAt }).from(installation);
    return {
      last_backup_at: stored?.at ? toTimestamp(stored.at.getTime()) : null,
      automatic: this.settings.automaticBackups,
    };
  }

  private async source(progress?: Progress): Promise<ChunkSource> {
    const { database } = this;
    const whole = this.settings.databaseUrl
      ? snapshotOf((work) => database.transaction(work))
      : householdsOf(database, this.longWork);
    const [all] = await database.system.select({ rows: sum(ledgers.rowCount).mapWith(Number) }).from(ledgers);
    let done = 0;
    return (sink) =>
      whole(async (chunk) => {
        if (this.shutdown.signal.aborted) throw new OperatorError('The server is stopping.');
        await sink(chunk);
        if (ENTITY_OF_TABLE.has(chunk.table)) done += chunk.rows ?? 0;
        progress?.(Math.min(1, done / (all?.rows || 1)));
      });
  }

  private async report({ damaged }: Findings): Promise<void> {
    await this.damage.reportAll(
      damaged.flatMap(({ household, table, id }) => {
        const entity = ENTITY_OF_TABLE.get(table);
        return household && entity ? [{ household, entity, id }] : [];
      }),
    );
  }
}
