import {
  changedFields,
  type Clash,
  ENTRY_TYPES,
  figureFields,
  friendParts,
  isCurrency,
  isDay,
  isDecimal,
  isLive,
  isRecord,
  kindOf,
  monthOf,
  referencesOf,
  SHARES,
  type Subject,
  subjectOf,
  type Transaction,
  TRIP_SEGMENTS,
  type Trip,
  unitRate,
  valueOf,
} from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useLedger } from '@/hooks/ledger';
import { useFormat } from '@/i18n';
import { clashes } from '@/i18n/locales/en/clashes';

export interface Difference {
  field: string;
  label: string;
  lost: string;
  kept: string;
}

/** Fields that a member knows as part of another. */
const SHOWN_AS: Partial<Record<string, string>> = {
  currency: 'amount',
  rate: 'home_amount',
  rate_to_home: 'home_amount',
  estimate: 'home_amount',
  installment_id: SHARES,
  share_count: SHARES,
  refund: 'type',
  typed_by: 'member_id',
  translation_key: 'name',
  earlier_terms: 'goal',
};

const hasLabel = (field: string): field is keyof typeof clashes.fields => Object.hasOwn(clashes.fields, field);

function shownFields({ fields }: Clash, lost: Subject, kept: Subject): string[] {
  const differing = changedFields(lost.entity, lost.row, kept.row).filter((field) => fields.includes(field));
  const shown = new Set(
    differing.map((field) => [SHOWN_AS[field], field].find((one) => one && one in lost.row) ?? field),
  );
  if (shown.has('amount')) shown.delete('home_amount');
  return [...shown];
}

/** Both sides' values, in the member's language. A field is read by its name and value, so a new one needs only a label. */
export function useDifferences(clash: Clash): Difference[] {
  const { t } = useTranslation();
  const format = useFormat();
  const tables = useStore(useLedger().view.tables);
  const lost = subjectOf(clash.lost);
  const kept = subjectOf(clash.kept);
  if (!lost || !kept || !isLive(kept.row)) return [];

  function referredName({ entity, row }: Subject, field: string): string | undefined {
    const [target] = referencesOf({ entity, row: { [field]: valueOf(row, field) } });
    if (!target || target.entity === 'transaction') return undefined;
    if (target.entity === 'member') return format.memberName(tables.member.withDeleted.get(target.id));
    if (target.entity === 'category') return format.categoryName(tables.category.withDeleted.get(target.id));
    return valueOf(tables[target.entity].withDeleted.get(target.id) ?? {}, 'name') as string | undefined;
  }

  function particular({ entity, row }: Subject, field: string, value: unknown): string | undefined {
    const segment = TRIP_SEGMENTS.find((known) => field === 'trip_segment' && known === value);
    const type = ENTRY_TYPES.find((known) => field === 'type' && known === value);
    const currency = valueOf(row, figureFields(entity).includes(field) ? 'home_currency' : 'currency');
    const { cash_rate, home_currency } = row as Trip;
    const { owed } = row as Transaction;
    if (field === 'owed' && owed)
      return friendParts(owed, row as Transaction)
        .map(({ name, amount }) => `${name} ${format.money(amount, (row as Transaction).currency)}`)
        .join(', ');
    if (segment) return t(`entry.segments.${segment}`);
    if (type) return t(`common.${entity === 'transaction' ? kindOf(row as Transaction) : type}`);
    if (field === 'cash_rate' && cash_rate) return format.rate(unitRate(cash_rate), cash_rate.currency, home_currency);
    if (field === 'name' && 'translation_key' in row) return format.categoryName(row);
    if (/(amount|balance|budget|goal)$/.test(field) && isDecimal(value) && isCurrency(currency))
      return format.money(value, currency);
    if (/(_on|_month|^as_of)$/.test(field) && isDay(value))
      return field.endsWith('_month') ? format.month(monthOf(value)) : format.date(value);
    if (/(^|_)day(_|$)/.test(field) && typeof value === 'number') return format.dayOfMonth(value);
    return undefined;
  }

  function textOf(subject: Subject, field: string): string {
    const value = valueOf(subject.row, field);
    if (typeof value === 'boolean' || field === 'deleted_at') return t(value ? 'clashes.yes' : 'clashes.no');
    if (value === null || value === undefined || value === '') return t('common.none');
    const known = referredName(subject, field) ?? particular(subject, field, value);
    if (known !== undefined) return known;
    if (Array.isArray(value)) return t('clashes.items', { count: value.length });
    return isRecord(value) || /_(id|of)$/.test(field) ? t('clashes.set') : `${value as string | number}`;
  }

  return shownFields(clash, lost, kept).map((field) => ({
    field,
    label: t(`clashes.fields.${hasLabel(field) ? field : 'other'}`),
    lost: textOf(lost, field),
    kept: textOf(kept, field),
  }));
}
