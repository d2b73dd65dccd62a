import { isUuid, MAX_SYNC_WAIT_MS, type SyncPage, toTimestamp, type Transaction } from '@family-ledger/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Caller } from '../auth/caller';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { installation } from '../database/installation.schema';
import type { Ledger } from '../ledger/ledger';
import { MemberLedgers } from '../ledger/member-ledgers';
import { HeldPolls } from './held-polls';
import type { SyncQueryDto } from './sync.dto';
import { withTripStatus } from './trip-status';

export const ROWS_PER_PAGE = 2500;

type Page = Omit<SyncPage, 'server_time' | 'epoch'>;

async function readPage({ tables }: Ledger, since: number): Promise<Page> {
  const { items, until, full } = await tables.after(since, ROWS_PER_PAGE);
  const remaining = full ? await tables.countAfter(until) : 0;
  const damaged = await tables.damagedAmong([...tables.listedDamage, ...tables.metDamage]);
  return {
    changes: items.map(withTripStatus),
    next_since: toTimestamp(until),
    has_more: remaining > 0,
    ...(remaining > 0 && { remaining }),
    ...(damaged.length > 0 && { damaged: damaged.map(({ entity, id }) => ({ entity, id })) }),
  };
}

@Injectable()
export class SyncService implements OnModuleInit {
  /** A restore cannot run beside a backend, so this holds until the process ends. */
  private epoch = '';

  constructor(
    private readonly database: Database,
    private readonly ledgers: MemberLedgers,
    private readonly polls: HeldPolls,
  ) {}

  async onModuleInit(): Promise<void> {
    const [stored] = await this.database.system.select().from(installation);
    this.epoch = stored?.epoch ?? '';
  }

  /** A phone gives up its held poll to push a change, and nothing is then read for that poll. */
  async pull(caller: Caller, query: SyncQueryDto, isGivenUp = () => false): Promise<SyncPage> {
    const since = query.since ? Date.parse(query.since) : 0;
    const wait = Math.min(Number(query.wait ?? 0), MAX_SYNC_WAIT_MS);
    const hasNews = wait === 0 || (await this.polls.hold(caller, since, wait));
    const page =
      hasNews && !isGivenUp()
        ? await this.ledgers.read(caller, (ledger) => readPage(ledger, since))
        : { changes: [], next_since: toTimestamp(since), has_more: false };
    return { ...page, server_time: toTimestamp(Date.now()), epoch: this.epoch };
  }

  /** Anyone outside the entry's household gets the same answer as for an id that does not exist. */
  async entry(caller: Caller, id: string): Promise<Transaction> {
    const entry =
      isUuid(id) &&
      (await this.ledgers
        .read(caller, (ledger) => ledger.find('transaction', id.toLowerCase()))
        .catch((error: unknown) => {
          if (!(error instanceof ApiError)) throw error;
        }));
    if (!entry) throw new ApiError(404, 'not_found', 'Your household has no such entry.');
    return entry;
  }
}
