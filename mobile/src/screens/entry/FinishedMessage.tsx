import { fieldsOfKind, type KeptMessage, NO_TIME, type Transaction } from '@family-ledger/core';
import { useState } from 'react';

import { GoneScreen } from '@/components';
import { useNow, useRowsById, type Written } from '@/hooks';
import { EntryForm } from './EntryForm';

const MOST_CHARACTERS = 200;

function fieldsOf({ id, member_id, received_on, facts }: KeptMessage): Partial<Transaction> {
  const { amount, currency, card, months } = facts;
  return {
    ...fieldsOfKind(facts.cancelled ? 'refund' : 'expense'),
    ...(amount && currency && { amount, currency }),
    // Two members who finish the same message make one entry.
    id,
    member_id,
    occurred_on: facts.day ?? received_on,
    occurred_time: facts.time ?? NO_TIME,
    merchant: facts.merchant,
    message: { key: id, card, months, partial: false },
  };
}

/** The form for a card message that could not be read, with what could. Saving takes the message off the list. */
export function FinishedMessage({ id }: { id: string }) {
  const now = useNow();
  const [kept] = useState(useRowsById('kept_message').get(id));
  if (!kept) return <GoneScreen />;
  const rows = (): Written[] => [{ entity: 'kept_message', row: { ...kept, deleted_at: now() } }];
  const notice = [...kept.text.replace(/\s+/g, ' ')].slice(0, MOST_CHARACTERS).join('');
  return <EntryForm start={{ fields: fieldsOf(kept) }} alongside={{ rows, notice }} />;
}
