import { randomUUID } from 'node:crypto';
import {
  DEFAULT_CATEGORIES,
  homeCurrencyEdit,
  type Household,
  type JoinRequest,
  type NewHousehold,
  newRow,
  toTimestamp,
} from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../auth/caller';
import { ApiError } from '../common/api-error';
import type { Db } from '../database/connection';
import type { Ledger } from '../ledger/ledger';
import { LongWork } from '../ledger/long-work';
import { MemberLedgers } from '../ledger/member-ledgers';
import { SystemLedgers } from '../ledger/system-ledgers';
import { householdRates } from '../rates/household-rates';
import { RatesService } from '../rates/rates.service';
import type { HouseholdEditDto } from './households.dto';
import { InviteCodes } from './invite-codes';
import { admit, ownedHousehold } from './membership';
import { restateLedger } from './restate-ledger';

@Injectable()
export class HouseholdsService {
  constructor(
    private readonly ledgers: MemberLedgers,
    private readonly system: SystemLedgers,
    private readonly codes: InviteCodes,
    private readonly rates: RatesService,
    private readonly longWork: LongWork,
  ) {}

  create(caller: Caller, { name, home_currency, display_name }: NewHousehold): Promise<Household> {
    return this.withoutHousehold(caller, (tx) =>
      this.system.create(tx, async (ledger) => {
        const now = toTimestamp(Date.now());
        const base = { id: ledger.id, household_id: ledger.id, updated_at: now, deleted_at: null };
        const row = { ...base, name, home_currency, invite_code: '', owner_id: caller.userId, created_at: now };
        ledger.put({ entity: 'household', row });
        await admit(ledger, caller, display_name);
        for (const category of DEFAULT_CATEGORIES)
          ledger.put({ entity: 'category', row: newRow('category', { ...base, ...category, id: randomUUID() }) });
        return this.codes.replace(ledger);
      }),
    );
  }

  async join(caller: Caller, { invite_code, display_name }: JoinRequest): Promise<Household> {
    const household = await this.withoutHousehold(caller, (tx) =>
      this.system.writeByInvite(tx, this.codes.hash(invite_code), async (ledger) => {
        await admit(ledger, caller, display_name);
        return ledger.household();
      }),
    );
    if (!household) throw new ApiError(404, 'invite_not_found', 'No household has this invite code.');
    return household;
  }

  async update(caller: Caller, edit: HouseholdEditDto): Promise<Household> {
    const home = edit.home_currency;
    if (!home) return this.ledgers.write(caller, (ledger) => editHousehold(ledger, caller, edit));
    const published = await this.rates.book();
    return this.longWork.run(caller, 'restating', async (job) => {
      const before = await job.step((ledger) => ledger.household());
      const household = await job.step((ledger) => editHousehold(ledger, caller, edit));
      const rates = await job.step((ledger) => householdRates(ledger, published));
      const today = toTimestamp(Date.now()).slice(0, 10);
      if (home !== before.home_currency) await restateLedger(job, { home, rates, today });
      return household;
    });
  }

  replaceInviteCode(caller: Caller): Promise<Household> {
    return this.ledgers.write(caller, async (ledger) => {
      await ownedHousehold(ledger, caller);
      return this.codes.replace(ledger);
    });
  }

  private withoutHousehold<T>(caller: Caller, work: (tx: Db) => Promise<T>): Promise<T> {
    return this.system.forUser(caller, (tx, householdId) => {
      if (householdId) throw new ApiError(409, 'already_in_household', 'Leave your household first.');
      return work(tx);
    });
  }
}

async function editHousehold(ledger: Ledger, caller: Caller, edit: HouseholdEditDto): Promise<Household> {
  const before = await ownedHousehold(ledger, caller);
  const currencies = homeCurrencyEdit(before, edit.home_currency ?? before.home_currency, toTimestamp(Date.now()));
  const startDay = edit.month_start_day ? { month_start_day: edit.month_start_day } : {};
  const sharing = {
    ...(typeof edit.settling_up === 'boolean' && { settling_up: edit.settling_up }),
    ...(edit.split_ratio && { split_ratio: edit.split_ratio }),
  };
  return ledger.edit('household', before, { name: edit.name ?? before.name, ...currencies, ...startDay, ...sharing });
}
