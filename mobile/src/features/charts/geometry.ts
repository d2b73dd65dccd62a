import { type Minor, sumOf } from '@family-ledger/core';

// Charts are drawn in a box of 100 by 100 that is stretched to fit, so none waits to be measured. The top is 0.

const PRECISION = 10_000n;

const percentOf = (part: Minor, whole: Minor) => Number((part * PRECISION) / whole) / 100;
const least = (values: readonly Minor[]) => values.reduce((a, b) => (b < a ? b : a), values[0] ?? 0n);
const most = (values: readonly Minor[]) => values.reduce((a, b) => (b > a ? b : a), values[0] ?? 0n);

/** The height at which a value is drawn, when the given values span the box. `flat` is for values that are all equal. */
function scaleFor(values: readonly Minor[], flat: number): (value: Minor) => number {
  const low = least(values);
  const high = most(values);
  return (value) => (high === low ? flat : percentOf(high - value, high - low));
}

/** The middle of one of `count` equal slots. */
export const slotCentre = (index: number, count: number): number => ((index + 0.5) * 100) / count;

/** The slot under a touch. A finger that slides off an end stays on that end. */
export const slotAt = (x: number, width: number, count: number): number =>
  Math.max(0, Math.min(count - 1, Math.floor((x / Math.max(1, width)) * count)));

/** Evenly spaced slots to label, `atMost` of them, counted back from the last. */
export function labelledSlots(count: number, atMost: number): number[] {
  const step = Math.ceil(count / atMost);
  return Array.from({ length: Math.ceil(count / step) }, (_, index) => count - 1 - index * step).reverse();
}

export interface Line {
  points: { x: number; y: number }[];
  path: string;
  /** The height of zero, when the line goes below it from there or from above. */
  zero: number | null;
  /** Where the line's shading closes: at zero, or at the edge beyond which zero lies. */
  base: number;
}

/**
 * A line through the values, kept `inset` away from the top and bottom so that its stroke is not clipped. Those before
 * `start` keep their slots, and are not drawn.
 */
export function lineThrough(all: readonly Minor[], inset: number, start = 0): Line {
  const values = all.slice(start);
  const scale = scaleFor(values, 50);
  const heightOf = (value: Minor) => inset + (scale(value) * (100 - 2 * inset)) / 100;
  const points = values.map((value, index) => ({ x: slotCentre(start + index, all.length), y: heightOf(value) }));
  const low = least(values);
  const high = most(values);
  return {
    points,
    path: points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join(''),
    zero: low < 0n && high >= 0n ? heightOf(0n) : null,
    base: low > 0n ? 100 : high < 0n ? 0 : heightOf(0n),
  };
}

export interface Bar {
  y: number;
  height: number;
}

const LEAST_BAR = 3;

/** Bars that rise from zero, or hang from it. An empty one is a sliver, so that its day still shows. */
export function barsFor(values: readonly Minor[]): Bar[] {
  const scale = scaleFor([0n, ...values], 100);
  const zero = scale(0n);
  return values.map((value) => {
    const height = Math.max(LEAST_BAR, Math.abs(scale(value) - zero));
    return { y: Math.max(0, Math.min(100 - height, value < 0n ? zero : zero - height)), height };
  });
}

/** Each amount's percentage of the whole, which is by default the sum of those above zero. The others get none. */
export function sharesOf(amounts: readonly Minor[], whole = sumOf(amounts, (each) => (each > 0n ? each : 0n))) {
  return amounts.map((amount) => (amount > 0n && whole > 0n ? Math.min(100, percentOf(amount, whole)) : 0));
}
