import { isLive, purchaseRows } from '@family-ledger/core';
import { createFamily } from '@test/family';
import { syncedPhone } from '@test/test-phone';
import { FakeHousehold } from '@/services/fake/fake-household';

function restore(family, backup) {
  const ledger = new FakeHousehold(family.household.id);
  ledger.put(...backup);
  family.backend.households.all.set(ledger.id, ledger);
  family.backend.epoch += ' restored';
  return () =>
    ledger
      .rows('transaction')
      .filter(isLive)
      .map(({ note }) => note)
      .sort();
}

/** A backup, and a phone that has since added, edited, deleted and split entries. */
async function phoneAheadOfBackup() {
  const family = createFamily();
  const [edited, deleted] = ['Old', 'Deleted', 'Kept'].map((note) => family.putEntry({ note }));
  const backup = family.ledger.all();
  const phone = await syncedPhone(family);
  const { writer } = phone.ledger;
  const card = family.build('card', { name: 'New card', billing_day: 15 });
  await writer.save([
    [{ entity: 'card', row: card }],
    purchaseRows(family.buildEntry({ note: 'Split', card_id: card.id }), 2, writer.now()),
  ]);
  await phone.saveEntry({ ...edited, note: 'Edited' });
  await writer.remove([{ entity: 'transaction', row: deleted }]);
  await phone.sync();
  await phone.saveEntry(family.buildEntry({ note: 'Unsent', card_id: card.id }));
  return { family, backup, phone, everything: ['Edited', 'Kept', 'Split', 'Split', 'Unsent'] };
}

test('after a restore a phone sends what the backup lacks, and then its queue', async () => {
  const { family, backup, phone, everything } = await phoneAheadOfBackup();
  const storedNotes = restore(family, backup);
  await (await phone.launch()).sync();
  expect([storedNotes(), await phone.notes(), phone.status.refused]).toEqual([everything, everything, []]);
  expect(phone.ledger.view.position.hasSetAside).toBe(false);
});

test('wherever the app is killed while it does so, and even if the backup is restored again, nothing is lost', async () => {
  for (let writes = 0, killed = true; killed; writes++) {
    const { family, backup, phone, everything } = await phoneAheadOfBackup();
    restore(family, backup);
    await phone.launch();
    phone.disk.writesLeft = writes;
    await phone.sync().catch(() => undefined);
    killed = !phone.disk.running;
    const storedNotes = restore(family, backup);
    await (await phone.launch()).sync();
    expect([writes, storedNotes(), await phone.notes()]).toEqual([writes, everything, everything]);
  }
});

test("a phone with an older version does not undo another's newer one", async () => {
  const family = createFamily();
  const backup = family.ledger.all();
  const entry = family.putEntry({ note: 'Older' });
  const behind = await syncedPhone(family);
  const ahead = await syncedPhone(family, family.partner);
  await ahead.saveEntry({ ...entry, note: 'Newer' });
  await ahead.sync();
  const storedNotes = restore(family, backup);
  for (const phone of [ahead, behind]) await (await phone.launch()).sync();
  expect([storedNotes(), await behind.notes()]).toEqual([['Newer'], ['Newer']]);
});

test('an entry that names something still missing is kept, and sent once that is back', async () => {
  const family = createFamily();
  const isPartner = ({ row }) => row.id === family.partner.id;
  const partner = family.ledger.all().find(isPartner);
  const backup = family.ledger.all().filter((item) => !isPartner(item));
  family.putEntry({ note: "Jun's", member_id: family.partner.id });
  const phone = await syncedPhone(family);
  const storedNotes = restore(family, backup);
  await (await phone.launch()).sync();
  expect(storedNotes()).toEqual([]);

  family.backend.households.of(family.me).put(partner);
  await (await phone.launch()).sync();
  expect(storedNotes()).toEqual(["Jun's"]);
});

test('a member who awaits confirmation keeps their copy and their queue', async () => {
  const family = createFamily();
  const phone = await syncedPhone(family, family.partner);
  await phone.saveEntry(family.buildEntry({ note: 'Waiting' }));
  family.backend.households.editMember(family.ledger, family.partner.id, { awaiting_confirmation: true });
  await expect(phone.sync()).rejects.toMatchObject({ code: 'awaiting_confirmation' });
  expect([await phone.notes(), phone.status.unsent.length]).toEqual([['Waiting'], 1]);
});

test("rows of a member whom the backup lacks are reported, and can be added in another's name", async () => {
  const family = createFamily();
  const backup = family.ledger.all().filter(({ row }) => row.id !== family.partner.id);
  const jun = { member_id: family.partner.id };
  const card = family.put('card', { name: "Jun's card", billing_day: 15, owner_id: family.partner.id });
  family.put('recurring_rule', { ...jun, name: 'Gym', amount: '1', day_of_month: 1, start_month: '2999-01-01' });
  family.putEntry({ ...jun, note: "Jun's" });
  family.putEntry({ note: 'On his card', card_id: card.id });
  const phone = await syncedPhone(family);
  const storedNotes = restore(family, backup);
  await (await phone.launch()).sync();
  expect(phone.status.setAside).toBe(4);

  phone.ledger.engine.adoptSetAside(family.me.id);
  await phone.sync();
  expect([storedNotes(), phone.status.setAside]).toEqual([["Jun's", 'On his card'], 0]);
  expect(phone.ledger.view.tables.getState().recurring_rule.rows).toMatchObject([
    { member_id: family.me.id, active: false },
  ]);
});
