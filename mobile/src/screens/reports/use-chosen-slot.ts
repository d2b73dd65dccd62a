import { type Day, type DayRange, inRange } from '@family-ledger/core';
import { useState } from 'react';

/** The index of the slot that was touched. Before that, or once it is out of the chart, the first of these that is in it. */
export function useChosenSlot(slots: readonly DayRange[], usual: (Day | undefined)[]) {
  const [touched, setTouched] = useState<Day>();
  const indexes = [touched, ...usual].map((day) => slots.findIndex((slot) => day !== undefined && inRange(day, slot)));
  return {
    index: indexes.find((index) => index >= 0) ?? slots.length - 1,
    onChange: (index: number) => setTouched(slots[index]?.from),
  };
}
