import assert from 'node:assert/strict';
import { type ChangeResult, type EntityRow, planRestore, RateBook, Refusal, type Tokens } from '@family-ledger/core';
import type { Send } from '@/services/api/http';
import type { Server } from './servers';
import { signInRoutes } from '@/services/api/routes';
import type { Undo, Written } from '@/services/writing/ledger-writer';
import { Killed, PhoneDisk } from '../phone-disk';
import { openSqlDatabase } from '../sql-database';
import { TestPhone } from '../test-phone';
import { checkAppliedOnce, checkEqual, checkRecurring, checkScreen } from './checks';
import { Dice } from './dice';
import { randomEdit, type Release } from './edits';
import { FaultyLink } from './faulty-link';
import { valuesIn } from './saved-values';
import { Recordings } from './settling';
import { sendingWholeRows } from './whole-rows';
import { newestStamp, Witness } from './witness';

const STEPS = 120;
const HOUR = 3_600_000;
const SKEWS = [0, 0, HOUR, -HOUR, 20 * 24 * HOUR, -70 * 24 * HOUR, 365 * 24 * HOUR, -365 * 24 * HOUR];

interface Device {
  phone: TestPhone;
  link: FaultyLink;
  email: string;
  release: Release;
  close(): void;
  /** In the middle of a round. */
  busy?: boolean;
  last?: { rows: Written[]; undo: Undo };
}

const clashesOf = ({ ledger, owner }: TestPhone) =>
  ledger.view.tables.getState().clash.rows.filter(({ member_id }) => member_id === owner.userId);

/** Four phones of three members and three releases, living through one seed's edits and faults. */
export class Simulation {
  private readonly dice: Dice;
  private readonly witness = new Witness();
  private readonly recordings = new Recordings();
  private readonly devices: Device[] = [];
  private edits = 0;

  constructor(
    private readonly server: Server,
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
    const [owner, partner, third] = this.server.emails;
    try {
      await this.addDevice(owner, 'current');
      await this.addDevice(partner, 'current');
      await this.addDevice(partner, 'later');
      await this.addDevice(third, 'earlier');
      for (let step = 0; step < STEPS; step++) await this.step(this.dice.pick(this.devices));
      await this.settle();
      const { changes } = await this.read<{ changes: EntityRow[] }>(await this.server.tokensFor(owner), '/sync');
      checkAppliedOnce(this.witness);
      this.witness.values.check(changes, this.witness.reported, this.count);
      checkRecurring(this.witness, changes);
      this.recordings.check(changes, this.witness.refusals);
      for (const { phone } of this.devices) await checkEqual(phone, changes);
    } finally {
      for (const device of this.devices) device.close();
    }
  }

  private read<Body>({ access_token }: Tokens, url: string): Promise<Body> {
    return this.server.send({ method: 'GET', url, params: {}, headers: { Authorization: `Bearer ${access_token}` } });
  }

  private async addDevice(email: string, release: Release): Promise<void> {
    const direct = this.server.send;
    const tokens = await this.server.tokensFor(email);
    const toBackend = this.tamper(release === 'earlier' ? sendingWholeRows(direct) : direct);
    const witnessed: Send = async (request) => {
      const answer = await toBackend<{ results: ChangeResult[] }>(request);
      if (request.url === '/changes') this.witness.answered(request.data.changes, answer.results);
      return answer;
    };
    const link = new FaultyLink(witnessed, this.dice, this.count);
    const db = await openSqlDatabase();
    const owner = { userId: tokens.user_id, householdId: (await this.read(tokens, '/me')).household_id };
    const phone = new TestPhone(new PhoneDisk(db), link.send, owner, tokens);
    phone.newId = this.dice.id;
    // A phone with no rates saves foreign entries as pending.
    if (this.dice.chance(50)) phone.rates = new RateBook([await this.read(tokens, '/rates')]);
    link.meanwhile = () => this.step(this.dice.pick(this.devices));
    this.devices.push({ phone: await phone.launch(), link, email, release, close: db.closeAsync });
  }

  private async step(device: Device): Promise<void> {
    const { dice, count } = this;
    const { phone, link } = device;
    if (!device.busy) await this.revive(device);
    if (!phone.disk.running) return;
    const [event, act] = dice.weighted<[string, () => unknown]>([
      [phone.status.complete ? 40 : 0, ['edits', () => this.edit(device)]],
      [
        phone.status.complete && device.release !== 'earlier' ? 6 : 0,
        ['settling up', () => this.recordings.record(phone, dice, count)],
      ],
      [device.busy ? 0 : 36, ['rounds', () => this.round(device)]],
      [link.offline ? 14 : 0, ['reconnections', () => (link.offline = false)]],
      [link.offline ? 0 : 4, ['offline spells', () => (link.offline = true)]],
      [5, ['kills', () => (phone.disk.writesLeft = dice.below(12))]],
      [3, ['clock changes', () => (phone.skew = dice.pick(SKEWS))]],
      [2, ['expired tokens', () => (link.tokenRanOut = true)]],
      [
        phone.tokens ? 1 : 0,
        ['ended sessions', () => signInRoutes(this.server.send).signOut(phone.tokens.refresh_token)],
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
      this.noteReports(phone);
      await checkScreen(phone);
    } catch (error) {
      if (!(error instanceof Killed || error instanceof Refusal)) throw error;
    }
  }

  private async revive(device: Device): Promise<void> {
    const { phone, email } = device;
    if (phone.disk.running && phone.tokens) return;
    phone.tokens ??= await this.server.tokensFor(email);
    device.last = undefined;
    await phone.launch();
  }

  private async edit(device: Device): Promise<void> {
    const { phone, last, release } = device;
    const { writer, outbox } = phone.ledger;
    device.last = undefined;
    this.noteReports(phone);
    const refused = phone.status.refused.at(-1);
    const clash = release === 'earlier' ? undefined : clashesOf(phone).at(-1);
    if (last && this.dice.chance(15)) await this.saving(phone, last.rows, last.undo);
    else if (refused?.refusal === 'newer_edit' && this.dice.chance(15)) {
      await this.saving(phone, refused.change.rows, () => writer.save([refused.change.rows]));
      await outbox.dismiss(refused);
    } else if (clash && this.dice.chance(25)) {
      const restore = () => writer.save([clash.lost], (_, current, version) => planRestore(clash, current, version));
      if (this.dice.chance(70)) await this.saving(phone, clash.lost, restore);
      await writer.remove([{ entity: 'clash', row: clash }]);
    } else {
      const rows = await randomEdit(phone, this.dice, ++this.edits, release);
      // The phone may sync while the form is open.
      if (!device.busy && release !== 'earlier' && this.dice.chance(15)) await this.round(device);
      device.last = { rows, undo: await this.saving(phone, rows, () => writer.save([rows]), 'typed') };
    }
  }

  /** What a form saves is what was typed in it. What Undo and restoring save is whatever they change on screen. */
  private async saving<Result>(phone: TestPhone, rows: Written[], save: () => Promise<Result>, typed?: 'typed') {
    const shown = async () => [...(await phone.ledger.view.find(rows)).values()];
    const before = await shown();
    const opened = rows.flatMap(({ entity, opened: row }) => (row ? [{ entity, row } as Written] : []));
    const earlier = new Set(phone.status.unsent);
    const result = await save();
    const changeId = phone.status.unsent.find((item) => !earlier.has(item))?.change.change_id;
    const seen = newestStamp(before.filter(({ row }) => row.id === rows[0].row.id));
    if (changeId) this.witness.saved.set(changeId, { seen });
    const after = valuesIn(typed ? rows : await shown());
    this.witness.values.add(changeId, phone.owner.userId, valuesIn(typed ? opened : before), after);
    this.count('saved changes');
    return result;
  }

  private async round(device: Device): Promise<void> {
    device.busy = true;
    await device.phone.ledger.engine.round().finally(() => (device.busy = false));
  }

  private noteReports(phone: TestPhone): void {
    for (const clash of clashesOf(phone)) this.witness.values.clashes.set(clash.id, clash);
    for (const { change, refusal } of phone.status.refused) {
      this.witness.refusals.set(change.change_id, refusal);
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
        this.noteReports(device.phone);
      }
    }
  }
}
