import { barsFor, labelledSlots, lineThrough, sharesOf, slotAt } from './geometry';

const heights = (values) => lineThrough(values, 10).points.map(({ y }) => y);

test('a line spans the box from its lowest value to its highest', () => {
  expect(heights([100n, 150n, 300n])).toEqual([90, 70, 10]);
});

test('a flat line runs through the middle, at zero too', () => {
  expect([heights([7n, 7n]), heights([0n, 0n]), heights([-7n])]).toEqual([[50, 50], [50, 50], [50]]);
});

test('an empty line has no points', () => {
  expect(lineThrough([], 10)).toEqual({ points: [], path: '', zero: null, base: 50 });
});

test('zero is marked only where the line passes below it', () => {
  const zeroOf = (values) => lineThrough(values, 10).zero;
  expect([zeroOf([-100n, 300n]), zeroOf([-300n, -100n]), zeroOf([0n, 100n])]).toEqual([70, null, null]);
  expect(zeroOf([0n, -100n])).toBe(10);
});

test('shading closes at zero, or at the edge nearest to it', () => {
  const baseOf = (...values) => lineThrough(values, 10).base;
  expect([baseOf(-100n, 300n), baseOf(0n, -100n), baseOf(-300n, -100n), baseOf(100n, 300n)]).toEqual([70, 10, 0, 100]);
});

test('a difference of one unit shows among 17-digit values', () => {
  expect(heights([99999999999999998n, 99999999999999999n])).toEqual([90, 10]);
});

test('bars rise from zero, a refund hangs below it, and an empty day is a sliver', () => {
  expect(barsFor([300n, -100n, 0n])).toEqual([
    { y: 0, height: 75 },
    { y: 75, height: 25 },
    { y: 72, height: 3 },
  ]);
  expect(barsFor([0n])).toEqual([{ y: 97, height: 3 }]);
});

test('a finger that slides off the chart stays on its end', () => {
  expect([-40, 0, 29, 30, 359, 500].map((x) => slotAt(x, 360, 12))).toEqual([0, 0, 0, 1, 11, 11]);
});

test('labels are thinned evenly, and the last point keeps its own', () => {
  expect(labelledSlots(5, 7)).toEqual([0, 1, 2, 3, 4]);
  expect(labelledSlots(12, 6)).toEqual([1, 3, 5, 7, 9, 11]);
  expect(labelledSlots(731, 4)).toEqual([181, 364, 547, 730]);
});

test('a debt takes no share of the whole', () => {
  expect(sharesOf([300n, 100n, -900n])).toEqual([75, 25, 0]);
  expect(sharesOf([100n], 400n)).toEqual([25]);
  expect(sharesOf([0n, 0n])).toEqual([0, 0]);
});

test('months before the first balance keep their slots, and neither show nor stretch the line', () => {
  const { points } = lineThrough([0n, 0n, 100n, 200n], 0, 2);
  expect(points).toEqual([
    { x: 62.5, y: 100 },
    { x: 87.5, y: 0 },
  ]);
});
