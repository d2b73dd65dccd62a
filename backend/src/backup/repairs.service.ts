import { type Entity, groupBy, isLive, type RateBook, restate, toTimestamp } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { Settings } from '../config/settings';
import type { Ledger } from '../ledger/ledger';
import { LongWork } from '../ledger/long-work';
import { householdRates } from '../rates/household-rates';
import { RatesService } from '../rates/rates.service';
import { ENTITY_OF_TABLE } from './backed-up-tables';
import { readChunks } from './backup-file';
import type { Damage } from './inspection';

interface Copy {
  household_id: string;
  entity: Entity;
  id: string;
  stamp: number;
  sealed: string;
}

export interface RepairOptions {
  /** Also takes a copy from before the row's last change. A phone that has the newer version then loses it. */
  older?: boolean;
}

const placeOf = ({ household, table, id }: Damage) => `${household}/${table}/${id}`;

/** Replaces damaged rows with their good copies in a backup, and changes nothing else. */
@Injectable()
export class RepairsService {
  constructor(
    private readonly settings: Settings,
    private readonly longWork: LongWork,
    private readonly rates: RatesService,
  ) {}

  /** Gives the damage that is left. */
  async repair(damaged: Damage[], file: string, options: RepairOptions = {}): Promise<Damage[]> {
    const left = new Map(damaged.map((damage) => [placeOf(damage), damage]));
    const rates = await this.rates.book();
    for (const [household, copies] of groupBy(await this.copiesIn(file, left), (copy) => copy.household_id)) {
      const repaired = await this.longWork.runOn(household, 'repair', async (job) => {
        const places: string[] = [];
        for (const copy of copies)
          if (await job.step((ledger) => putCopy(ledger, copy, rates, options))) places.push(copy.place);
        return places;
      });
      for (const place of repaired ?? []) left.delete(place);
    }
    return [...left.values()];
  }

  private async copiesIn(file: string, wanted: Map<string, Damage>): Promise<(Copy & { place: string })[]> {
    const copies = [];
    for await (const { table, records } of readChunks(file, this.settings.masterKey)) {
      const entity = ENTITY_OF_TABLE.get(table);
      if (!entity) continue;
      for (const record of JSON.parse(records) as Omit<Copy, 'entity'>[]) {
        const place = placeOf({ household: record.household_id, table, id: record.id });
        if (wanted.has(place)) copies.push({ ...record, entity, place });
      }
    }
    return copies;
  }
}

async function putCopy(ledger: Ledger, copy: Copy, published: RateBook, { older }: RepairOptions): Promise<boolean> {
  const [stored] = await ledger.tables.damagedAmong([copy]);
  // A phone has repaired it meanwhile.
  if (!stored) return true;
  const item = ledger.tables.seal.open(copy);
  if (!item || (stored.stamp !== copy.stamp && !older)) return false;
  ledger.put(item);
  // A change of home currency passes over a damaged row.
  const household = await ledger.find('household', ledger.id);
  if (!household || !isLive(item.row)) return true;
  const rates = await householdRates(ledger, published);
  const to = { home: household.home_currency, rates, today: toTimestamp(Date.now()).slice(0, 10) };
  for (const restated of restate([item], to)) ledger.put(restated);
  return true;
}
