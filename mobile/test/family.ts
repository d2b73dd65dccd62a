import { randomUUID } from 'node:crypto';
import {
  type Currency,
  type DefaultCategoryKey,
  localDay,
  newRow,
  type Rows,
  toTimestamp,
  type Transaction,
  type WritableEntity,
} from '@family-ledger/core';
import { FakeBackend } from '@/services/fake/fake-backend';

export const SPEC_RATES = { base: 'EUR', asOf: '2025-01-10', rates: { KRW: 1450, JPY: 160 } } as const;

/** A fake backend with one household: its owner Mina, her partner Jun, and the default categories. */
export function createFamily(home: Currency = 'KRW') {
  const backend = new FakeBackend(randomUUID);
  const me = backend.accounts.userOf('mina@example.com');
  const partner = backend.accounts.userOf('jun@example.com');
  const household = backend.households.create(me, { name: 'Our home', home_currency: home, display_name: 'Mina' });
  backend.households.join(partner, { invite_code: household.invite_code, display_name: 'Jun' });
  const ledger = backend.households.of(me);

  /** A row of this household that is not stored anywhere yet. */
  function build<E extends WritableEntity>(entity: E, fields: Partial<Rows[E]>): Rows[E] {
    const now = toTimestamp(Date.now());
    const blank = newRow(entity, {});
    const usual = {
      id: randomUUID(),
      household_id: household.id,
      updated_at: now,
      created_at: now,
      member_id: me.id,
      owner_id: me.id,
      home_currency: home,
      currency: home,
    };
    return { ...blank, ...Object.fromEntries(Object.entries(usual).filter(([field]) => field in blank)), ...fields };
  }

  /** Today's expense in the home currency, unless the fields say otherwise. */
  function buildEntry({ amount = '12000', ...fields }: Partial<Transaction> = {}): Transaction {
    const price = (fields.currency ?? home) === home && { home_amount: amount, rate_to_home: '1.00000000' };
    return build('transaction', { type: 'expense', amount, occurred_on: localDay(new Date()), ...price, ...fields });
  }

  /** Stores a row on the backend, as if another phone had sent it. */
  function put<E extends WritableEntity>(entity: E, fields: Partial<Rows[E]>): Rows[E] {
    const row = build(entity, fields);
    ledger.put({ entity, row });
    return row;
  }

  return {
    backend,
    ledger,
    household,
    me,
    partner,
    build,
    buildEntry,
    put,
    putEntry: (fields?: Partial<Transaction>) => put('transaction', buildEntry(fields)),
    category: (key: DefaultCategoryKey) => ledger.rows('category').find((row) => row.translation_key === key),
  };
}

export type Family = ReturnType<typeof createFamily>;
