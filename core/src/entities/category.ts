import type { Day } from '../calendar/days';
import type { Currency } from '../money/currencies';
import { Checked, currency, flag, label, money, monthStart, name, oneOf, optional, uuid } from './checks';
import { type Tone, TONES } from './household';
import { type AsSet, LedgerRow, NO_CURRENCY } from './ledger-row';

export const CATEGORY_KINDS = ['expense', 'income'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

/** What a new household starts with, in display order. Icons are Material Community glyph names. */
export const DEFAULT_CATEGORIES = [
  { translation_key: 'food', name: 'Food', kind: 'expense', icon: 'silverware-fork-knife', color: 'red' },
  { translation_key: 'transport', name: 'Transport', kind: 'expense', icon: 'bus', color: 'blue' },
  { translation_key: 'shopping', name: 'Shopping', kind: 'expense', icon: 'shopping', color: 'purple' },
  { translation_key: 'leisure', name: 'Leisure', kind: 'expense', icon: 'ticket', color: 'amber' },
  { translation_key: 'groceries', name: 'Groceries', kind: 'expense', icon: 'cart', color: 'green' },
  { translation_key: 'cafe', name: 'Cafe', kind: 'expense', icon: 'coffee', color: 'orange' },
  { translation_key: 'housing', name: 'Housing', kind: 'expense', icon: 'home', color: 'indigo' },
  { translation_key: 'bills', name: 'Bills', kind: 'expense', icon: 'flash', color: 'sky' },
  { translation_key: 'health', name: 'Health', kind: 'expense', icon: 'heart-pulse', color: 'pink' },
  { translation_key: 'education', name: 'Education', kind: 'expense', icon: 'school', color: 'blue' },
  { translation_key: 'gifts', name: 'Gifts', kind: 'expense', icon: 'gift', color: 'pink' },
  { translation_key: 'travel', name: 'Flights & stays', kind: 'expense', icon: 'airplane', color: 'teal' },
  { translation_key: 'other', name: 'Other', kind: 'expense', icon: 'shape', color: 'gray' },
  { translation_key: 'salary', name: 'Salary', kind: 'income', icon: 'briefcase', color: 'green' },
  { translation_key: 'refund', name: 'Refund', kind: 'income', icon: 'cash-refund', color: 'teal' },
  { translation_key: 'other_income', name: 'Other income', kind: 'income', icon: 'cash-plus', color: 'sky' },
] as const;

export type DefaultCategoryKey = (typeof DEFAULT_CATEGORIES)[number]['translation_key'];

export class Category extends LedgerRow {
  @Checked(name) name: string = '';
  @Checked(oneOf(CATEGORY_KINDS)) kind: CategoryKind = 'expense';
  @Checked(label) icon: string = 'shape';
  @Checked(oneOf(TONES)) color: Tone = 'gray';
  @Checked(flag) archived: boolean = false;
  /** Set on a default category until it is renamed, so that each member reads it in their own language. */
  @Checked(optional(oneOf(DEFAULT_CATEGORIES.map((category) => category.translation_key))))
  translation_key: DefaultCategoryKey | null = null;
  /** Set when the default Refund category is renamed, since a new name must not turn its refunds into income. */
  @Checked(flag) holds_refunds: boolean = false;
}

/** Whether income in this category is a refund. */
export const holdsRefunds = (category: Category | undefined): boolean =>
  category?.translation_key === 'refund' || category?.holds_refunds === true;

/** Holds from its month until the category's next budget. */
export class Budget extends LedgerRow {
  @Checked(uuid) category_id: string = '';
  @Checked(monthStart) month: Day = '';
  /** Null clears the budget from this month on. */
  @Checked(optional(money('budget', 'home_currency'))) amount: string | null = null;
  @Checked(currency) home_currency: Currency = NO_CURRENCY;
  as_set: AsSet<Budget, 'amount'> | null = null;
}
