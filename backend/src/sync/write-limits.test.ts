import { MAX_HOUSEHOLD_ROWS } from '@family-ledger/core';
import { AttemptLimiter, LIMITS } from '../common/attempt-limiter';
import { entry, now } from '../testing/rows';
import { useBackend } from '../testing/test-backend';
import { change, edited } from '../testing/test-user';

const backend = useBackend();

test('an account that writes without pause is told the limit and when to go on, and no one else waits', async () => {
  const { owner, partner } = await backend.couple();
  const push = (user) =>
    user.request('POST', '/changes', { changes: [change(...Array.from({ length: 10 }, () => entry(user)))] });
  await backend.app.get(AttemptLimiter).spend(LIMITS.rowsByUser, owner.id, LIMITS.rowsByUser.attempts - 10);
  expect((await push(owner)).status).toBe(200);
  const refused = await push(owner);
  expect(refused.body).toMatchObject({ status: 429, message: expect.stringContaining('250000 in 60 minutes') });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await push(partner)).status).toBe(200);
  expect(await owner.rows('transaction')).toHaveLength(20);

  await backend.query('update attempts set resets_at = now()');
  expect((await push(owner)).status).toBe(200);
});

test('a full household takes no new row, and its rows can still be edited and deleted', async () => {
  const { owner, household } = await backend.couple();
  const own = `household_id = '${household.id}'`;
  const saved = await owner.edit(await owner.save(entry(owner)), { note: 'Once' });
  expect(await backend.query(`select row_count from ledgers where ${own}`)).toEqual([
    { row_count: (await owner.pull()).changes.length },
  ]);

  await backend.query(`update ledgers set row_count = ${MAX_HOUSEHOLD_ROWS - 1} where ${own}`);
  const results = await owner.push(
    change(entry(owner)),
    change(entry(owner)),
    change(edited(saved, { deleted_at: now() })),
  );
  expect(results.map(({ status, code }) => code ?? status)).toEqual([200, 'ledger_full', 200]);
  expect(await owner.push(change(entry(owner)))).toMatchObject([{ status: 422, code: 'ledger_full' }]);
});
