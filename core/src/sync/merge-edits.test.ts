import fc from 'fast-check';
import {
  budgetRow,
  checkedAgainstStatement,
  deletionRows,
  erasedTombstone,
  madeOn,
  manualRate,
  purchaseRows,
  restate,
  revisionRows,
  snapshotRow,
  withAmount,
  withRate,
} from '..';
import { clashesIn, offlineCopy, ORDERS, sendAll } from '../testing/offline-copy';
import {
  account,
  card,
  category,
  column,
  entry,
  NO_RATES,
  NOW,
  OWNER,
  PARTNER,
  SPEC_RATES,
  trip,
} from '../testing/rows';
import { later, storedLedger } from '../testing/stored-ledger';

function couple(given) {
  const ledger = storedLedger(given);
  return { ledger, a: offlineCopy(ledger, OWNER), b: offlineCopy(ledger, PARTNER) };
}

function switchTo(ledger, home) {
  ledger.household.home_currency = home;
  for (const { entity, row } of restate(ledger.items(), { home, rates: SPEC_RATES, today: '2027-03-20' }))
    ledger.put(entity, row);
}

const dinner = entry({ amount: '52000' });
const yen = entry({ amount: '10000', currency: 'JPY' });
const tokyo = trip({ budget: '900000' });
const cash_rate = { currency: 'JPY', from: '55000', to: '500000' };

describe.each(ORDERS)('two edits that arrive %s', (_, arriving) => {
  test.each([
    ['a corrected amount', dinner, withAmount(dinner, '7000'), '7000'],
    ['a typed rate', yen, withRate(yen, manualRate('1', '10')), '100000'],
    ['a billed amount', yen, checkedAgainstStatement(yen, '92400'), '92400'],
  ])('keep %s beside a new note, and no one is asked anything', async (_kind, row, corrected, home_amount) => {
    const { ledger, a, b } = couple({ transaction: row });
    await sendAll(arriving(a.edit(1, 'transaction', row, corrected), b.edit(2, 'transaction', row, { note: 'Pasta' })));
    expect(ledger.live()).toMatchObject([
      { home_amount, note: 'Pasta', statement_checked: corrected.statement_checked },
    ]);
    expect(clashesIn(ledger)).toEqual([]);
  });

  test('give one field to the later, and the other member can restore theirs alone', async () => {
    const { ledger, a, b } = couple({ transaction: dinner });
    const first = a.edit(1, 'transaction', dinner, withAmount(dinner, '7000'));
    await sendAll(arriving(first, b.edit(2, 'transaction', dinner, { ...withAmount(dinner, '8000'), note: 'Pasta' })));
    expect(ledger.live()).toMatchObject([{ amount: '8000' }]);
    const [clash, ...others] = clashesIn(ledger);
    expect(clash).toMatchObject({
      member_id: OWNER,
      winner_id: PARTNER,
      lost: [{ row: { amount: '7000' } }],
      kept: [{ row: { amount: '8000' } }],
    });

    a.pull();
    await a.restore(3, clash).send();
    expect([ledger.live(), others, clashesIn(ledger)]).toMatchObject([
      [{ amount: '7000', home_amount: '7000', note: 'Pasta' }],
      [],
      [clash],
    ]);
  });

  test.each([
    ['transaction', dinner, { note: 'Pasta' }],
    ['trip', tokyo, { name: 'Kyoto' }],
  ])('leave a deleted %s deleted, and its editor can restore it', async (entity, row, fields) => {
    const { ledger, a, b } = couple({ [entity]: row });
    await sendAll(arriving(a.edit(1, entity, row, { deleted_at: later(1) }), b.edit(2, entity, row, fields)));
    expect(ledger.get(entity, row.id).deleted_at).toBe(later(1));
    expect(clashesIn(ledger)).toMatchObject([{ member_id: PARTNER, winner_id: OWNER }]);

    b.pull();
    await b.restore(3, clashesIn(ledger)[0]).send();
    expect(ledger.get(entity, row.id)).toMatchObject({ ...fields, deleted_at: null });
  });

  test("keep a trip's new dates and budget beside a cash rate", async () => {
    const { ledger, a, b } = couple({ trip: tokyo });
    const longer = { end_on: '2027-03-29', budget: '1500000' };
    await sendAll(arriving(a.edit(1, 'trip', tokyo, longer), b.edit(2, 'trip', tokyo, { cash_rate })));
    expect([ledger.get('trip', tokyo.id), clashesIn(ledger)]).toMatchObject([{ ...longer, cash_rate }, []]);
  });

  test("count a trip's two dates as one", async () => {
    const { ledger, a, b } = couple({ trip: tokyo });
    await sendAll(
      arriving(
        a.edit(1, 'trip', tokyo, { end_on: '2027-03-19' }),
        b.edit(2, 'trip', tokyo, { start_on: '2027-03-21' }),
      ),
    );
    expect(ledger.get('trip', tokyo.id)).toMatchObject({ start_on: '2027-03-21', end_on: '2027-03-22' });
    expect(clashesIn(ledger)).toMatchObject([{ member_id: OWNER }]);
  });

  test("make one budget of two that were set apart, and tell the first one's author", async () => {
    const food = category();
    const { ledger, a, b } = couple({ category: food });
    const set = (amount) => [{ entity: 'budget', row: budgetRow(food, '2027-03', amount, 'KRW') }];
    await sendAll(arriving(a.save(1, set('100')), b.save(2, set('200'))));
    expect(ledger.get('budget', set('1')[0].row.id).amount).toBe('200');
    expect(clashesIn(ledger)).toMatchObject([{ member_id: OWNER, fields: ['amount'] }]);
  });

  test.each([{ currency: 'USD' }, { deleted_at: later(1) }])(
    'refuse the second of a balance and %p',
    async (fields) => {
      const savings = account();
      const { ledger, a, b } = couple({ asset_account: savings });
      const row = snapshotRow(savings, '2027-03-20', '5000000');
      const outcomes = await sendAll(
        arriving(a.edit(1, 'asset_account', savings, fields), b.save(2, [{ entity: 'asset_snapshot', row }])),
      );
      expect(outcomes).toEqual([200, expect.stringMatching(/account_/)]);
      expect(ledger.get('asset_account', savings.id)).toMatchObject(
        ledger.get('asset_snapshot', row.id) ? savings : fields,
      );
    },
  );

  describe('of a purchase', () => {
    const visa = card();
    async function bought(months) {
      const ledger = storedLedger({ card: visa });
      await ledger.apply({
        rows: purchaseRows({ ...yen, amount: '100000', home_amount: '906250', card_id: visa.id }, months, NOW),
      });
      const a = offlineCopy(ledger, OWNER);
      return { ledger, a, b: offlineCopy(ledger, PARTNER), purchase: a.purchase() };
    }

    test.each([1, 3])('paid in %i put a new note and date on a new split', async (months) => {
      const { ledger, a, b, purchase } = await bought(months);
      const moved = { ...purchase.entry, note: 'Sofa', occurred_on: '2027-01-31' };
      await sendAll(
        arriving(
          a.save(1, purchaseRows(purchase.entry, 2, NOW, purchase)),
          b.save(2, revisionRows(purchase, moved, NOW)),
        ),
      );
      const share = { note: 'Sofa', home_amount: '453125', purchased_on: '2027-01-31' };
      expect(ledger.live()).toMatchObject([
        { ...share, occurred_on: '2027-01-31' },
        { ...share, occurred_on: '2027-02-28' },
      ]);
      expect([ledger.get('installment', yen.id), clashesIn(ledger)]).toMatchObject([
        { months: 2, first_month: '2027-01-01' },
        [],
      ]);
    });

    test('never bring back its deleted future shares unasked', async () => {
      const { ledger, a, b, purchase } = await bought(3);
      const dearer = revisionRows(purchase, withAmount(purchase.entry, '120000'), NOW);
      await sendAll(arriving(a.save(1, deletionRows(purchase, later(1), '2027-03-20')), b.save(2, dearer)));
      expect(column(ledger.live(), 'amount')).toEqual(['33334']);
      b.pull();
      await b.restore(3, clashesIn(ledger)[0]).send();
      expect(column(ledger.live(), 'amount')).toEqual(['40000', '40000', '40000']);
    });

    test('are refused when together they would split it with no card', async () => {
      const { a, b, purchase } = await bought(1);
      const inCash = revisionRows(purchase, { ...purchase.entry, card_id: null }, NOW);
      const outcomes = await sendAll(
        arriving(a.save(1, purchaseRows(purchase.entry, 3, NOW, purchase)), b.save(2, inCash)),
      );
      expect(outcomes).toEqual([200, 'edits_incompatible']);
    });
  });
});

test('a note on a purchase whose future shares were deleted goes on the rest, and its author is told', async () => {
  const visa = card();
  const ledger = storedLedger({ card: visa });
  await ledger.apply({ rows: purchaseRows({ ...dinner, card_id: visa.id }, 4, NOW) });
  const b = offlineCopy(ledger, PARTNER);
  const purchase = b.purchase();
  await offlineCopy(ledger, OWNER)
    .save(1, deletionRows(purchase, later(1), '2027-04-20'))
    .send();
  await b.save(2, revisionRows(purchase, { ...purchase.entry, note: 'Sofa' }, NOW)).send();
  expect([column(ledger.live(), 'note'), clashesIn(ledger)]).toMatchObject([
    ['Sofa', 'Sofa'],
    [{ member_id: PARTNER }],
  ]);
});

test('the rows that an edit of a purchase started from are not sent', () => {
  const rows = purchaseRows({ ...dinner, card_id: yen.id }, 3, NOW);
  const ledger = storedLedger();
  for (const { entity, row } of rows) ledger.put(entity, row);
  const phone = offlineCopy(ledger, OWNER);
  const saved = phone.save(1, madeOn(purchaseRows(phone.purchase().entry, 2, NOW, phone.purchase()), rows));
  expect(column(saved.rows, 'opened')).toEqual(Array(4).fill(undefined));
});

test('of any edits made apart, each field ends with its latest, and every other author is told', async () => {
  const edit = fc.record({
    minute: fc.integer({ min: 1, max: 99 }),
    field: fc.constantFrom('name', 'budget'),
    by: fc.constantFrom(OWNER, PARTNER),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(edit, { minLength: 1, maxLength: 6, selector: ({ minute }) => minute }),
      async (edits) => {
        const ledger = storedLedger({ trip: tokyo });
        await sendAll(
          edits.map(({ minute, field, by }) =>
            offlineCopy(ledger, by).edit(minute, 'trip', tokyo, { [field]: `${minute}` }),
          ),
        );
        for (const { minute, field, by } of edits) {
          const isLatest = !edits.some((other) => other.field === field && other.minute > minute);
          const told = clashesIn(ledger).filter(
            ({ fields, lost }) => fields.includes(field) && lost[0].row[field] === `${minute}`,
          );
          expect([ledger.get('trip', tokyo.id)[field] === `${minute}`, column(told, 'member_id')]).toEqual([
            isLatest,
            isLatest ? [] : [by],
          ]);
        }
      },
    ),
  );
});

test("a member's own edits in a row never clash, even with a clock that is a year ahead", async () => {
  const { ledger, a } = couple({ transaction: dinner });
  await sendAll([600_000, 600_001].map((minute) => a.edit(minute, 'transaction', dinner, { note: `${minute}` })));
  expect([ledger.live(), clashesIn(ledger)]).toMatchObject([[{ note: '600001' }], []]);
});

test('pricing a pending entry on the way to saving its note is no edit of its amount', async () => {
  const pending = entry({ amount: '10000', currency: 'JPY' }, NO_RATES);
  const { b } = couple({ transaction: pending });
  const priced = withRate(pending, SPEC_RATES.rateOn('2027-03-20', 'JPY', 'KRW'));
  expect(b.edit(1, 'transaction', pending, { ...priced, note: 'Ramen' }).rows).toMatchObject([{ fields: ['note'] }]);
});

describe('after the home currency has changed', () => {
  test('a form that is saved untouched sends nothing', () => {
    const { ledger, a } = couple({ trip: tokyo });
    switchTo(ledger, 'JPY');
    a.pull();
    expect(a.save(1, [{ entity: 'trip', row: tokyo, opened: tokyo }]).rows).toEqual([]);
  });

  test('a figure that was typed in the old one is converted, and the others stay as they were set', async () => {
    const { ledger, a, b } = couple({ trip: tokyo });
    switchTo(ledger, 'EUR');
    a.pull();
    await sendAll([a.edit(1, 'trip', tokyo, { budget: '700.01' }), b.edit(2, 'trip', tokyo, { cash_rate })]);
    expect(ledger.get('trip', tokyo.id)).toMatchObject({
      home_currency: 'EUR',
      budget: '700.01',
      cash_rate: { to: '344.82758621' },
    });
    switchTo(ledger, 'KRW');
    expect(ledger.get('trip', tokyo.id).cash_rate).toEqual(cash_rate);
  });
});

describe('Undo', () => {
  test.each([true, false])("takes back its own field and leaves a partner's (pulled: %p)", async (pulled) => {
    const { ledger, a, b } = couple({ transaction: dinner });
    const noted = a.edit(1, 'transaction', dinner, { note: 'Pasta' });
    await sendAll([noted, b.edit(2, 'transaction', dinner, withAmount(dinner, '7000'))]);
    if (pulled) a.pull();
    await noted.undo(3).send();
    expect([ledger.live(), clashesIn(ledger)]).toMatchObject([[{ note: '', amount: '7000' }], []]);
  });

  test.each([
    ['an edit', { transaction: dinner }],
    ['a new entry', {}],
  ])('of %s gives way to a change that was made since', async (_, given) => {
    const { ledger, a, b } = couple(given);
    const saved = a.save(1, [{ entity: 'transaction', row: { ...dinner, note: 'Pasta' } }]);
    await saved.send();
    b.pull();
    await b.edit(2, 'transaction', dinner, { note: 'Pizza' }).send();
    await saved.undo(3).send();
    expect([ledger.live(), clashesIn(ledger)]).toMatchObject([[{ note: 'Pizza' }], [{ member_id: OWNER }]]);
    a.pull();
    expect(saved.undo(4).rows).toEqual([]);
  });
});

describe('a tombstone whose content is gone', () => {
  async function erased() {
    const { ledger, a, b } = couple({ transaction: yen });
    await a.edit(1, 'transaction', yen, { deleted_at: later(1) }).send();
    ledger.put('transaction', erasedTombstone({ entity: 'transaction', row: ledger.get('transaction', yen.id) }).row);
    return { ledger, b };
  }
  const restored = [{ ...yen, note: 'Ramen', updated_at: later(3) }];

  test('stays empty through a late edit, whose author can bring all of it back', async () => {
    const { ledger, b } = await erased();
    expect(await sendAll([b.edit(2, 'transaction', yen, { note: 'Ramen' })])).toEqual([200]);
    expect(ledger.get('transaction', yen.id)).toMatchObject({ amount: '', note: '' });
    b.pull();
    await b.restore(3, clashesIn(ledger)[0]).send();
    expect(ledger.live()).toMatchObject(restored);
  });

  test('takes all of a whole row', async () => {
    const { ledger } = await erased();
    await ledger.save('transaction', restored[0], { userId: PARTNER });
    expect([ledger.live(), clashesIn(ledger)]).toMatchObject([restored, []]);
  });
});

describe('a whole row', () => {
  test("tells the member whose edit it replaces, unless it carries that edit's version", async () => {
    const { ledger, a } = couple({ transaction: dinner });
    await a.edit(1, 'transaction', dinner, { note: 'Pasta' }).send();
    await ledger.save('transaction', { ...ledger.live()[0], note: 'Pizza', updated_at: later(2) }, { userId: PARTNER });
    expect(clashesIn(ledger)).toEqual([]);
    await ledger.save('transaction', { ...dinner, updated_at: later(3) });
    expect(clashesIn(ledger)).toMatchObject([
      { member_id: PARTNER, fields: ['note'], lost: [{ row: { note: 'Pizza' } }] },
    ]);
  });

  test('keeps the fields of later releases, as does an edit', async () => {
    const { ledger, a } = couple({ transaction: { ...dinner, merchant: 'Trattoria' } });
    await a.edit(1, 'transaction', dinner, { tags: ['date night'] }).send();
    await ledger.save('transaction', { ...dinner, merchant: undefined, mood: 'good', updated_at: later(2) });
    expect(ledger.live()).toMatchObject([{ merchant: 'Trattoria', tags: ['date night'], mood: 'good' }]);
  });

  test.each([{ long: 'x'.repeat(40_000) }, { deep: JSON.parse('['.repeat(20) + ']'.repeat(20)) }])(
    'is refused with unknown fields that are too large (%#)',
    async (fields) => {
      expect(await storedLedger().save('transaction', { ...dinner, ...fields })).toMatchObject({ code: 'too_large' });
    },
  );
});

test('a member can only be done with a clash of their own, which empties it', async () => {
  const { ledger, a, b } = couple({ transaction: dinner });
  await sendAll([
    a.edit(1, 'transaction', dinner, { note: 'Pasta' }),
    b.edit(2, 'transaction', dinner, { note: 'Pizza' }),
  ]);
  const [clash] = clashesIn(ledger);
  a.pull();
  b.pull();
  const done = { deleted_at: later(3) };
  const made = [
    b.edit(3, 'clash', clash, done),
    a.save(3, [{ entity: 'clash', row: { ...clash, id: yen.id } }]),
    a.edit(3, 'clash', clash, done),
  ];
  expect(await sendAll(made)).toEqual(['keeper_only', 'read_only', 200]);
  expect(clashesIn(ledger)).toMatchObject([{ lost: [], kept: [], deleted_at: later(3) }]);
});

test('an edit with anything at all for its fields and base gets an answer', async () => {
  const names = fc.array(fc.constantFrom(...Object.keys(yen), '__proto__', 'constructor', 'versions'));
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(names, fc.jsonValue()),
      fc.oneof(fc.constant({}), fc.jsonValue()),
      fc.jsonValue(),
      async (fields, base, versions) => {
        const rows = [{ entity: 'transaction', row: { ...dinner, id: yen.id, versions }, fields, base }];
        expect([200, 422]).toContain((await storedLedger({ transaction: yen }).apply({ rows })).status);
      },
    ),
  );
});
