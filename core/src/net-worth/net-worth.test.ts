import {
  assetsAndDebts,
  closingRow,
  debtOf,
  isHeld,
  isInDebt,
  netWorthChange,
  netWorthOver,
  reopeningRow,
  snapshotRow,
  totalsByKind,
  worthOfKind,
} from '..';
import { account, book, column, NO_RATES } from '../testing/rows';

function worth(months, holdings, rates = NO_RATES, today = '2027-03-20') {
  const accounts = holdings.map(([fields]) => account(fields));
  const snapshots = holdings.flatMap(([, balances], index) =>
    Object.entries(balances).map(([day, balance]) => snapshotRow(accounts[index], day, balance)),
  );
  return netWorthOver(months, today, { accounts, snapshots, home: 'KRW', rates });
}

const YEN = [[{ currency: 'JPY' }, { '2024-03-01': '10000000' }]];

test('a balance holds until the next, and counts as 0 before the first', () => {
  const savings = [{}, { '2027-01-10': '1000000', '2027-03-10': '1500000' }];
  const months = ['2026-12', '2027-01', '2027-02', '2027-03'];
  expect(column(worth(months, [savings]), 'amount')).toEqual([0n, 1000000n, 1000000n, 1500000n]);
});

test('an ₩800M flat with a ₩500M loan is worth ₩300M', () => {
  const holdings = ['800000000', '-500000000'].map((balance) => [{ kind: 'real_estate' }, { '2027-01-01': balance }]);
  const [month] = worth(['2027-03'], holdings);
  expect(totalsByKind(month.holdings)).toMatchObject([
    { kind: 'real_estate', amount: 800000000n },
    { kind: 'loan', amount: -500000000n },
  ]);
  expect(assetsAndDebts(month.holdings)).toEqual({ assets: 800000000n, debts: 500000000n });
  expect(month.amount).toBe(300000000n);
});

test('a month-end takes the last rate on or before it, and the running month today’s', () => {
  const rates = book({
    '2024-03-28': { KRW: 1458.67, JPY: 163.45 },
    '2024-04-09': { KRW: 1450, JPY: 160 },
    '2024-04-30': { KRW: 1, JPY: 1 },
  });
  expect(worth(['2024-03', '2024-04'], YEN, rates, '2024-04-10')).toMatchObject([
    { amount: 89242582n, approximate: false },
    { amount: 90625000n, approximate: false },
  ]);
});

test('with only a later rate the point is approximate, and with none it needs a rate', () => {
  expect(worth(['2024-03'], YEN, book({ '2026-01-02': { KRW: 1450, JPY: 160 } }))).toMatchObject([
    { amount: 90625000n, approximate: true },
  ]);
  expect(worth(['2024-03'], YEN)).toMatchObject([{ amount: 0n, pending: 1 }]);
});

test('an archived account keeps its history', () => {
  const closed = [{ archived: true }, { '2027-01-10': '5000', '2027-03-20': '0' }];
  expect(column(worth(['2027-02', '2027-03'], [closed]), 'amount')).toEqual([5000n, 0n]);
});

test('first balances are no gain, and later ones are', () => {
  const savings = [{}, { '2027-01-10': '1000000', '2027-02-10': '900000' }];
  const [december, january, february] = worth(['2026-12', '2027-01', '2027-02'], [savings]);
  expect(netWorthChange(december, january)).toEqual({ change: null, newlyRecorded: 1000000n });
  expect(netWorthChange(january, february)).toEqual({ change: -100000n, newlyRecorded: 0n });
});

test.each(['50000000', '-500000000'])('an account that joins later with %s is no gain or loss', (balance) => {
  const wallet = [{}, { '2027-01-10': '100000', '2027-02-10': '130000' }];
  const [january, february] = worth(['2027-01', '2027-02'], [wallet, [{}, { '2027-02-15': balance }]]);
  expect(netWorthChange(january, february)).toEqual({ change: 30000n, newlyRecorded: BigInt(balance) });
});

test('an archived account is listed for as long as it holds something', () => {
  const closed = [{ archived: true }, { '2027-01-10': '5000', '2027-03-20': '0' }];
  expect(worth(['2027-02', '2027-03'], [closed]).map(({ holdings }) => isHeld(holdings[0]))).toEqual([true, false]);
});

test('an account is in debt until it has a balance above zero', () => {
  const inDebt = (...balances) =>
    isInDebt(
      balances.map((balance) => ({ balance })),
      { currency: 'KRW', kind: 'cash' },
    );
  expect([inDebt('-5', '9'), inDebt('0', '-5'), inDebt('9', '-5'), inDebt()]).toEqual([true, true, false, false]);
  expect(isInDebt([], { currency: 'KRW', kind: 'loan' })).toBe(true);
});

test('an amount owed is a debt with either sign, and nothing owed is plain zero', () => {
  expect(['480.50', '-480.50', '0.00'].map((owed) => debtOf(owed, 'USD'))).toEqual(['-480.50', '-480.50', '0.00']);
});

test('a rate more than a week old makes the point approximate', () => {
  const rates = book({ '2027-03-13': { KRW: 1450, JPY: 160 } });
  const marked = ['2027-03-20', '2027-03-21'].map((today) => worth(['2027-03'], YEN, rates, today)[0].approximate);
  expect(marked).toEqual([false, true]);
});

test('an account that goes overdrawn leaves its kind for the debts, and the changes add up', () => {
  const [before, after] = worth(
    ['2027-01', '2027-02'],
    [[{ kind: 'cash' }, { '2027-01-10': '100', '2027-02-10': '-50' }]],
  );
  expect(['cash', 'loan'].map((kind) => worthOfKind(after, kind).amount)).toEqual([0n, -50n]);
  expect(['cash', 'loan', undefined].map((kind) => netWorthChange(before, after, kind).change)).toEqual([
    -100n,
    -50n,
    -150n,
  ]);
});

test("closing at zero keeps the day's balance for reopening, which leaves the months in between at zero", () => {
  const savings = account();
  const closing = closingRow(savings, snapshotRow(savings, '2027-03-20', '5000'), '2027-03-20');
  expect(closing.balance).toBe('0');
  expect(reopeningRow(savings, closing, '2027-03-20')).toMatchObject({
    id: closing.id,
    balance: '5000',
    closed_from: null,
  });
  expect(reopeningRow(savings, closing, '2027-06-01')).toMatchObject({ as_of: '2027-06-01', balance: '5000' });
  expect(reopeningRow(savings, snapshotRow(savings, '2027-03-20', '0'), '2027-03-20')).toBeNull();
});
