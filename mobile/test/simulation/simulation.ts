import assert from 'node:assert/strict';
import { type ChangeResult, type EntityRow, RateBook, Refusal } from '@family-ledger/core';
import type { Backend, Client } from '../../../e2e/support';
import { createHttp, type Send, sendThrough } from '@/services/api/http';
import { signInRoutes } from '@/services/api/routes';
import type { Undo } from '@/services/writing/ledger-writer';
import { Killed, PhoneDisk } from '../phone-disk';
import { openSqlDatabase } from '../sql-database';
import { TestPhone } from '../test-phone';
import { checkAppliedOnce, checkEqual, checkRecurring, checkScreen } from './checks';
import { Dice } from './dice';
import { randomEdit } from './edits';
import { FaultyLink } from './faulty-link';
import { newestStamp, Witness } from './witness';

const STEPS = 90;
const HOUR = 3_600_000;
const SKEWS = [0, 0, HOUR, -HOUR, 20 * 24 * HOUR, -70 * 24 * HOUR, 365 * 24 * HOUR, -365 * 24 * HOUR];

interface Device {
  phone: TestPhone;
  link: FaultyLink;
  email: string;
  close(): void;
  /** In the middle of a round. */
  busy?: boolean;
  undo?: Undo;
}

/** Three phones of two members, living through one seed's edits and faults against a real backend. */
export class Simulation {
  private readonly dice: Dice;
  private readonly witness = new Witness();
  private readonly devices: Device[] = [];
  private edits = 0;

  constructor(
    private readonly backend: Backend,
    seed: number,
    /** Counts what happened, by kind. */
    private readonly count: (event: string) => void,
    /** Lets a test take a safeguard out of the requests. */
    private readonly tamper = (send: Send) => send,
  ) {
    this.dice = new Dice(seed);
  }

  /** Throws if anything was lost, doubled or left different. */
  async run(): Promise<void> {
    const { owner, partner } = await this.backend.couple();
    try {
      for (const member of [owner, partner, partner]) await this.addDevice(member);
      for (let step = 0; step < STEPS; step++) await this.step(this.dice.pick(this.devices));
      await this.settle();
      const { changes } = await owner.call<{ changes: EntityRow[] }>('GET', '/sync');
      checkAppliedOnce(this.witness, changes);
      checkRecurring(this.witness, changes);
      for (const { phone } of this.devices) await checkEqual(phone, changes);
    } finally {
      for (const device of this.devices) device.close();
    }
  }

  private async addDevice(member: Client): Promise<void> {
    const toBackend = this.tamper(sendThrough(createHttp(this.backend.url)));
    const witnessed: Send = async (request) => {
      const answer = await toBackend<{ results: ChangeResult[] }>(request);
      if (request.url === '/changes') this.witness.answered(request.data.changes, answer.results);
      return answer;
    };
    const link = new FaultyLink(witnessed, this.dice, this.count);
    const db = await openSqlDatabase();
    const owner = { userId: member.userId, householdId: (await member.household()).id };
    const phone = new TestPhone(new PhoneDisk(db), link.send, owner, await this.backend.tokensFor(member.email));
    phone.newId = this.dice.id;
    // A phone with no rates saves foreign entries as pending.
    if (this.dice.chance(50)) phone.rates = new RateBook([await member.call('GET', '/rates')]);
    link.meanwhile = () => this.step(this.dice.pick(this.devices));
    this.devices.push({ phone: await phone.launch(), link, email: member.email, close: db.closeAsync });
  }

  private async step(device: Device): Promise<void> {
    const { dice, count } = this;
    const { phone, link } = device;
    if (!device.busy) await this.revive(device);
    if (!phone.disk.running) return;
    const [event, act] = dice.weighted<[string, () => unknown]>([
      [phone.status.complete ? 40 : 0, ['edits', () => this.edit(device)]],
      [device.busy ? 0 : 36, ['rounds', () => this.round(device)]],
      [link.offline ? 14 : 0, ['reconnections', () => (link.offline = false)]],
      [link.offline ? 0 : 4, ['offline spells', () => (link.offline = true)]],
      [5, ['kills', () => (phone.disk.writesLeft = dice.below(12))]],
      [3, ['clock changes', () => (phone.skew = dice.pick(SKEWS))]],
      [2, ['expired tokens', () => (link.tokenRanOut = true)]],
      [
        phone.tokens ? 1 : 0,
        [
          'ended sessions',
          () => signInRoutes(sendThrough(createHttp(this.backend.url))).signOut(phone.tokens.refresh_token),
        ],
      ],
      [
        phone.disk.full ? 20 : 1,
        [
          'storage changes',
          () => (phone.disk.full = phone.disk.full ? null : dice.pick(['items', 'database'] as const)),
        ],
      ],
      [3, ['late deliveries', () => link.deliverStraggler()]],
    ]);
    count(event);
    try {
      await act();
      this.noteRefusals(phone);
      await checkScreen(phone);
    } catch (error) {
      if (!(error instanceof Killed || error instanceof Refusal)) throw error;
    }
  }

  private async revive(device: Device): Promise<void> {
    const { phone, email } = device;
    if (phone.disk.running && phone.tokens) return;
    phone.tokens ??= await this.backend.tokensFor(email);
    device.undo = undefined;
    await phone.launch();
  }

  private async edit(device: Device): Promise<void> {
    const { phone, undo } = device;
    const { writer, view, outbox } = phone.ledger;
    device.undo = undefined;
    this.noteRefusals(phone);
    const lost = phone.status.refused.at(-1);
    if (undo && this.dice.chance(10)) await this.saving(phone, undo);
    else if (lost?.refusal === 'newer_edit' && this.dice.chance(15)) {
      await this.saving(phone, () => writer.save([lost.change.rows]));
      await outbox.dismiss(lost);
    } else {
      const rows = await randomEdit(phone, this.dice, ++this.edits);
      // The phone may sync while the form is open.
      if (!device.busy && this.dice.chance(15)) await this.round(device);
      const seen = newestStamp([...(await view.find(rows)).values()].filter(({ row }) => row.id === rows[0].row.id));
      device.undo = await this.saving(phone, () => writer.save([rows]), seen);
    }
  }

  private async saving<Result>(phone: TestPhone, save: () => Promise<Result>, seen = ''): Promise<Result> {
    const earlier = new Set(phone.status.unsent);
    const result = await save();
    const saved = phone.status.unsent.filter((item) => !earlier.has(item));
    for (const { change } of saved) this.witness.saved.set(change.change_id, { seen });
    this.count('saved changes');
    return result;
  }

  private async round(device: Device): Promise<void> {
    device.busy = true;
    await device.phone.ledger.engine.round().finally(() => (device.busy = false));
  }

  private noteRefusals(phone: TestPhone): void {
    for (const { change } of phone.status.refused) {
      if (!this.witness.reported.has(change.change_id)) this.count('refusals reported');
      this.witness.reported.add(change.change_id);
    }
  }

  /** The faults end, and every phone syncs until none has anything left to send or receive. */
  private async settle(): Promise<void> {
    for (const { phone, link } of this.devices) {
      Object.assign(link, { faulty: false, offline: false });
      Object.assign(phone.disk, { full: null, writesLeft: Infinity });
      phone.skew = 0;
    }
    for (let active = true, laps = 0; active; laps++) {
      assert.ok(laps < 20, 'The phones never come to rest');
      active = false;
      for (const device of this.devices) {
        await this.revive(device);
        const signInAgain = (error: unknown) => (device.phone.tokens ? Promise.reject(error) : true);
        if (await device.phone.ledger.engine.round().catch(signInAgain)) active = true;
        this.noteRefusals(device.phone);
      }
    }
  }
}
