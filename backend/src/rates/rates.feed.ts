import { daysBetween, localDay } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { faultCode } from '../common/faults';
import { Log } from '../common/log';
import { OperatorError } from '../common/operator-error';
import { Shutdown } from '../common/shutdown';
import { say } from '../common/terminal';
import { Settings } from '../config/settings';
import { RatesService } from './rates.service';
import { readRates } from './read-rates';

// The ECB publishes nothing on weekends and holidays, so its newest table can be five days old.
const FRESH_DAYS = 7;

/** Keeps rates current from RATES_FEED_URL. Without that setting it contacts nothing. */
@Injectable()
export class RatesFeed {
  constructor(
    private readonly settings: Settings,
    private readonly rates: RatesService,
    private readonly log: Log,
    private readonly shutdown: Shutdown,
  ) {}

  /** Refreshes, then tells the operator if rates are still missing or old. */
  async start(): Promise<void> {
    await this.refresh();
    if (this.shutdown.signal.aborted) return;
    const latest = await this.rates.latest();
    if (latest && daysBetween(latest.asOf, localDay(new Date())) <= FRESH_DAYS) return;
    const state = latest ? `Exchange rates are from ${latest.asOf}.` : 'There are no exchange rates.';
    say(`${state} To keep them current, set RATES_FEED_URL or import a file (docs/hosting.md, "Exchange rates").`);
  }

  @Interval(4 * 60 * 60_000)
  async refresh(): Promise<void> {
    if (!this.settings.ratesFeedUrl) return;
    try {
      const signal = AbortSignal.any([this.shutdown.signal, AbortSignal.timeout(30_000)]);
      const response = await fetch(this.settings.ratesFeedUrl, { signal });
      if (!response.ok || !response.body) throw new OperatorError(`It answered ${response.status}.`);
      const tables = await readRates(response.body);
      await this.rates.load(tables);
      this.log.info('rates refreshed', { days: tables.length, latest: tables.at(-1)?.asOf });
    } catch (error) {
      const reason = error instanceof OperatorError ? error.message : (faultCode(error) ?? 'It did not answer.');
      this.log.warn('RATES_FEED_URL failed, so the known rates stay in use', { reason });
    }
  }
}
