import { isRunning } from '@family-ledger/core';

import { useRules, useToday } from '@/hooks';

/** The names of the rules that will make more entries with this card or category. */
export function useRunningRuleNames(field: 'card_id' | 'category_id', id: string): string[] {
  const today = useToday();
  return useRules()
    .filter((rule) => rule[field] === id && isRunning(rule, today))
    .map(({ name }) => name);
}
