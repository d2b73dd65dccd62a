import {
  type Day,
  exchangeEntries,
  type ExchangeTerms,
  fitsLedger,
  NO_TIME,
  type Transaction,
  tripTakes,
} from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommit } from '@/components';
import { useRateQuestion } from '@/features/rate-check';
import { useHomeCurrency, useNow, useRates, useRemove, useToday, type Written } from '@/hooks';
import { useFormat } from '@/i18n';
import { type ExchangeForm, formOf, readForm } from './exchange-form';
import { asWritten, useCashEntry, type WalletParts } from './use-cash-entry';

/** What the exchange sheet opens on. */
export interface ExchangeStart {
  terms: ExchangeTerms;
  day: Day;
  /** A saved exchange, then what was saved with it. */
  saved?: Transaction[];
  /** The exchange is the one kept on the trip itself. Saving makes it an entry. */
  stored?: boolean;
}

/** An exchange being written or edited. */
export function useExchange({ trip, summary }: WalletParts, start: ExchangeStart) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const now = useNow();
  const commit = useCommit();
  const remove = useRemove();
  const isMeant = useRateQuestion();
  const newEntry = useCashEntry();
  const { saved = [], stored } = start;
  // What is typed stays in the home currency that the sheet opened with.
  const [base] = useState(() => saved[0] ?? newEntry(trip, start.day));
  const home = base.home_currency;
  const [initial] = useState(() => formOf(start.terms, start.day, home, format));
  const [form, setForm] = useState<ExchangeForm>(initial);
  const { book: rates } = useRates([form.day]);
  const read = readForm(form);

  const dated = form.day === base.occurred_on ? base : { ...base, occurred_on: form.day, occurred_time: NO_TIME };
  const wallets = useHomeCurrency() === home ? summary.wallets : new Map();
  const around = { rates, wallets, companions: saved.slice(1) };
  const entries = read.terms && exchangeEntries(dated, read.terms, around);
  const tooLarge = entries?.every(fitsLedger) === false;
  const foreign = form.received.currency === home ? form.paid.currency : form.received.currency;
  const reference = foreign === home ? null : rates.rateOn(form.day, foreign, home);
  const withoutStored: Written[] = stored ? [{ entity: 'trip', row: { ...trip, cash_rate: null }, opened: trip }] : [];

  function placed(entry: Transaction): Transaction {
    // The exchange must sort before the entries that spent its cash.
    if (stored && entry.id === base.id) return { ...entry, created_at: `${entry.occurred_on}T00:00:00.000Z` };
    const isNewFee = entry.cash_move === 'fee' && !saved.some(({ id }) => id === entry.id);
    return isNewFee && !tripTakes(trip, 'on_trip', today) ? { ...entry, trip_segment: 'statement' } : entry;
  }

  async function save(): Promise<boolean> {
    if (!entries || tooLarge) return false;
    const { rate } = entries[0];
    if (rate && rate !== base.rate && !(await isMeant(rate, reference, foreign, home))) return false;
    const dropped = saved.filter(({ id }) => !entries.some((entry) => entry.id === id));
    const rows = [...entries.map(placed), ...dropped.map((entry) => ({ ...entry, deleted_at: now() }))];
    return commit([...asWritten(rows, saved), ...withoutStored]);
  }

  const discard = () => commit(stored ? withoutStored : () => remove(asWritten(saved)), t('wallet.deleted'));

  return {
    ...read,
    form,
    setForm,
    home,
    tooLarge,
    reference,
    foreign,
    exchange: entries?.[0],
    edited: JSON.stringify(form) !== JSON.stringify(initial),
    save,
    discard: stored || saved.length > 0 ? discard : undefined,
  };
}
