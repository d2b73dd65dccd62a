import { localDay, PROTOCOL_HEADER } from '@family-ledger/core';
import { createFamily } from '@test/family';
import { syncedPhone } from '@test/test-phone';

test('a phone that is too old keeps its queue and generates nothing, after a restart too, until it is served', async () => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  const send = phone.send;
  phone.send = (request) => send({ ...request, headers: { ...request.headers, [PROTOCOL_HEADER]: '1' } });
  await expect(phone.sync()).rejects.toMatchObject({ status: 426, code: 'app_outdated' });

  const start_month = `${localDay(new Date()).slice(0, 7)}-01`;
  const row = family.build('recurring_rule', { name: 'Rent', amount: '500', day_of_month: 1, start_month });
  await phone.ledger.writer.save([[{ entity: 'recurring_rule', row }]]);
  await phone.saveEntry(family.buildEntry({ note: 'Typed' }));
  await expect(phone.sync()).rejects.toMatchObject({ code: 'app_outdated' });
  family.backend.offline = true;
  await phone.launch();
  await expect(phone.sync()).rejects.toMatchObject({ code: 'offline' });
  expect(await phone.notes()).toEqual(['Typed']);
  expect(phone.status).toMatchObject({ trouble: 'app_outdated', unsent: [{}, {}], refused: [] });

  family.backend.offline = false;
  phone.send = send;
  await phone.sync();
  await phone.sync();
  expect(family.ledger.rows('transaction')).toHaveLength(2);
});

test('a phone remembers what its backend supports, and follows it up and down', async () => {
  const family = createFamily();
  const phone = await (await syncedPhone(family)).launch();
  expect(phone.status.capabilities).toEqual(expect.arrayContaining(['trip', 'transaction.refund']));

  family.backend.capabilities = undefined;
  await phone.sync();
  expect((await phone.launch()).status.capabilities).toEqual([]);

  family.backend.capabilities = ['wish'];
  await phone.sync();
  await phone.ledger.engine.round({ wait: 1, signal: new AbortController().signal });
  expect(phone.status.capabilities).toEqual(['wish']);
});
