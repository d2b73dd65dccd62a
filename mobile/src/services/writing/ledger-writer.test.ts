import {
  addMonths,
  budgetId,
  firstDay,
  isLive,
  localDay,
  monthOf,
  purchaseRows,
  toTimestamp,
} from '@family-ledger/core';
import { createFamily } from '@test/family';
import { newPhone, syncedPhone } from '@test/test-phone';

const DAY = 86_400_000;
const month = monthOf(localDay(new Date()));
const lastMonth = addMonths(month, -1);
const stored = (family) =>
  family.ledger
    .rows('transaction')
    .filter(isLive)
    .map(({ occurred_on, amount }) => [monthOf(occurred_on), amount])
    .sort();
const rent = (family) => ({
  name: 'Rent',
  amount: '500',
  day_of_month: 1,
  start_month: firstDay(lastMonth),
  member_id: family.me.id,
});
const bothMonths = [
  [lastMonth, '500'],
  [month, '500'],
];

/** A phone that has the rule and has generated its months, but has not sent them. */
async function openedOffline(family, user) {
  const phone = await newPhone(family, user);
  const send = phone.send;
  phone.send = (request) => (request.url === '/changes' ? Promise.reject(new Error('offline')) : send(request));
  await expect(phone.sync()).rejects.toThrow('offline');
  phone.send = send;
  return phone;
}

test('two phones that open together make one entry for each month, and opening again adds none', async () => {
  const family = createFamily();
  family.put('recurring_rule', rent(family));
  const phones = [await openedOffline(family, family.me), await openedOffline(family, family.partner)];
  await Promise.all(phones.map((phone) => phone.sync()));
  await (await phones[0].launch()).sync();
  expect(stored(family)).toEqual(bothMonths);
  expect(await phones[1].notes()).toEqual(['Rent', 'Rent']);
});

test('a phone that was offline neither revives a deleted month nor overwrites an edited one', async () => {
  const family = createFamily();
  family.put('recurring_rule', rent(family));
  const late = await openedOffline(family, family.partner);
  const phone = await syncedPhone(family);
  const [current, previous] = await phone.entries();
  await phone.ledger.writer.remove([{ entity: 'transaction', row: previous }]);
  await phone.saveEntry({ ...current, amount: '700', home_amount: '700' });
  for (const next of [phone, late]) await next.sync();
  expect(stored(family)).toEqual([[month, '700']]);
  expect([await late.entries(), late.status.refused]).toEqual([await phone.entries(), []]);
});

test('months that are already due keep the amount from before an edit of the rule', async () => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  const rule = family.build('recurring_rule', rent(family));
  for (const row of [rule, { ...rule, amount: '900' }])
    await phone.ledger.writer.save([[{ entity: 'recurring_rule', row }]]);
  await phone.sync();
  expect(stored(family)).toEqual(bothMonths);
});

test.each(['before', 'after'])(
  'a clock set a year ahead %s the app opens makes no months ahead of time',
  async (when) => {
    const family = createFamily();
    family.put('recurring_rule', rent(family));
    const phone = await (when === 'before' ? newPhone(family) : syncedPhone(family));
    phone.skew = 365 * DAY;
    await phone.sync();
    expect(stored(family).filter(([made]) => made > addMonths(month, 2))).toEqual([]);
    expect(await phone.entries()).toHaveLength(stored(family).length);
  },
);

test("two phones that set the same month's budget make one budget", async () => {
  const family = createFamily();
  const phones = [await syncedPhone(family), await syncedPhone(family, family.partner)];
  const category_id = family.category('food').id;
  for (const [index, phone] of phones.entries()) {
    const fields = { id: budgetId(category_id, month), category_id, month: firstDay(month), amount: `${index + 1}00` };
    await phone.ledger.writer.save([[{ entity: 'budget', row: family.build('budget', fields) }]]);
  }
  for (const phone of phones) await phone.sync();
  expect(family.ledger.rows('budget')).toMatchObject([{ amount: '200' }]);
});

test('an edit is stamped later than the version it edits, even one from the future', async () => {
  const family = createFamily();
  const entry = family.putEntry({ updated_at: toTimestamp(Date.now() + DAY) });
  const phone = await syncedPhone(family);
  await phone.saveEntry({ ...entry, note: 'Edited' });
  const [edited] = await phone.entries();
  expect(Date.parse(edited.updated_at)).toBe(Date.parse(entry.updated_at) + 1);
});

test('an invalid row saves none of the changes that came with it', async () => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  const changes = ['100', '0'].map((amount) => [{ entity: 'transaction', row: family.buildEntry({ amount }) }]);
  await expect(phone.ledger.writer.save(changes)).rejects.toMatchObject({ code: 'amount_not_positive' });
  expect([await phone.entries(), phone.disk.items.size]).toEqual([[], 0]);
});

test("an entry that was new on this phone is looked up once it has come back, so Undo restores the partner's edit", async () => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  const entry = family.buildEntry({ note: 'Mine' });
  phone.ledger.view.noteNew(entry.id);
  await phone.saveEntry(entry);
  await phone.sync();
  family.putEntry({ ...(await phone.entries())[0], note: 'Theirs' });
  await phone.sync();

  const undo = await phone.saveEntry({ ...entry, note: 'Mine again' });
  await undo();
  expect(await phone.notes()).toEqual(['Theirs']);
});

describe("Undo, after a partner's split into 6 arrived while the form was open,", () => {
  async function undoLastOf(splits) {
    const family = createFamily();
    const entry = family.buildEntry({
      amount: '60000',
      card_id: family.put('card', { name: 'Visa', billing_day: 15 }).id,
    });
    family.ledger.put(...purchaseRows(entry, 6, entry.updated_at));
    const phone = await syncedPhone(family);
    let undo;
    for (const months of splits) undo = await phone.ledger.writer.save([purchaseRows(entry, months, entry.updated_at)]);
    await undo();
    const shown = (await phone.entries()).map(({ amount }) => amount);
    await phone.sync();
    expect([stored(family).map(([, amount]) => amount), phone.status.refused]).toEqual([shown, []]);
    expect(family.ledger.rows('installment').filter(isLive)).toHaveLength(shown.length > 1 ? 1 : 0);
    return shown;
  }

  test.each([1, 2])('of an edit paid in %i brings back all six shares', async (months) => {
    expect(await undoLastOf([months])).toEqual(Array(6).fill('10000'));
  });

  test("of a second edit brings back the first, with none of the partner's shares", async () => {
    expect(await undoLastOf([2, 4])).toEqual(['30000', '30000']);
    expect(await undoLastOf([1, 4])).toEqual(['60000']);
  });
});
