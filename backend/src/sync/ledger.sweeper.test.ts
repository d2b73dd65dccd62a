import { isErased, keyOf } from '@family-ledger/core';
import { card, entry } from '../testing/rows';
import { useBackend } from '../testing/test-backend';
import { change, edited } from '../testing/test-user';
import { LedgerSweeper } from './ledger.sweeper';

const backend = useBackend();
const sweepAfter = (days) => backend.app.get(LedgerSweeper).sweep(Date.now() + days * 24 * 3600 * 1000);
const deleted = (item) => edited(item, { deleted_at: new Date().toISOString() });

test('after 30 days a deleted row keeps no content on any phone, and stays deleted', async () => {
  const { owner, partner, household } = await backend.couple();
  const kept = await owner.save(entry(owner, { note: 'Kept' }));
  const gift = await owner.save(entry(owner, { note: 'Secret gift', amount: '77777' }));
  const visa = await owner.save(card(owner, { name: 'Secret card' }));
  await owner.save(deleted(gift));
  await owner.save(deleted(visa));
  const { next_since } = await partner.pull();
  const applied = () => backend.query(`select from applied_changes where household_id = '${household.id}'`);

  await sweepAfter(29);
  expect(JSON.stringify(await partner.pull())).toContain('Secret gift');
  expect(await applied()).toHaveLength(5);

  await sweepAfter(31);
  expect(JSON.stringify((await partner.pull()).changes)).not.toMatch(/Secret|77777/);
  const { changes } = await partner.call('GET', `/sync?since=${next_since}`);
  expect(changes.filter(isErased).map(keyOf).sort()).toEqual([visa, gift].map(keyOf));
  expect(await applied()).toEqual([]);

  const late = [change(gift), { ...change(gift), if_absent: true }];
  await owner.call('POST', '/changes', { changes: late });
  expect((await partner.rows('transaction')).filter(({ deleted_at }) => !deleted_at)).toEqual([kept.row]);
});
