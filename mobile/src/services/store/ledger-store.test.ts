import { newRow } from '@family-ledger/core';
import { createFamily } from '@test/family';
import { syncedPhone } from '@test/test-phone';

const without = (row, field) => Object.fromEntries(Object.entries(row).filter(([name]) => name !== field));

test('an entry is read back as it was received, with the fields that this version does not know', async () => {
  const family = createFamily();
  const unknown = { place: { name: 'a "café"', floor: null }, cleared: null, starred: false, tags: [] };
  const rate = { from: '160', to: '1450', as_of: null, source: 'manual' };
  const entry = family.putEntry({ note: '"\\\n', category_id: family.category('food').id, rate, ...unknown });
  const phone = await (await syncedPhone(family)).launch();
  expect(await phone.entries()).toStrictEqual([entry]);

  await phone.ledger.view.startOver();
  expect(await phone.ledger.view.readSetAside()).toContainEqual({ entity: 'transaction', row: entry });
});

test('rows of an unknown entity are kept, and a field that an older backend lacks takes its default', async () => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  const wish = { entity: 'wish', row: { id: 'w', household_id: family.household.id, deleted_at: null, title: 'Bike' } };
  const card = family.build('card', { name: 'Visa' });
  const entry = family.buildEntry();
  const older = [
    { entity: 'card', row: without(card, 'archived') },
    { entity: 'transaction', row: without(entry, 'note') },
  ];
  await phone.ledger.view.savePulled([wish, ...older], {});
  expect(phone.ledger.view.tables.getState().card.rows).toEqual([card]);

  await phone.launch();
  expect(phone.ledger.view.tables.getState().card.rows).toEqual([card]);
  expect(await phone.entries()).toEqual([newRow('transaction', entry)]);
  expect([...(await phone.ledger.view.findPulled([wish])).values()]).toEqual([wish]);
});

test('SQLite totals home amounts exactly, and a table with other derived columns is rebuilt on opening', async () => {
  const family = createFamily('USD');
  for (const amount of ['0.10', '0.20', '999999999.99']) family.putEntry({ amount });
  family.putEntry({ currency: 'JPY' });
  const phone = await syncedPhone(family);
  const before = await phone.entries();
  await phone.disk.db.execAsync('DROP INDEX entries_tallied; ALTER TABLE entries DROP COLUMN home_minor');
  await phone.launch();

  const totals =
    "SELECT sum(home_minor) AS spent, sum(home_minor IS NULL) AS pending FROM entries WHERE type = 'expense'";
  expect(await phone.disk.db.getFirstAsync(totals, [])).toEqual({ spent: 100_000_000_029, pending: 1 });
  expect(await phone.entries()).toEqual(before);
});
