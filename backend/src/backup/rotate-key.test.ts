import { randomBytes } from 'node:crypto';
import { DatabaseInUse } from '../database/database-in-use';
import { furnish } from '../testing/rows';
import { useScratch } from '../testing/scratch';
import { TestBackend } from '../testing/test-backend';
import { TestUser } from '../testing/test-user';
import { rotateMasterKey } from './rotate-key';

const newScratch = useScratch();

test('after a rotation only the new key opens the ledger, and sessions, addresses and invite codes still work', async () => {
  const scratch = await newScratch();
  const newKey = randomBytes(32);
  const { owner, household, before } = await TestBackend.on(scratch, async (backend) => {
    const couple = await backend.couple();
    await furnish(couple.owner);
    await expect(rotateMasterKey(scratch.settings, newKey)).rejects.toThrow(DatabaseInUse);
    return { ...couple, before: await couple.owner.pull() };
  });

  await rotateMasterKey(scratch.settings, newKey);
  await expect(new TestBackend().open(scratch)).rejects.toThrow("not this database's key");
  scratch.env.LEDGER_KEY = newKey.toString('base64');
  await TestBackend.on(scratch, async (backend) => {
    const user = new TestUser(backend, await backend.anonymous.call('POST', '/auth/refresh', owner.tokens));
    expect(await user.pull()).toMatchObject({ changes: before.changes, epoch: before.epoch });
    expect((await backend.signIn(owner.email)).id).toBe(owner.id);
    expect(await (await backend.signIn()).join(household)).toEqual(household);
  });
});
