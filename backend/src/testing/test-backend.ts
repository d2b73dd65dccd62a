import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { IdentitiesService } from '../auth/identities.service';
import { SessionsService } from '../auth/sessions.service';
import { rowsOf } from '../database/connection';
import { Database } from '../database/database';
import { RatesService } from '../rates/rates.service';
import { createApp } from '../server/create-app';
import { Scratch } from './scratch';
import { TestUser } from './test-user';

export const SPEC_RATES = { base: 'EUR', asOf: '2025-01-10', rates: { KRW: 1450, JPY: 160 } };

/** The whole backend in this process, on a free loopback port. */
export class TestBackend {
  app;
  url: string;
  scratch: Scratch;
  readonly anonymous = new TestUser(this);

  /** On a new scratch database, with `env` laid over its settings. */
  static async start(env = {}) {
    return new TestBackend().open(await Scratch.create(env));
  }

  /** Runs `work` on a backend over an existing database, and closes it. */
  static async on(scratch, work) {
    const backend = await new TestBackend().open(scratch);
    return work(backend).finally(() => backend.close());
  }

  /** Passes row-level security. */
  get db() {
    return this.app.get(Database).system;
  }

  query(statement) {
    return rowsOf(this.db, sql.raw(statement));
  }

  async open(scratch = this.scratch) {
    this.scratch = scratch;
    this.app = await createApp(scratch.settings);
    // Client and server share this process, so after a long task the client could reuse a connection as it times out.
    this.app.getHttpServer().keepAliveTimeout = 0;
    await this.app.listen(0, '127.0.0.1');
    this.url = await this.app.getUrl();
    return this;
  }

  /** Keeps the database, for `open`. */
  async close() {
    this.app?.getHttpServer().closeAllConnections();
    await this.app?.close();
    this.app = undefined;
  }

  async stop() {
    await this.close();
    await this.scratch.drop();
  }

  async signIn(email = `${randomUUID()}@example.com`) {
    const userId = await this.app.get(IdentitiesService).forEmail(email);
    return new TestUser(this, await this.app.get(SessionsService).open(userId), email);
  }

  /** A new household of two. It forgets earlier attempts, since every test joins from the same address. */
  async couple(fields = {}) {
    const owner = await this.signIn();
    const partner = await this.signIn();
    await this.query('delete from attempts');
    return { owner, partner, household: await partner.join(await owner.createHousehold(fields)) };
  }

  loadRates(...tables) {
    return this.app.get(RatesService).load(tables, { allowJumps: true });
  }
}

/** One backend for all the tests of a file. */
export function useBackend(env = {}) {
  const backend = new TestBackend();
  beforeAll(async () => void (await backend.open(await Scratch.create(env))));
  afterAll(() => backend.stop());
  return backend;
}
