import { type Minor, sumOf } from '@family-ledger/core';

export interface Column {
  /** Stacked from zero: upwards, or downwards where refunds outweigh spending. */
  parts: readonly Minor[];
  /** What the stack is measured against, such as income or a budget. */
  against?: Minor;
}

/** In percent of the chart's height, from its top. */
export interface Extent {
  y: number;
  height: number;
}

export interface ColumnLayout {
  columns: { parts: Extent[]; against: Extent | null }[];
  zero: number;
  /** The round figure at the top edge. */
  top: Minor;
}

const ROUND_STEPS = [10n, 12n, 15n, 20n, 25n, 30n, 40n, 50n, 60n, 80n, 100n];
/** The least that an amount other than zero is drawn as. */
const SLIVER = 1.2;

function roundUp(amount: Minor): Minor {
  if (amount <= 10n) return amount;
  const unit = 10n ** BigInt(String(amount).length - 2);
  return (ROUND_STEPS.find((step) => step * unit >= amount) ?? 100n) * unit;
}

const larger = (a: Minor, b: Minor) => (a > b ? a : b);

export function layOutColumns(columns: readonly Column[]): ColumnLayout {
  const rise = ({ parts, against = 0n }: Column) =>
    larger(
      against,
      sumOf(parts, (part) => larger(part, 0n)),
    );
  const fall = ({ parts }: Column) => sumOf(parts, (part) => larger(-part, 0n));
  const top = roundUp(columns.map(rise).reduce(larger, 0n));
  const span = top + columns.map(fall).reduce(larger, 0n);
  const sizeOf = (amount: Minor) => (span === 0n ? 0 : Number((amount * 10_000n) / span) / 100);
  const heightOf = (amount: Minor) => (amount === 0n ? 0 : Math.max(SLIVER, Math.abs(sizeOf(amount))));
  const zero = span === 0n ? 100 : sizeOf(top);

  function stack(parts: readonly Minor[]): Extent[] {
    let above = zero;
    let below = zero;
    return parts.map((part) => {
      const height = heightOf(part);
      if (part < 0n) below += height;
      else above -= height;
      return { y: part < 0n ? below - height : above, height };
    });
  }

  return {
    top,
    zero,
    columns: columns.map(({ parts, against }) => ({
      parts: stack(parts),
      against: against ? (stack([against])[0] ?? null) : null,
    })),
  };
}
