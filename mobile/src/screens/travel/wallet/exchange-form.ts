import {
  type Currency,
  type Day,
  type ExchangeTerms,
  type FieldError,
  parseAmount,
  type Spending,
} from '@family-ledger/core';

import type { Format } from '@/i18n';

export const SIDES = ['paid', 'received', 'fee'] as const;
export type Side = (typeof SIDES)[number];

/** What the exchange sheet holds. Amounts are as typed. */
export interface ExchangeForm extends Record<Side, Spending> {
  withdrawn: boolean;
  cardId: string | null;
  day: Day;
}

export const blankTerms = (paid: Currency, received: Currency): ExchangeTerms => ({
  paid: { amount: null, currency: paid },
  received: { amount: '', currency: received },
  withdrawn: false,
  cardId: null,
  fee: null,
});

export function formOf(terms: ExchangeTerms, day: Day, home: Currency, format: Format): ExchangeForm {
  const typed = ({ amount, currency }: ExchangeTerms['paid']) => ({
    currency,
    amount: amount ? format.amount(amount, currency) : '',
  });
  const fee = typed(terms.fee ?? { amount: null, currency: home });
  return { ...terms, day, fee, paid: typed(terms.paid), received: typed(terms.received) };
}

/** A card is billed in the home currency, and an ATM's fee is usually in the local one. */
export function withWithdrawn(form: ExchangeForm, withdrawn: boolean, home: Currency): ExchangeForm {
  const feeCurrency = withdrawn ? form.received.currency : home;
  return {
    ...form,
    withdrawn,
    paid: withdrawn && form.paid.currency !== home ? { amount: '', currency: home } : form.paid,
    fee: form.fee.amount === '' ? { amount: '', currency: feeCurrency } : form.fee,
  };
}

export function withCurrency(form: ExchangeForm, side: Side, currency: Currency, home: Currency): ExchangeForm {
  const followsCash = side === 'received' && form.withdrawn && form.fee.currency === form.received.currency;
  const fee = followsCash ? { ...form.fee, currency } : form.fee;
  const changed = { ...form, fee, [side]: { ...form[side], currency } };
  return changed.received.currency === home ? withWithdrawn(changed, false, home) : changed;
}

export interface ReadForm {
  /** Null while anything is wrong. */
  terms: ExchangeTerms | null;
  errors: Partial<Record<Side, FieldError>>;
  sameCurrency: boolean;
}

export function readForm(form: ExchangeForm): ReadForm {
  const { withdrawn, cardId } = form;
  const optional = { paid: withdrawn, received: false, fee: true };
  const errors: ReadForm['errors'] = {};
  const [paid, received, fee] = SIDES.map((side): Spending | null => {
    const { amount, currency } = form[side];
    if (optional[side] && (amount.trim() === '' || (side === 'fee' && /^[0.,\s]+$/.test(amount)))) return null;
    const { value, error } = parseAmount(amount, currency, 'entry');
    if (error) errors[side] = error;
    return value ? { amount: value, currency } : null;
  });
  const sameCurrency = form.paid.currency === form.received.currency;
  if (!received || sameCurrency || Object.keys(errors).length > 0) return { terms: null, errors, sameCurrency };
  const given = paid ?? { amount: null, currency: form.paid.currency };
  return { terms: { paid: given, received, fee: fee ?? null, withdrawn, cardId }, errors, sameCurrency };
}
