import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { RateTable } from '@family-ledger/core';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Log } from '../common/log';
import { OperatorError } from '../common/operator-error';
import { Shutdown } from '../common/shutdown';
import { Settings } from '../config/settings';
import { RatesService } from './rates.service';
import { readRateFile } from './read-rates';

// Only one process may open the embedded database. An import made while the server runs is left in this folder,
// and the server deletes the file once it has loaded it.
const inboxOf = ({ dataDir }: Settings) => join(dataDir, 'rates-inbox');
const LOOK_EVERY_MS = 500;
const PATIENCE_MS = 60_000;

export async function handToServer(settings: Settings, tables: RateTable[]): Promise<void> {
  await mkdir(inboxOf(settings), { recursive: true });
  const draft = join(inboxOf(settings), randomUUID());
  const file = `${draft}.json`;
  await writeFile(draft, JSON.stringify(tables));
  await rename(draft, file);
  for (let waited = 0; existsSync(file); waited += 100) {
    if (waited >= PATIENCE_MS) {
      await rm(file, { force: true });
      throw new OperatorError('The process that holds the database did not take the rates. Stop it, and import again.');
    }
    await sleep(100);
  }
}

@Injectable()
export class RatesInbox implements OnModuleDestroy {
  private watching?: Promise<void>;

  constructor(
    private readonly settings: Settings,
    private readonly rates: RatesService,
    private readonly log: Log,
    private readonly shutdown: Shutdown,
  ) {}

  start(): void {
    if (!this.settings.databaseUrl) this.watching = this.watch();
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.begin();
    await this.watching;
  }

  private async watch(): Promise<void> {
    const { signal } = this.shutdown;
    while (!signal.aborted) {
      await this.collect().catch((error: unknown) => this.log.failure('rates import failed', error));
      await sleep(LOOK_EVERY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  private async collect(): Promise<void> {
    const inbox = inboxOf(this.settings);
    const names = existsSync(inbox) ? await readdir(inbox) : [];
    for (const file of names.filter((name) => name.endsWith('.json')).map((name) => join(inbox, name))) {
      await this.rates.load(await readRateFile(file));
      await rm(file, { force: true });
    }
  }
}
