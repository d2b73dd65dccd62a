import { isDay } from '@family-ledger/core';
import { OperatorError } from '../common/operator-error';
import { counted, say } from '../common/terminal';
import type { Settings } from '../config/settings';
import { readRateFile } from '../rates/read-rates';
import { ratesJob } from './server-jobs';

export async function importRates(settings: Settings, file: string, { allowJumps = false }): Promise<void> {
  const rates = await readRateFile(file);
  await ratesJob(settings, { rates, allowJumps }).catch((error: unknown) => {
    throw error instanceof OperatorError
      ? new OperatorError(`No rates were loaded from ${file}. ${error.message}`)
      : error;
  });
  const currencies = new Set(rates.flatMap((table) => Object.keys(table.rates))).size;
  const first = rates[0]?.asOf;
  const last = rates.at(-1)?.asOf;
  const days = first === last ? first : `${rates.length} days, ${first} to ${last}`;
  say(`Loaded rates for ${counted(currencies, 'currency', 'currencies')} against the euro: ${days}.`);
}

export async function removeRates(settings: Settings, day: string): Promise<void> {
  if (!isDay(day)) throw new OperatorError('Write the day as YYYY-MM-DD.');
  await ratesJob(settings, { removeRates: day });
  say(`Removed the rates of ${day}. Entries that were priced with them keep their prices.`);
}
