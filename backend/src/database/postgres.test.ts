import { heldPoll, until } from '../testing/held-poll';
import { withProcess } from '../testing/backend-process';
import { entry, furnish } from '../testing/rows';
import { administer, onPostgres, useScratch } from '../testing/scratch';
import { TestBackend } from '../testing/test-backend';
import { Database } from './database';

const newScratch = useScratch();

(onPostgres ? describe : describe.skip)('on a PostgreSQL server', () => {
  test('backends that start together migrate once and agree on the epoch', async () => {
    const scratch = await newScratch();
    const epochOf = async (backend) => (await (await backend.couple()).owner.pull()).epoch;
    const epochs = await Promise.all([1, 2, 3].map(() => TestBackend.on(scratch, epochOf)));
    expect(new Set(epochs).size).toBe(1);
  });

  test('a write at one backend answers a poll held at another, and killing the first loses nothing', async () => {
    const scratch = await newScratch();
    await TestBackend.on(scratch, async (backend) => {
      const { owner, partner } = await backend.couple();
      const { answer } = await heldPoll(backend, partner);
      const saved = await withProcess(scratch, (other) => owner.at(other).save(entry(owner)));
      expect((await answer).body.changes).toEqual([saved]);
      expect(await owner.rows('transaction')).toEqual([saved.row]);
    });
  });

  test('a backend whose connections are cut reconnects, and hears of changes again', async () => {
    const scratch = await newScratch({ LOG_LEVEL: 'silent' });
    await TestBackend.on(scratch, async (backend) => {
      const { owner, partner } = await backend.couple();
      const cutOff = await heldPoll(backend, partner);
      await administer(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${scratch.name}'`);
      expect((await cutOff.answer).status).toBe(200);
      await until(async () => (await owner.outcome('GET', '/sync')) === '200');

      const { answer } = await heldPoll(backend, partner);
      const saved = await owner.save(entry(owner));
      expect((await answer).body.changes).toEqual([saved]);
    });
  });

  test('a user that owns the database and may create roles needs no other right', async () => {
    const scratch = await newScratch();
    const { name } = scratch;
    await administer(`create role ${name} login createrole password '${name}'`);
    // Since PostgreSQL 16, a user may hand out only the roles that it made itself or was told to administer.
    await (await Database.open((await newScratch()).settings)).close();
    if (Number((await administer('show server_version_num'))[0].server_version_num) >= 160000)
      await administer(`grant ledger_member to ${name}`);
    await administer(`alter database ${name} owner to ${name}`);
    scratch.env.DATABASE_URL = Object.assign(new URL(scratch.env.DATABASE_URL), {
      username: name,
      password: name,
    }).href;
    const saved = await TestBackend.on(scratch, async (backend) => furnish((await backend.couple()).owner));
    expect(saved.row.home_amount).toBe('12000');
    await scratch.drop();
    await administer(`drop role ${name}`);
  });

  test('a database that cannot be used is named, without its password', async () => {
    const url = Object.assign(new URL(process.env.DATABASE_URL), { pathname: 'ledger_test_missing' });
    await expect(Database.open({ databaseUrl: url.href })).rejects.toThrow(
      `Cannot use PostgreSQL at ${url.host} (3D000). It has no database of that name. Check DATABASE_URL.`,
    );
  });
});
