import { isImplausibleRate } from '..';

const KNOWN = { from: '160', to: '1450' };

test.each([
  ['₩920 per ¥100', '100', '920', false],
  ['₩9.2 per ¥100', '100', '9.2', true],
  ['₩270,000 into ¥30,000', '30000', '270000', false],
  ['the same exchange, swapped', '270000', '30000', true],
  ['a rate of 0.0001', '1', '0.0001', true],
  ['exactly 20% more', '160', '1740', false],
  ['just over 20% more', '160', '1740.01', true],
  ['exactly 20% less', '160', '1160', false],
  ['just over 20% less', '160', '1159.99', true],
])('%s (%s for %s) beside ₩906.25 per ¥100 is implausible: %p', (_, from, to, implausible) => {
  expect(isImplausibleRate({ from, to }, KNOWN)).toBe(implausible);
});
