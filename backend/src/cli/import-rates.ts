import type { RateTable } from '@family-ledger/core';
import { counted, say } from '../common/terminal';
import type { Settings } from '../config/settings';
import { RatesService } from '../rates/rates.service';
import { readRateFile } from '../rates/read-rates';
import { createApp } from '../server/create-app';
import { hereOrByServer } from './server-jobs';

export async function importRates(settings: Settings, file: string): Promise<void> {
  const rates = await readRateFile(file);
  await hereOrByServer(settings, () => load(settings, rates), { rates });
  const currencies = new Set(rates.flatMap((table) => Object.keys(table.rates))).size;
  const first = rates[0]?.asOf;
  const last = rates.at(-1)?.asOf;
  const days = first === last ? first : `${rates.length} days, ${first} to ${last}`;
  say(`Loaded rates for ${counted(currencies, 'currency', 'currencies')} against the euro: ${days}.`);
}

/** Through the whole backend, so that pending amounts are filled in too. */
async function load(settings: Settings, rates: RateTable[]): Promise<void> {
  const app = await createApp(settings);
  try {
    await app.get(RatesService).load(rates);
  } finally {
    await app.close();
  }
}
