import { toTimestamp } from '@family-ledger/core';
import { createFamily, SPEC_RATES } from '@test/family';
import { Killed } from '@test/phone-disk';
import { newPhone, syncedPhone } from '@test/test-phone';

const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;
const aMoment = () => new Promise((resolve) => setTimeout(resolve, 5));

async function twoPhones() {
  const family = createFamily();
  const entry = family.putEntry({ note: 'Shared', updated_at: toTimestamp(Date.now() - HOUR) });
  return { family, entry, mine: await syncedPhone(family), theirs: await syncedPhone(family, family.partner) };
}

async function editNote(phone, note) {
  const [entry] = await phone.entries();
  await phone.saveEntry({ ...entry, note });
}

test('an entry written offline in the morning reaches a phone that synced just before it was pushed', async () => {
  const { family, mine, theirs } = await twoPhones();
  mine.skew = -9 * HOUR;
  await mine.saveEntry(family.buildEntry({ note: 'Morning', updated_at: toTimestamp(Date.now() - 9 * HOUR) }));
  family.putEntry({ note: 'Evening' });
  await theirs.sync();
  await mine.sync();
  await theirs.sync();
  expect(await theirs.notes()).toEqual(['Evening', 'Morning', 'Shared']);
});

test('the later edit wins, whichever arrives first', async () => {
  const { mine, theirs } = await twoPhones();
  await editNote(mine, 'Earlier');
  await aMoment();
  await editNote(theirs, 'Later');
  for (const phone of [theirs, mine]) await phone.sync();
  expect([await mine.notes(), await theirs.notes()]).toEqual([['Later'], ['Later']]);
});

describe.each([HOUR, -HOUR, YEAR, -YEAR])('with a clock that is %i ms off', (skew) => {
  test("a phone neither loses its own edits nor blocks another's", async () => {
    const { mine, theirs } = await twoPhones();
    mine.skew = skew;
    for (const [phone, note] of [
      [mine, 'First'],
      [theirs, 'Second'],
      [mine, 'Third'],
    ]) {
      await editNote(phone, note);
      for (const next of [phone, mine, theirs]) await next.sync();
      expect([await mine.notes(), await theirs.notes()]).toEqual([[note], [note]]);
    }
    expect([...mine.status.refused, ...theirs.status.refused]).toEqual([]);
  });

  test("it remembers the backend's time across a restart with no connection", async () => {
    const { mine } = await twoPhones();
    mine.skew = skew;
    await mine.sync();
    await mine.launch();
    expect(Math.abs(Date.parse(mine.ledger.writer.now()) - Date.now())).toBeLessThan(HOUR / 2);
  });
});

test('an amount that the backend fills in reaches the phone, though its updated_at is the same', async () => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  await phone.saveEntry(family.buildEntry({ amount: '1000', currency: 'JPY' }));
  await phone.sync();
  const [pending] = await phone.entries();
  family.backend.setRates(SPEC_RATES);
  await phone.sync();
  expect(pending.home_amount).toBeNull();
  expect(await phone.entries()).toMatchObject([{ home_amount: '9063', updated_at: pending.updated_at }]);
});

test('a pull does not overwrite a change that is still queued', async () => {
  const { family, entry, mine } = await twoPhones();
  await editNote(mine, 'Mine');
  family.putEntry({ ...entry, note: 'Theirs' });
  await mine.launch();
  const send = mine.send;
  mine.send = (request) => send(request.url === '/changes' ? { url: '/nowhere' } : request);
  await expect(mine.sync()).rejects.toThrow();
  expect(await mine.notes()).toEqual(['Mine']);
});

test('a change whose answer was lost is sent again and applied once', async () => {
  const { family, mine, theirs } = await twoPhones();
  await editNote(mine, 'Mine');
  const send = mine.send;
  mine.send = (request) => send(request).then(() => Promise.reject(new Error('lost')));
  await expect(mine.sync()).rejects.toThrow('lost');
  await theirs.sync();
  await editNote(theirs, 'Theirs');
  await theirs.sync();

  mine.send = send;
  await mine.sync();
  expect(family.ledger.rows('transaction')).toMatchObject([{ note: 'Theirs' }]);
  expect(mine.status).toMatchObject({ unsent: [], refused: [] });
});

test('a first sync that is cut off is not taken for whole, and goes on from where it stopped', async () => {
  const family = createFamily();
  for (let count = 0; count < 81; count++) family.putEntry();
  family.backend.pageSize = 10;
  const phone = await newPhone(family);
  phone.disk.writesLeft = 30;
  await expect(phone.sync()).rejects.toThrow();
  const { pulled } = (await phone.launch()).status;
  expect(phone.status.complete).toBe(false);
  expect(pulled).toBeGreaterThan(0);

  const progress = [];
  phone.ledger.status.subscribe((status) => progress.push(status.pulled + status.remaining));
  await phone.ledger.engine.round();
  expect(progress).toEqual(Array(10 - pulled / 10).fill(100));
  expect(await phone.entries()).toHaveLength(81);
});

test('wherever the app is killed while it syncs, a saved entry is on screen and arrives once', async () => {
  for (let writes = 0, killed = true; killed; writes++) {
    const family = createFamily();
    const phone = await syncedPhone(family);
    await phone.saveEntry(family.buildEntry({ note: 'Saved' }));
    phone.disk.writesLeft = writes;
    await phone.sync().catch((error) => expect(error instanceof Killed || !phone.disk.running).toBe(true));
    killed = !phone.disk.running;
    await phone.launch();
    expect(await phone.notes()).toEqual(['Saved']);
    await phone.sync();
    expect([family.ledger.rows('transaction').length, phone.disk.items.size]).toEqual([1, 0]);
  }
});

test('a phone with no room for a page says so, and takes the page later', async () => {
  const { family, mine } = await twoPhones();
  family.putEntry({ note: 'New' });
  mine.disk.full = 'database';
  await expect(mine.sync()).rejects.toMatchObject({ code: 'storage_full' });
  mine.disk.full = null;
  await mine.sync();
  expect(await mine.notes()).toEqual(['New', 'Shared']);
});

test('rows of a household that the member has since moved to never mix with this one', async () => {
  const { family, theirs } = await twoPhones();
  const { households } = family.backend;
  households.remove(family.partner, family.partner);
  await new Promise((resolve) => setTimeout(resolve, 50));
  households.create(family.partner, { name: 'Elsewhere', home_currency: 'JPY', display_name: 'Jun' });
  await expect(theirs.sync()).rejects.toMatchObject({ code: 'no_household' });
  expect(theirs.ledger.view.tables.getState().household.rows).toMatchObject([{ name: 'Our home' }]);
});
