import { randomUUID } from 'node:crypto';
import {
  addDays,
  type EntityRow,
  groupBy,
  inRange,
  MATCH_WITHIN_DAYS,
  MAX_TRIP_DAYS,
  NEW_ROW,
  newRow,
  type Timestamp,
  TONES,
  type Transaction,
} from '@family-ledger/core';
import { nameKey } from '../cells/words';
import type { FileEntry } from '../reading/file-entry';
import type { ImportContext } from './context';
import { fitName, type Mappings } from './mappings';
import type { Plan } from './plan';

/** No file says when a card's cycle closes. */
const MONTH_END = 31;

/** The categories, cards and trips of a plan's entries. One that the ledger lacks is made when it is first needed. */
export class NamedRows {
  readonly made: EntityRow<'category' | 'card' | 'trip'>[] = [];
  private readonly tripIds = new Map<string, string>();

  constructor(
    private readonly context: ImportContext,
    private readonly plan: Plan,
    private readonly now: Timestamp,
  ) {
    const onTrips = plan.toAdd.filter((row) => row.trip);
    for (const [name, rows] of groupBy(onTrips, (row) => row.trip ?? '')) this.settleTrip(name, rows);
  }

  member(row: FileEntry): string {
    return this.plan.mappings.members.of(row)?.to ?? this.context.userId;
  }

  category(row: FileEntry): string | null {
    return this.idIn(this.plan.mappings.categories, row, (name, id) => {
      const color = TONES[this.made.length % TONES.length];
      const kind = row.kind === 'income' ? 'income' : 'expense';
      return { entity: 'category', row: newRow('category', { ...this.origin(id), name, kind, color }) };
    });
  }

  card(row: FileEntry): string | null {
    return this.idIn(this.plan.mappings.cards, row, (name, id) => {
      const { household, userId } = this.context;
      const fields = { name, owner_id: userId, billing_day: MONTH_END, home_currency: household.home_currency };
      return { entity: 'card', row: newRow('card', { ...this.origin(id), ...fields }) };
    });
  }

  /** A foreign charge that nobody logged belongs to the trip that it was made on, under Card statements. */
  trip(row: FileEntry): Pick<Transaction, 'trip_id' | 'trip_segment'> | undefined {
    const named = this.tripIds.get(row.trip ?? '');
    if (named) return { trip_id: named, trip_segment: row.segment ?? 'on_trip' };
    const { file, ledger, choices } = this.context;
    if (!file.statement || !row.abroad || row.kind === 'transfer') return undefined;
    const spentIn = row.original?.currency ?? row.currency;
    const trip = ledger.all('trip').find(({ id, start_on, end_on, local_currency }) => {
      const asked = id === choices.trip_id;
      const days = { from: start_on, to: asked ? addDays(end_on, MATCH_WITHIN_DAYS) : end_on };
      return inRange(row.day, days) && (asked || local_currency === spentIn);
    });
    return trip && { trip_id: trip.id, trip_segment: 'statement' };
  }

  private origin(id: string) {
    return { id, household_id: this.context.household.id, updated_at: this.now };
  }

  private idIn(mappings: Mappings, row: FileEntry, make: (name: string, id: string) => (typeof this.made)[number]) {
    const mapping = mappings.of(row);
    if (mapping?.to === NEW_ROW) {
      mapping.to = randomUUID();
      this.made.push(make(mapping.name, mapping.to));
    }
    return mapping?.to ?? null;
  }

  /** Our export names a trip and no more, so its dates and currency are those of what was spent on it. */
  private settleTrip(given: string, rows: FileEntry[]): void {
    const { ledger, household } = this.context;
    const name = fitName(given);
    const existing = ledger.all('trip').find((trip) => nameKey(trip.name) === nameKey(name));
    if (existing) this.tripIds.set(given, existing.id);
    if (existing || !name) return;
    const onTheSpot = rows.filter((row) => row.segment === 'on_trip' && !row.share);
    const days = (onTheSpot.length > 0 ? onTheSpot : rows).map(({ day }) => day).sort();
    const [start_on = ''] = days;
    const lastAllowed = addDays(start_on, MAX_TRIP_DAYS - 1);
    const home_currency = household.home_currency;
    const foreign = rows.map((row) => row.original?.currency ?? row.currency).filter((code) => code !== home_currency);
    const [commonest] = [...groupBy(foreign, (code) => code).values()].sort((a, b) => b.length - a.length);
    const trip = newRow('trip', {
      ...this.origin(randomUUID()),
      name,
      start_on,
      end_on: days.findLast((day) => day <= lastAllowed) ?? start_on,
      local_currency: commonest?.[0] ?? home_currency,
      home_currency,
    });
    this.tripIds.set(given, trip.id);
    this.made.push({ entity: 'trip', row: trip });
  }
}
