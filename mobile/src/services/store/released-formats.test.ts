import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Killed, PhoneDisk } from '@test/phone-disk';
import { openSqlDatabase } from '@test/sql-database';
import { TestPhone } from '@test/test-phone';
import { RateCache } from '@/services/rates/rate-cache';
import { migrate } from './schema';

// These files are what version 1.0 left on a phone. Never make them again: a new format gets new files beside them.
const fixture = (name) => readFileSync(join(__dirname, '../../../test/fixtures', name));
const { owner, items } = JSON.parse(fixture('storage-v1.json').toString());

async function oldPhone(send?, who = owner, beforeLaunch?) {
  const disk = new PhoneDisk(await openSqlDatabase(fixture('store-v1.sqlite')));
  for (const [key, value] of Object.entries(items)) disk.items.set(key, JSON.stringify(value));
  await beforeLaunch?.(disk);
  return new TestPhone(disk, send, who, { user_id: who.userId, access_token: 'a', refresh_token: 'r' }).launch();
}

test("version 1's store and queue open with no connection, and show every entry as it was", async () => {
  const phone = await oldPhone();
  const entries = await phone.entries();
  const { card, trip } = phone.ledger.view.tables.getState();
  expect(
    entries.map((entry) => [entry.occurred_on, entry.note, entry.amount, entry.home_amount, entry.share_number]),
  ).toEqual([
    ['2026-03-31', 'Sofa', '33333', '33333', 3],
    ['2026-03-12', 'Unsent', '500', null, null],
    ['2026-03-10', '점심', '12000', '12000', null],
    ['2026-03-02', 'ラーメン', '1000', '9240', null],
    ['2026-02-28', 'Sofa', '33333', '33333', 2],
    ['2026-01-31', 'Sofa', '33334', '33334', 1],
  ]);
  expect(entries[3]).toMatchObject({
    member_id: owner.userId,
    card_id: card.rows[0].id,
    trip_id: trip.rows[0].id,
    trip_segment: 'on_trip',
    type: 'expense',
    currency: 'JPY',
    rate_to_home: '9.24000000',
    rate: { source: 'manual' },
    statement_checked: true,
    estimate: { home_amount: '9063' },
  });
  expect(phone.status).toMatchObject({ complete: true, refused: [{ refusal: 'newer_edit' }] });
});

test('its sync goes on from its cursor, and sends the unsent change alone', async () => {
  const requests = [];
  const phone = await oldPhone(async (request) => {
    requests.push(request);
    const results = request.data?.changes.map(({ change_id }) => ({ change_id, status: 200 }));
    return { changes: [], results, epoch: 'first', server_time: new Date().toISOString() };
  });
  const { since } = phone.ledger.view.position;
  await phone.ledger.engine.round();
  expect(since).toMatch(/^20/);
  expect(requests.slice(0, 2)).toMatchObject([
    { params: { since } },
    { data: { changes: [{ rows: [{ row: { note: 'Unsent' } }] }] } },
  ]);
});

test('its cached rates still price an entry', async () => {
  const rates = new RateCache((await oldPhone()).disk.attach().storage);
  await rates.load();
  expect(rates.state.getState().book.rateOn('2026-03-02', 'JPY', 'KRW')).toMatchObject({ from: '160', to: '1450' });
});

test('anyone else who signs in gets none of it, and it is gone from the file', async () => {
  const phone = await oldPhone(undefined, { ...owner, userId: 'someone-else' });
  expect([await phone.entries(), phone.status.unsent, phone.status.refused]).toEqual([[], [], []]);
  expect(Buffer.from(phone.disk.db.file()).includes('Sofa')).toBe(false);
});

test('it fetches the fields that it had dropped, page by page and across a restart, and stays whole meanwhile', async () => {
  const server_time = new Date().toISOString();
  const asked = [];
  const phone = await oldPhone(async ({ params, data }) => {
    if (data) return { results: data.changes.map(({ change_id }) => ({ change_id, status: 200 })) };
    asked.push(params.since);
    return { changes: [], has_more: false, epoch: 'first', server_time, ...pages[params.since] };
  });
  const [lunch, ramen] = (await phone.entries()).slice(2);
  const again = (entry) => [{ entity: 'transaction', row: { ...entry, dropped: entry.note } }];
  const pages = {
    null: { changes: again(lunch), has_more: true, next_since: 'second' },
    second: { changes: again(ramen) },
  };
  const dropped = async () => (await phone.entries()).flatMap((entry) => entry.dropped ?? []);
  await phone.ledger.engine.round();
  await phone.launch();
  expect([phone.status.complete, (await phone.entries()).length, await dropped()]).toEqual([true, 5, ['점심']]);

  await phone.sync();
  expect(await dropped()).toEqual(['점심', 'ラーメン']);
  expect(asked.filter((since) => since in pages)).toEqual([null, 'second']);
});

test('an upgrade that is killed at any write leaves the store as it was', async () => {
  const whole = await (await oldPhone()).entries();
  for (let writes = 0; writes < 5; writes++) {
    const phone = await oldPhone(undefined, owner, (disk) => {
      const { db } = disk.attach();
      disk.writesLeft = writes;
      return expect(migrate(db)).rejects.toThrow(Killed);
    });
    expect(await phone.entries()).toEqual(whole);
  }
});
