import { dueMonths, purchaseOf, purchaseRows, recurringEntry } from '..';
import { offlineCopy } from '../testing/offline-copy';
import { card, NOW, PARTNER, rule, SPEC_RATES } from '../testing/rows';
import { later, storedLedger } from '../testing/stored-ledger';

const rent = rule({ member_id: PARTNER, day_of_month: 5, updated_at: '2027-01-20T00:00:00.000Z' });
const month = (name) => recurringEntry(rent, name, { home: 'KRW', rates: SPEC_RATES, now: NOW });
const generate = (ledger, name) =>
  ledger.apply({ if_absent: true, rows: [{ entity: 'transaction', row: month(name) }] });

test('two phones make one entry, and last_generated only moves forward', async () => {
  const ledger = storedLedger({ recurring_rule: rent });
  for (const name of ['2027-03', '2027-03', '2027-02']) await generate(ledger, name);
  expect(ledger.live()).toHaveLength(2);
  expect(ledger.get('recurring_rule', rent.id)).toEqual({ ...rent, last_generated: '2027-03-01' });
  await ledger.save('recurring_rule', { ...rent, name: 'Flat', updated_at: later(1) });
  expect(ledger.get('recurring_rule', rent.id).last_generated).toBe('2027-03-01');
});

test.each([{ deleted_at: NOW }, { amount: '1', home_amount: '1' }])(
  'a phone that was offline leaves a month with %p alone',
  async (edit) => {
    const row = { ...month('2027-02'), ...edit, updated_at: NOW };
    const outcome = await generate(storedLedger({ recurring_rule: rent, transaction: row }), '2027-02');
    expect(outcome).toMatchObject({ status: 200, writes: [], rows: [{ row }] });
  },
);

test("a month that is split into installments costs the rule none of the shares' months", async () => {
  const visa = card();
  const ledger = storedLedger({ recurring_rule: rent, card: visa });
  await generate(ledger, '2027-02');
  const edited = { ...month('2027-02'), card_id: visa.id, updated_at: NOW };
  await ledger.apply({ rows: purchaseRows(edited, 3, NOW, purchaseOf([month('2027-02')])) });
  expect(ledger.live()).toHaveLength(3);
  expect(dueMonths(ledger.get('recurring_rule', rent.id), '2027-04-05')).toEqual(['2027-03', '2027-04']);
});

test('a moved entry that is sent again to a restored backend counts for its own month', async () => {
  const ledger = storedLedger({ recurring_rule: rent });
  await ledger.apply({ rows: [{ entity: 'transaction', row: { ...month('2027-02'), occurred_on: '2027-03-01' } }] });
  expect(dueMonths(ledger.get('recurring_rule', rent.id), '2027-03-05')).toEqual(['2027-03']);
});

test('months that a wrong clock made, and its member deleted or edited, cost the rule none of its own', async () => {
  const ledger = storedLedger({ recurring_rule: rent });
  for (const name of ['2027-08', '2027-09', '2027-10']) await generate(ledger, name);
  await ledger.save('transaction', { ...month('2027-09'), deleted_at: NOW });
  await ledger.save('transaction', { ...month('2027-10'), note: 'Edited' });
  expect(ledger.live()).toMatchObject([{ note: 'Edited' }]);
  expect(ledger.get('transaction', month('2027-09').id)).toBeUndefined();
  expect(ledger.get('recurring_rule', rent.id).last_generated).toBeNull();
});

describe('a phone with an outdated rule', () => {
  const changed = '2027-02-20T00:00:00.000Z';
  async function amounts(given) {
    const ledger = storedLedger({ recurring_rule: rent, ...given });
    for (const name of ['2027-02', '2027-03']) await generate(ledger, name);
    return ledger.live().map(({ amount }) => amount);
  }

  test('gets the new amount only for months after the edit', async () => {
    expect(await amounts({ recurring_rule: { ...rent, amount: '600000', updated_at: changed } })).toEqual([
      '500000',
      '600000',
    ]);
  });

  test('makes nothing after the rule was stopped, or its member left', async () => {
    expect(await amounts({ recurring_rule: { ...rent, active: false, updated_at: changed } })).toEqual(['500000']);
    expect(await amounts({ member: { id: PARTNER, deleted_at: changed } })).toEqual(['500000']);
  });
});

test('a month that the stored rule does not owe is refused', async () => {
  const ledger = storedLedger({ recurring_rule: { ...rent, end_month: '2027-02-01' } });
  expect(await generate(ledger, '2027-03')).toMatchObject({ status: 422, code: 'month_not_owed', writes: [] });
});

describe('an edit that was made offline before a month was generated', () => {
  const monthEnd = { ...rent, day_of_month: 31 };
  const monthEndDay = { now: '2027-03-31T09:00:00.000Z' };

  async function afterEdits(edits, editMarch?) {
    const ledger = storedLedger({ recurring_rule: monthEnd });
    const offline = offlineCopy(ledger, PARTNER);
    for (const name of ['2027-02', '2027-03']) {
      const row = recurringEntry(monthEnd, name, { home: 'KRW', rates: SPEC_RATES, ...monthEndDay });
      await ledger.apply({ if_absent: true, rows: [{ entity: 'transaction', row }] }, monthEndDay);
    }
    if (editMarch) await offlineCopy(ledger, PARTNER).edit(9, 'transaction', month('2027-03'), editMarch).send();
    for (const edit of edits)
      await offline.edit(1, 'recurring_rule', rent, edit, { made_on: '2027-03-20' }).send(monthEndDay);
    return ledger.live().map(({ occurred_on, amount }) => `${occurred_on} ${amount}`);
  }

  test.each([
    [[{ active: false }], []],
    [[{ deleted_at: NOW }], []],
    [[{ amount: '600000' }], ['2027-03-31 600000']],
    [[{ active: false }, { active: true, resumed_on: '2027-03-25' }], ['2027-03-31 500000']],
  ])('decides that month, and no earlier one: %j', async (edits, march) => {
    expect(await afterEdits(edits)).toEqual(['2027-02-28 500000', ...march]);
  });

  test('leaves it alone once a member has edited it', async () => {
    expect(await afterEdits([{ active: false }], { note: 'Paid' })).toHaveLength(2);
  });
});
