import {
  budgetId,
  deletionRows,
  erasedTombstone,
  localDay,
  madeOn,
  purchaseOf,
  purchaseRows,
  recentDeletions,
  restorableSince,
  RESTORABLE_MS,
  rowsOfPurchase,
  toTimestamp,
} from '@family-ledger/core';
import { createFamily } from '@test/family';
import { syncedPhone } from '@test/test-phone';
import { FakeHousehold } from '@/services/fake/fake-household';

const now = () => toTimestamp(Date.now());
const today = localDay(new Date());
const amountsOn = async (phone) => (await phone.entries()).map(({ amount }) => amount).sort();

async function deletionsOn({ ledger: { view } }, at = now()) {
  const entries = await view.readDeleted(restorableSince(at));
  return recentDeletions(entries, view.tables.getState().installment.withDeleted, at);
}

async function purchaseOn(phone) {
  const [installment] = phone.ledger.view.tables.getState().installment.rows;
  return purchaseOf((await phone.entries()).reverse(), installment);
}

/** Two phones, and ₩90,000 in three shares. */
async function withPurchase() {
  const family = createFamily();
  const card = family.put('card', { name: 'Visa', billing_day: 15, goal: '0' });
  const mine = await syncedPhone(family);
  const theirs = await syncedPhone(family, family.partner);
  async function save(phone, rows) {
    await phone.ledger.writer.save([rows]);
    for (const each of [phone, mine, theirs]) await each.sync();
    expect(phone.status.refused).toEqual([]);
  }
  async function edit(rowsOf) {
    const purchase = await purchaseOn(mine);
    await save(mine, madeOn(rowsOf(purchase), rowsOfPurchase(purchase)));
  }
  async function restore(phone) {
    const [{ restored, current }] = await deletionsOn(phone);
    await save(phone, madeOn(restored, current));
  }
  async function erase() {
    family.ledger.put(...family.ledger.all().flatMap((item) => erasedTombstone(item) ?? []));
    for (const phone of [mine, theirs]) await phone.sync();
  }
  await save(mine, purchaseRows(family.buildEntry({ amount: '90000', note: 'Sofa', card_id: card.id }), 3, now()));
  return { family, mine, theirs, save, edit, restore, erase };
}

test('a deleted entry is listed at once and offline, for 30 days', async () => {
  const family = createFamily();
  const row = family.putEntry({ note: 'Lunch' });
  const phone = await syncedPhone(family);
  await phone.ledger.writer.remove([{ entity: 'transaction', row }]);
  expect(await deletionsOn(phone)).toMatchObject([{ entry: { note: 'Lunch' } }]);
  await phone.sync();
  expect(await deletionsOn(phone, toTimestamp(Date.now() + RESTORABLE_MS - 60_000))).toHaveLength(1);
  expect(await deletionsOn(phone, toTimestamp(Date.now() + RESTORABLE_MS + 60_000))).toEqual([]);
});

test('a partner restores a purchase, and then the future shares that were deleted before it', async () => {
  const { mine, theirs, edit, restore } = await withPurchase();
  await edit((purchase) => deletionRows(purchase, now(), today));
  expect(await deletionsOn(theirs)).toMatchObject([{ shareCount: 2, entry: { amount: '60000' } }]);
  await edit((purchase) => deletionRows(purchase, now()));

  await restore(theirs);
  expect(await amountsOn(mine)).toEqual(['30000']);
  await restore(theirs);
  expect(await amountsOn(mine)).toEqual(['30000', '30000', '30000']);
  expect(await deletionsOn(mine)).toEqual([]);
});

test('shares that a new split dropped are not listed, and a later split takes their erased ids again', async () => {
  const { theirs, edit, erase } = await withPurchase();
  const split = (months) => edit((purchase) => purchaseRows(purchase.entry, months, now(), purchase));
  for (const months of [2, 1]) {
    await split(months);
    expect(await deletionsOn(theirs)).toEqual([]);
  }
  await erase();
  await split(3);
  expect(await theirs.entries()).toMatchObject(
    Array(3).fill({ amount: '30000', member_id: expect.stringMatching('-') }),
  );
});

test('a budget can be set again for a month whose deleted one was erased', async () => {
  const { family, mine, theirs, save, erase } = await withPurchase();
  const category_id = family.category('food').id;
  const month = `${today.slice(0, 7)}-01`;
  const budget = (fields) => ({
    entity: 'budget',
    row: family.build('budget', { id: budgetId(category_id, month.slice(0, 7)), category_id, month, ...fields }),
  });
  await save(mine, [budget({ amount: '100' })]);
  await save(mine, [budget({ amount: '100', deleted_at: now() })]);
  await erase();
  await save(theirs, [budget({ amount: '200' })]);
  expect(mine.ledger.view.tables.getState().budget.rows).toMatchObject([{ amount: '200', month }]);
});

test('an entry that was erased stays deleted when a backup from before its deletion is restored', async () => {
  const { family, mine, edit, erase } = await withPurchase();
  const backup = new FakeHousehold(family.household.id);
  backup.put(...family.ledger.all());
  await edit((purchase) => deletionRows(purchase, now()));
  await erase();
  expect(await deletionsOn(mine)).toEqual([]);

  family.backend.households.all.set(backup.id, backup);
  family.backend.epoch = 'restored';
  await mine.sync();
  await mine.sync();
  expect([await mine.entries(), mine.status.setAside]).toEqual([[], 0]);
});
