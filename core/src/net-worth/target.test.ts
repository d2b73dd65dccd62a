import { newRow, targetProgress } from '..';

function progress(target_balance, target_on, balances) {
  const account = newRow('asset_account', { currency: 'KRW', target_balance, target_on });
  const history = balances.map((balance) => newRow('asset_snapshot', { balance }));
  return targetProgress(account, history, '2027-03-20');
}

test.each([
  ['1000', '2027-06-30', ['900', '500'], { percent: 90, remaining: 100n, perMonth: 34n, state: 'open' }],
  ['1000', '2027-03-31', ['999'], { percent: 99, perMonth: 1n }],
  ['1000', '2027-02-28', ['400'], { remaining: 600n, perMonth: null, state: 'overdue' }],
  ['1000', '2027-02-28', ['1200'], { percent: 100, remaining: 0n, state: 'reached' }],
  ['1000', null, [], { percent: 0, remaining: 1000n, perMonth: null }],
  ['1000', null, ['-200'], { percent: 0, remaining: 1200n }],
  ['0', '2028-03-31', ['-600', '-800'], { repaying: true, percent: 25, perMonth: 50n }],
  ['-500', null, ['-900', '-400'], { repaying: true, percent: 0, remaining: 400n }],
])('a target of %s by %s with balances %j', (target, date, balances, expected) => {
  expect(progress(target, date, balances)).toMatchObject(expected);
});

test('there is no progress without a target, or for a debt with no balance', () => {
  expect([progress(null, null, ['1']), progress('0', null, [])]).toEqual([null, null]);
});
