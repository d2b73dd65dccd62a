import { newRow } from '@family-ledger/core';
import type { LedgerView } from './ledger-view';

/** The id of the first round that no entry has, live or deleted. Phones that know the same entries agree on it. */
export async function firstUnusedId(view: LedgerView, idOf: (round: number) => string): Promise<string> {
  for (let round = 0; ; round++) {
    const row = newRow('transaction', { id: idOf(round) });
    if ((await view.find([{ entity: 'transaction', row }])).size === 0) return row.id;
  }
}
