import { purchaseRows, toTimestamp } from '@family-ledger/core';
import { createFamily } from '@test/family';
import { syncedPhone } from '@test/test-phone';
import { RequestError } from '@/services/api/request-error';

const refusals = (phone) =>
  phone.status.refused.map(({ refusal, change }) => [refusal, change.rows[0].row.note ?? change.rows[0].row.name]);
const storedNotes = (family) => family.ledger.rows('transaction').map(({ note }) => note);

/** Turns down every request to `/changes` that holds this note. */
function refuseRequests(phone, note, error) {
  const send = phone.send;
  phone.send = (request) => (JSON.stringify(request.data ?? '').includes(note) ? Promise.reject(error) : send(request));
}

test('a failed save stays queued and on screen across a restart, and is sent later', async () => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  family.backend.offline = true;
  await phone.saveEntry(family.buildEntry({ note: 'Lunch' }));
  await expect(phone.sync()).rejects.toMatchObject({ code: 'offline' });
  await phone.launch();
  expect([await phone.notes(), phone.status.unsent.length]).toEqual([['Lunch'], 1]);

  family.backend.offline = false;
  await phone.sync();
  expect([storedNotes(family), phone.disk.items.size]).toEqual([['Lunch'], 0]);
});

test('two quick taps on Save make one entry', async () => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  const entry = family.buildEntry({ note: 'Once' });
  await Promise.all([phone.saveEntry(entry), phone.saveEntry(entry)]);
  await phone.sync();
  expect([await phone.notes(), storedNotes(family), refusals(phone)]).toEqual([['Once'], ['Once'], []]);
});

test('a change that is not allowed is dropped and reported, and does not block the rest', async () => {
  const family = createFamily();
  const card = family.put('card', { name: "Mina's", billing_day: 15 });
  const phone = await syncedPhone(family, family.partner);
  await phone.ledger.writer.save([[{ entity: 'card', row: { ...card, name: 'Taken' } }]]);
  await phone.saveEntry(family.buildEntry({ note: 'After' }));
  await phone.sync();
  expect(phone.ledger.view.tables.getState().card.rows).toMatchObject([{ name: "Mina's" }]);
  expect([refusals(phone), storedNotes(family)]).toEqual([[['keeper_only', 'Taken']], ['After']]);
});

test('what was typed in a whole row that lost to a newer edit is kept until it is dismissed', async () => {
  const family = createFamily();
  const entry = family.putEntry({ note: 'Original' });
  const phone = await syncedPhone(family);
  const rows = [{ entity: 'transaction', row: { ...entry, note: 'Mine' } }];
  await phone.ledger.outbox.add([{ change_id: 'whole', rows }], entry.updated_at);
  family.putEntry({ ...entry, note: 'Theirs', updated_at: toTimestamp(Date.now() + 500) });
  await phone.sync();
  await phone.launch();
  expect([await phone.notes(), refusals(phone)]).toEqual([['Theirs'], [['newer_edit', 'Mine']]]);

  await phone.ledger.outbox.dismiss(phone.status.refused[0]);
  expect([refusals(phone), phone.disk.items.size]).toEqual([[], 0]);
});

test.each([
  [400, 'bad_request', 'bad_request'],
  [403, 'forbidden', 'forbidden'],
  [413, 'unavailable', 'too_large'],
])('a request answered %i is narrowed down to the change at fault', async (status, code, refusal) => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  for (const note of ['One', 'Faulty', 'Three', 'Four']) await phone.saveEntry(family.buildEntry({ note }));
  refuseRequests(phone, 'Faulty', new RequestError(status, code));
  await phone.sync();
  expect([storedNotes(family), refusals(phone)]).toEqual([['One', 'Three', 'Four'], [[refusal, 'Faulty']]]);
});

test.each([
  [500, 'internal'],
  [429, 'too_many_attempts'],
  [403, 'awaiting_confirmation'],
  [403, 'unavailable'],
])("a request answered %i %s keeps its changes queued, while the partner's still arrive", async (status, code) => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  await phone.saveEntry(family.buildEntry({ note: 'Mine' }));
  family.putEntry({ note: 'Theirs' });
  refuseRequests(phone, 'Mine', new RequestError(status, code));
  await expect(phone.sync()).rejects.toMatchObject({ code });
  expect([await phone.notes(), phone.status.unsent.length, refusals(phone)]).toEqual([['Mine', 'Theirs'], 1, []]);
});

test('with storage full, Save fails and says so, and nothing is shown or sent', async () => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  phone.disk.full = 'items';
  await expect(phone.saveEntry(family.buildEntry())).rejects.toMatchObject({ code: 'storage_full' });
  await phone.sync();
  expect([await phone.notes(), storedNotes(family)]).toEqual([[], []]);
});

test('a queue that has filled the storage still drains when recurring months are due', async () => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  await phone.saveEntry(family.buildEntry({ note: 'Queued' }));
  family.put('recurring_rule', { name: 'Rent', amount: '1', day_of_month: 1, start_month: '2024-01-01' });
  await phone.launch();
  phone.disk.full = 'items';
  await phone.sync();
  expect(storedNotes(family)).toEqual(['Queued']);
});

test("2,000 changes from a month offline fit a phone's storage and drain in order", async () => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  const notes = Array.from({ length: 2000 }, (_, index) => `Entry ${index}`);
  await phone.ledger.writer.save(notes.map((note) => [{ entity: 'transaction', row: family.buildEntry({ note }) }]));
  expect([...phone.disk.items].flat().join('').length).toBeLessThan(2_500_000);

  await phone.launch();
  await phone.sync();
  expect([storedNotes(family), phone.disk.items.size]).toEqual([notes, 0]);
  expect(await phone.entries()).toHaveLength(2000);
});

test("the queue is never sent as anyone else, and waits for its own user's next sign-in", async () => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  await phone.saveEntry(family.buildEntry({ note: "Mina's" }));
  async function signInAs({ id }) {
    Object.assign(phone, { owner: { ...phone.owner, userId: id }, tokens: family.backend.accounts.issue(id) });
    await (await phone.launch()).sync();
  }
  await signInAs(family.partner);
  expect([await phone.notes(), storedNotes(family)]).toEqual([[], []]);
  await signInAs(family.me);
  expect(storedNotes(family)).toEqual(["Mina's"]);
});

test("a queued split into 2 hides all of a partner's split into 6, so the purchase counts once", async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Visa', billing_day: 15 });
  const entry = family.buildEntry({ amount: '60000', card_id: card.id });
  family.ledger.put(...purchaseRows(entry, 6, entry.updated_at));
  const phone = await syncedPhone(family);
  const patches = [];
  phone.ledger.view.onEntries((patch) =>
    patches.push([...patch.values()].map((row) => (row?.deleted_at === null ? row.amount : 'gone')).sort()),
  );
  const amounts = async () => (await phone.entries()).map(({ amount }) => amount);

  await phone.ledger.writer.save([purchaseRows(entry, 2, entry.updated_at)]);
  expect(patches).toEqual([['30000', '30000', 'gone', 'gone', 'gone', 'gone']]);
  expect(await amounts()).toEqual(['30000', '30000']);
  await phone.sync();
  expect(await amounts()).toEqual(['30000', '30000']);
});
