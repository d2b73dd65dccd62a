import { withOwnEdits } from './own-edits';

const opened = { name: 'Blue', currency: 'KRW', goal: '500000', cash: { paid: '1' } };
const saved = (mine, theirs) =>
  withOwnEdits({ opened, typed: { ...opened, cash: { paid: '1' }, ...mine }, current: { ...opened, ...theirs } }, [
    ['currency', 'goal', 'cash'],
  ]);

test("both sides' edits are kept, and the member's wins the same field", () => {
  const theirs = { name: 'Red', goal: '1000000', cash: { paid: '2' } };
  expect(saved({ name: 'Navy' }, theirs)).toEqual({ ...opened, ...theirs, name: 'Navy' });
  expect(saved({ goal: '7' }, theirs)).toEqual({ ...opened, ...theirs, goal: '7' });
});

test('an amount never lands under a currency that its author did not see', () => {
  expect(saved({ goal: '600000' }, { currency: 'USD', goal: '350' })).toEqual({ ...opened, goal: '600000' });
  expect(saved({ currency: 'JPY' }, { goal: '9' })).toEqual({ ...opened, currency: 'JPY' });
  expect(saved({ name: 'Navy' }, { currency: 'USD', goal: '350' })).toMatchObject({ currency: 'USD', goal: '350' });
});
