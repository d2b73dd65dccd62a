import { fillPending, isLive, type RateBook, withStarterNamed } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Log } from '../common/log';
import type { Job } from '../ledger/job';
import { LongWork } from '../ledger/long-work';
import { SystemLedgers } from '../ledger/system-ledgers';
import { householdRates } from '../rates/household-rates';
import { RatesService } from '../rates/rates.service';

/** A filled entry keeps its `updated_at`, so filling never undoes a member's edit. */
export async function fillLedger(job: Job, published: RateBook): Promise<void> {
  const rates = await job.step((ledger) => householdRates(ledger, published));
  for await (const entries of job.pages('transaction', sql`pending`))
    await job.put(fillPending(entries, rates).map((row) => ({ entity: 'transaction', row })));
}

/** Marks the first release's starter prices as provisional, while the table that they came from is still there to tell. */
async function nameStarterPrices(job: Job, rates: RateBook): Promise<void> {
  for await (const entries of job.pages('transaction', sql`not pending`)) {
    const unnamed = entries.filter((entry) => isLive(entry) && withStarterNamed(entry, rates) !== entry);
    await job.put(unnamed.map((entry) => ({ entity: 'transaction', row: withStarterNamed(entry, rates) })));
  }
}

/** Prices the entries that wait for a rate or have a provisional one: at start, and whenever rates are loaded. */
@Injectable()
export class PendingFiller {
  constructor(
    private readonly longWork: LongWork,
    private readonly ledgers: SystemLedgers,
    private readonly rates: RatesService,
    private readonly log: Log,
  ) {
    rates.onChange(() => this.fillAll());
    rates.beforeStarterGoes(() => this.nameAllStarterPrices());
  }

  private async nameAllStarterPrices(): Promise<void> {
    const rates = await this.rates.book();
    for (const id of await this.ledgers.householdIds())
      await this.longWork.runOn(id, 'filling', (job) => nameStarterPrices(job, rates));
  }

  private async fillAll(): Promise<void> {
    const householdIds = await this.ledgers.householdsWithPending();
    if (householdIds.length === 0) return;
    const rates = await this.rates.book();
    for (const id of householdIds) {
      await this.longWork
        .runOn(id, 'filling', (job) => fillLedger(job, rates))
        .catch((error: unknown) => this.log.failure('filling failed', error));
    }
  }
}
