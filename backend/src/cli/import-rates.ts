import { say } from '../common/terminal';
import type { Settings } from '../config/settings';
import { DatabaseInUse } from '../database/database-in-use';
import { handToServer } from '../rates/rates.inbox';
import { RatesService } from '../rates/rates.service';
import { readRateFile } from '../rates/read-rates';
import { withBackend } from './with-backend';

export async function importRates(settings: Settings, file: string): Promise<void> {
  const tables = await readRateFile(file);
  try {
    await withBackend(settings, (app) => app.get(RatesService).load(tables));
  } catch (error) {
    if (!(error instanceof DatabaseInUse)) throw error;
    await handToServer(settings, tables);
  }
  const currencies = new Set(tables.flatMap((table) => Object.keys(table.rates))).size;
  const [first, last] = [tables[0]?.asOf, tables.at(-1)?.asOf];
  const days = first === last ? first : `${tables.length} days, ${first} to ${last}`;
  say(`Loaded rates for ${currencies} ${currencies === 1 ? 'currency' : 'currencies'} against the euro: ${days}.`);
}
