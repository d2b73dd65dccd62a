import { savingRows, Refusal, type Transaction } from '@family-ledger/core';
import {
  daysAround,
  keptMessage,
  type MessagePlan,
  planMessages,
  readMessages,
  withMessage,
} from '@family-ledger/core/messages';
import { useMemo, useState } from 'react';

import { useCommit } from '@/components';
import { useHomeCurrency, useNow, useSaveEach, useToday, type Written } from '@/hooks';
import { useDeletedIds, useReadPurchases } from '@/hooks/revisions';
import { takingCardOf, takingCategoryOf } from './alike';
import { useMessageLedger } from './use-message-ledger';

/** What the member has said of one message. */
interface Answers extends Partial<Pick<Transaction, 'card_id' | 'category_id'>> {
  included?: boolean;
  /** The member said that this is not the entry that it resembles. */
  separate?: boolean;
}

export type Pasted = MessagePlan & { included: boolean; separate: boolean; wasDeleted: boolean };

/** Null past the limits. */
function useMessages(text: string) {
  const today = useToday();
  const home = useHomeCurrency();
  const now = useNow();
  return useMemo(() => {
    try {
      return readMessages(text, { today, home, now: now() });
    } catch (error) {
      if (error instanceof Refusal) return null;
      throw error;
    }
  }, [text, today, home, now]);
}

/** What the pasted text would do to the ledger, as the member has corrected it. */
export function usePasted(text: string) {
  const home = useHomeCurrency();
  const now = useNow();
  const commit = useCommit();
  const saveEach = useSaveEach();
  const readPurchases = useReadPurchases();
  const messages = useMessages(text);
  const foreignDays = (messages ?? []).flatMap(({ currency, day }) => (day && currency !== home ? [day] : []));
  const ledger = useMessageLedger(daysAround(messages ?? [], useToday()), foreignDays);
  const plans = useMemo(() => (messages && ledger ? planMessages(messages, ledger) : []), [messages, ledger]);
  const deleted = useDeletedIds(plans.flatMap(({ entry }) => entry ?? []));
  const [answers, setAnswers] = useState<Record<string, Answers>>({});

  const items = (deleted ? plans : []).map((plan): Pasted => {
    const wasDeleted = deleted?.has(plan.key) ?? false;
    const { included = !wasDeleted, separate = false, ...chosen } = answers[plan.key] ?? {};
    const saves = plan.outcome !== 'ignored' && plan.outcome !== 'repeated';
    const state = { included: included && saves, separate, wasDeleted };
    return plan.entry ? { ...plan, ...state, entry: { ...plan.entry, ...chosen } } : { ...plan, ...state };
  });

  const listed = items.flatMap(({ entry }) => entry ?? []);
  const answer = (about: { id: string }[], given: Answers) =>
    setAnswers((held) => ({ ...held, ...Object.fromEntries(about.map(({ id }) => [id, { ...held[id], ...given }])) }));

  async function changes(): Promise<Written[][]> {
    if (!ledger) return [];
    const chosen = items.filter(({ included }) => included);
    const same = chosen.flatMap((item) => (item.outcome === 'matched' && !item.separate ? [item] : []));
    const purchases = await readPurchases(same.map(({ existing }) => existing));
    const stored = new Map(purchases.map((purchase) => [purchase.entry.id, purchase]));
    const entries = new Map<string, Transaction>();
    for (const item of chosen) {
      if (!item.entry) continue;
      // What it matches is in the ledger or earlier in this text, unless that has been deleted or left out.
      const existingId = item.outcome === 'matched' && !item.separate ? item.existing.id : '';
      const existing = entries.get(existingId) ?? stored.get(existingId)?.entry;
      const entry = existing ? withMessage(existing, item.entry, ledger.rates) : item.entry;
      entries.set(entry.id, entry);
    }
    const unreadable = chosen.filter(({ outcome }) => outcome === 'unreadable');
    return [
      ...[...entries.values()].map((entry) => savingRows(entry, now(), stored.get(entry.id))),
      ...unreadable.map((item): Written[] => [{ entity: 'kept_message', row: keptMessage(item, ledger) }]),
    ];
  }

  return {
    items,
    tooMuch: messages === null,
    answer: ({ key }: Pasted, given: Answers) => answer([{ id: key }], given),
    chooseCard: (entry: Transaction, card_id: string | null) => answer(takingCardOf(entry, listed), { card_id }),
    chooseCategory: (entry: Transaction, category_id: string | null) =>
      answer(takingCategoryOf(entry, listed), { category_id }),
    save: () => commit(async () => saveEach(await changes())),
  };
}

export type PastedMessages = ReturnType<typeof usePasted>;
