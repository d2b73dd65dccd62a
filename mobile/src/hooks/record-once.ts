import { newRow, suggestedRate, timeTypedAt, type Transaction, withRate, withSpender } from '@family-ledger/core';

import { wallTimeAt } from '@/services/clock/wall-clock';
import { firstUnusedId } from '@/services/ledger/unused-id';
import type { Undo } from '@/services/writing/ledger-writer';
import { useLedger } from './ledger';
import { useRates } from './rates';
import { useHomeCurrency } from './tables';

type Fields = Partial<Transaction> & Pick<Transaction, 'member_id' | 'occurred_on'>;

/** For an entry that two members may both record while apart: a settlement, or a friend's repayment. */
export function useRecordOnce() {
  const { view, writer, owner } = useLedger();
  const home_currency = useHomeCurrency();
  const { book } = useRates();

  const nextId = (idOf: (round: number) => string) => firstUnusedId(view, idOf);

  function record(id: string, fields: Fields): Promise<Undo> {
    const now = writer.now();
    const typed = newRow('transaction', {
      ...fields,
      id,
      home_currency,
      household_id: owner.householdId,
      member_id: owner.userId,
      created_at: now,
      updated_at: now,
      occurred_time: timeTypedAt(wallTimeAt(), fields.occurred_on),
    });
    const priced = withRate(typed, typed.rate ?? suggestedRate(typed, book));
    return writer.saveOnce({ entity: 'transaction', row: withSpender(priced, fields.member_id) });
  }

  return { nextId, record };
}
