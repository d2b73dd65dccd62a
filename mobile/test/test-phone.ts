import { randomUUID } from 'node:crypto';
import { RateBook, type Tokens, type Transaction } from '@family-ledger/core';
import { authorize } from '@/services/api/authorize';
import { createHttp, type Send, sendThrough } from '@/services/api/http';
import { memberRoutes } from '@/services/api/routes';
import type { FakeBackend } from '@/services/fake/fake-backend';
import type { Owner } from '@/services/store/ledger-store';
import { type PhoneLedger, openLedger } from '@/services/ledger/open-ledger';
import { createSerial } from '@/services/serial';
import type { Family } from './family';
import { PhoneDisk } from './phone-disk';
import { openSqlDatabase } from './sql-database';

/** The app's real store, queue and sync engine on a disk and a clock that a test controls. It syncs when told to. */
export class TestPhone {
  ledger: PhoneLedger;
  /** How far this phone's clock is ahead, in milliseconds. */
  skew = 0;
  rates = new RateBook();
  newId: () => string = randomUUID;
  private readonly inTurn = createSerial();

  constructor(
    readonly disk: PhoneDisk,
    public send: Send,
    public owner: Owner,
    /** Null once the session has ended. */
    public tokens: Tokens | null,
  ) {}

  /** Kills the app if it is running, and opens it. */
  async launch(): Promise<this> {
    const { db, storage, step } = this.disk.attach();
    const keep = async (tokens: Tokens | null) => {
      step();
      this.tokens = tokens;
    };
    const send: Send = async (request) => {
      step();
      return this.send(request).finally(step);
    };
    const keeper = { read: async () => this.tokens, write: keep, expire: () => keep(null) };
    this.ledger = await openLedger(this.owner, {
      db,
      storage,
      inTurn: this.inTurn,
      newId: this.newId,
      api: memberRoutes(authorize(send, keeper)),
      rates: () => this.rates,
      now: () => Date.now() + this.skew,
    });
    return this;
  }

  get status() {
    return this.ledger.status.getState();
  }

  /** Runs rounds until one has nothing to send or receive. */
  async sync(): Promise<void> {
    while (await this.ledger.engine.round());
  }

  saveEntry(row: Transaction) {
    return this.ledger.writer.save([[{ entity: 'transaction', row }]]);
  }

  entries(): Promise<Transaction[]> {
    return this.ledger.view.readEntries({});
  }

  async notes(): Promise<string[]> {
    return (await this.entries()).map(({ note }) => note).sort();
  }
}

export function sendToFake(backend: FakeBackend): Send {
  const http = createHttp('');
  http.defaults.adapter = backend.adapter;
  return sendThrough(http);
}

/** A member's phone that has opened the app, and not yet synced. */
export async function newPhone({ backend, household, me }: Family, user = me, file?: Uint8Array): Promise<TestPhone> {
  const owner = { userId: user.id, householdId: household.id };
  const disk = new PhoneDisk(await openSqlDatabase(file));
  return new TestPhone(disk, sendToFake(backend), owner, backend.accounts.issue(user.id)).launch();
}

export async function syncedPhone(family: Family, user = family.me): Promise<TestPhone> {
  const phone = await newPhone(family, user);
  await phone.sync();
  return phone;
}
