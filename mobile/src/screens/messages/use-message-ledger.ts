import { type Day, type DayRange, type Transaction } from '@family-ledger/core';
import type { PlanningLedger } from '@family-ledger/core/messages';
import { useMemo } from 'react';

import {
  useCards,
  useCategories,
  useEntries,
  useHabitEntries,
  useHousehold,
  useKeptMessages,
  useMe,
  useNow,
  useRates,
  useRowsById,
  useToday,
  useTrips,
} from '@/hooks';

/** The ledger as messages of these days meet it. Undefined while its entries are read. */
export function useMessageLedger(range: DayRange, foreignDays: readonly Day[]): PlanningLedger | undefined {
  const { id: householdId, home_currency: home } = useHousehold();
  const memberId = useMe().id;
  const today = useToday();
  const now = useNow();
  const rates = useRates(foreignDays).book;
  const cards = useCards();
  const categories = useCategories();
  const trips = useTrips();
  const kept = useKeptMessages();
  const installments = useRowsById('installment');
  const around = useEntries(range);
  const habits = useHabitEntries();

  return useMemo(() => {
    if (!around || !habits) return undefined;
    // A purchase's later shares lie outside the range, so its first share stands for it at the full price.
    const atFullPrice = (entry: Transaction): Transaction => {
      const total = installments.get(entry.installment_id ?? '')?.total;
      return total ? { ...entry, amount: total, home_amount: entry.currency === home ? total : null } : entry;
    };
    const distinct = new Map([...habits, ...around].map((entry) => [entry.id, entry]));
    const entries = [...distinct.values()].filter(({ share_number }) => (share_number ?? 1) === 1).map(atFullPrice);
    return { householdId, memberId, home, today, now: now(), rates, cards, categories, trips, kept, entries };
  }, [around, habits, installments, householdId, memberId, home, today, now, rates, cards, categories, trips, kept]);
}
