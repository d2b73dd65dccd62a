import { purchaseRows } from '@family-ledger/core';
import { createFamily } from '@test/family';
import { syncedPhone } from '@test/test-phone';

/** The backend loses these rows, and names them in every answer. */
function damage({ backend, ledger }, keys) {
  for (const { entity, id } of keys) ledger.stored.delete(`${entity}/${id}`);
  const pull = backend.pull.bind(backend);
  backend.pull = async (...request) => ({ ...(await pull(...request)), damaged: keys });
}

test('a phone sends its copies of damaged rows once, a share with its whole purchase', async () => {
  const family = createFamily();
  const entry = family.putEntry({ note: 'Noodles' });
  const phone = await syncedPhone(family);
  const { writer } = phone.ledger;
  const card = family.build('card', { name: 'Blue', billing_day: 15 });
  const purchase = purchaseRows(family.buildEntry({ card_id: card.id }), 3, writer.now());
  await writer.save([[{ entity: 'card', row: card }], purchase]);
  await phone.sync();
  const stored = () => family.ledger.all().map(({ row: { versions, ...row } }) => row);
  const before = stored();

  damage(family, [
    { entity: 'transaction', id: entry.id },
    { entity: 'transaction', id: purchase.at(-1).row.id },
    { entity: 'card', id: card.id },
    { entity: 'trip', id: entry.id },
  ]);
  await phone.sync();
  expect(new Set(stored())).toEqual(new Set(before));

  family.backend.requests.length = 0;
  await phone.sync();
  expect(family.backend.requests).not.toContain('POST /changes');
  expect(phone.status.refused).toEqual([]);
});
