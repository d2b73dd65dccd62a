import {
  awaitsRate,
  type ChangeResult,
  currentRows,
  isLive,
  isRecord,
  MAX_CHANGES_PER_REQUEST,
  mergeChange,
  type MergeContext,
  type RateBook,
  rowsNamedBy,
  rowsWrittenBy,
  toTimestamp,
} from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../auth/caller';
import { ApiError } from '../common/api-error';
import { AttemptLimiter, LIMITS } from '../common/attempt-limiter';
import type { Ledger } from '../ledger/ledger';
import { LongWork } from '../ledger/long-work';
import { MemberLedgers } from '../ledger/member-ledgers';
import { householdRates } from '../rates/household-rates';
import { RatesService } from '../rates/rates.service';
import { AppliedChanges } from './applied-changes';
import { fillLedger } from './pending-filler';
import { withTripStatus } from './trip-status';

export const MAX_ROWS_PER_REQUEST = 5000;
/** Against the limit on writing, a request counts as at least this many rows. */
const MIN_ROWS_COUNTED = 5;
const MAX_CHANGE_ID_LENGTH = 200;

/** Empty when the change has no usable id. */
function idOf(change: unknown): string {
  const id = isRecord(change) && change.change_id;
  return typeof id === 'string' && id.length <= MAX_CHANGE_ID_LENGTH ? id : '';
}

function checkSize(changes: number, rows: number): void {
  if (changes > MAX_CHANGES_PER_REQUEST || rows > MAX_ROWS_PER_REQUEST) {
    const limits = `${MAX_CHANGES_PER_REQUEST} changes and ${MAX_ROWS_PER_REQUEST} rows`;
    throw new ApiError(413, 'too_large', `A request takes at most ${limits}.`);
  }
}

const leavesPending = ({ rows }: ChangeResult) =>
  rows.some((item) => item.entity === 'transaction' && isLive(item.row) && awaitsRate(item.row));

const typesRate = ({ rows }: ChangeResult) => rows.some((item) => item.entity === 'typed_rate' && isLive(item.row));

@Injectable()
export class ChangesService {
  constructor(
    private readonly ledgers: MemberLedgers,
    private readonly rates: RatesService,
    private readonly longWork: LongWork,
    private readonly limiter: AttemptLimiter,
  ) {}

  /** Merges untrusted changes in their order, in one transaction. A refused one leaves the others alone. */
  async apply(caller: Caller, changes: unknown[]): Promise<ChangeResult[]> {
    const rows = changes.flatMap(rowsWrittenBy).length;
    checkSize(changes.length, rows);
    await this.limiter.spend(LIMITS.rowsByUser, caller.userId, Math.max(rows, changes.length, MIN_ROWS_COUNTED));
    const rates = await this.rates.book();
    const results = await this.ledgers.write(caller, (ledger) => mergeAll(ledger, caller, changes, rates));
    // Rates that were loaded meanwhile filled the pending entries before these were committed.
    const latest = results.some(leavesPending) ? await this.rates.book() : rates;
    if (latest !== rates || results.some(typesRate))
      await this.longWork.run(caller, 'filling', (job) => fillLedger(job, latest));
    return results.map((result) => ({ ...result, rows: result.rows.map(withTripStatus) }));
  }
}

async function mergeAll(ledger: Ledger, { userId }: Caller, changes: unknown[], rates: RateBook) {
  await ledger.prefetch([{ entity: 'household', id: ledger.id }, ...changes.flatMap(rowsNamedBy)]);
  const applied = await AppliedChanges.among(ledger.tables, userId, changes.map(idOf));
  const context: MergeContext = {
    household: await ledger.household(),
    userId,
    rates: await householdRates(ledger, rates),
    now: toTimestamp(Date.now()),
    find: (entity, id) => ledger.find(entity, id),
    sharesOf: (id) => ledger.sharesOf(id),
    entriesOfTrip: (id) => ledger.entriesOfTrip(id),
    balancesOf: (id) => ledger.balancesOf(id),
  };

  const merge = async (change: unknown, changeId: string): Promise<Omit<ChangeResult, 'change_id'>> => {
    if (changeId === '') return { status: 422, code: 'invalid_value', rows: [] };
    if (applied.has(changeId)) return { status: 200, rows: await currentRows(rowsWrittenBy(change), ledger) };
    const { writes, ...outcome } = await mergeChange(change, context);
    if (!ledger.hasRoomFor(writes))
      return { status: 422, code: 'ledger_full', rows: await currentRows(rowsWrittenBy(change), ledger) };
    if (writes.length > 0) applied.add(changeId);
    for (const item of writes) ledger.put(item);
    return outcome;
  };

  const results: ChangeResult[] = [];
  for (const change of changes) results.push({ change_id: idOf(change), ...(await merge(change, idOf(change))) });
  await applied.save();
  return results;
}
