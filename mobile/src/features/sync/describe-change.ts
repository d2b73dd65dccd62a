import {
  type Currency,
  isLive,
  joinShares,
  monthOf,
  type Shares,
  unitRate,
  type WritableEntity,
} from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useHomeCurrency, useRowsById, type Written } from '@/hooks';
import { useFormat } from '@/i18n';

export interface ChangeDescription {
  entity: Exclude<WritableEntity, 'clash'>;
  deleted: boolean;
  title: string;
  money?: { amount: string | null; currency: Currency };
  details: (string | false | undefined)[];
}

type Typed = Omit<ChangeDescription, 'entity' | 'deleted'>;

/** The row that a change is about. A purchase's shares are joined into the one entry that the member typed. */
function subjectOf(rows: Written[]): { subject: Written | undefined; months: number } {
  const entries = rows.flatMap((item) => (item.entity === 'transaction' ? [item.row] : []));
  const shares = entries.some(isLive) ? entries.filter(isLive) : entries;
  if (shares.length === 0) return { subject: rows[0], months: 0 };
  return { subject: { entity: 'transaction', row: joinShares(shares as Shares) }, months: shares.length };
}

/** What the member typed in a change, in their own language. */
export function useChangeDescription(rows: Written[]): ChangeDescription | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const categories = useRowsById('category');
  const cards = useRowsById('card');
  const accounts = useRowsById('asset_account');
  const trips = useRowsById('trip');
  const { subject, months } = subjectOf(rows);
  const categoryName = (id: string | null) => format.categoryName(categories.get(id ?? ''));

  function typedIn({ entity, row }: Exclude<Written, { entity: 'clash' }>): Typed {
    switch (entity) {
      case 'transaction':
        return {
          title: row.note || categoryName(row.category_id),
          money: row,
          details: [
            t(`common.${row.type}`),
            format.date(row.occurred_on),
            row.note !== '' && row.category_id !== null && categoryName(row.category_id),
            cards.get(row.card_id ?? '')?.name,
            months > 1 && t('sync.months', { count: months }),
            trips.get(row.trip_id ?? '')?.name,
          ],
        };
      case 'installment':
        return { title: row.description, details: [t('sync.months', { count: row.months })] };
      case 'category':
        return {
          title: format.categoryName(row),
          details: [t(`common.${row.kind}`), row.archived && t('common.archived')],
        };
      case 'budget':
        return {
          title: categoryName(row.category_id),
          money: { amount: row.amount, currency: row.home_currency },
          details: [format.month(monthOf(row.month))],
        };
      case 'card':
        return {
          title: row.name,
          money: { amount: row.goal, currency: row.home_currency },
          details: [format.dayOfMonth(row.billing_day), row.archived && t('common.archived')],
        };
      case 'trip':
        return {
          title: row.name,
          money: { amount: row.budget, currency: row.home_currency },
          details: [format.dateRange(row.start_on, row.end_on), row.local_currency],
        };
      case 'recurring_rule':
        return {
          title: row.name,
          money: row,
          details: [t(`common.${row.type}`), format.dayOfMonth(row.day_of_month), categoryName(row.category_id)],
        };
      case 'asset_account':
        return { title: row.name, details: [row.currency, row.archived && t('common.archived')] };
      case 'kept_message':
        return { title: row.facts.merchant ?? row.text, details: [format.date(row.received_on)] };
      case 'typed_rate':
        return {
          title: format.rate(unitRate(row), row.currency, row.home_currency),
          details: [format.date(row.as_of)],
        };
      case 'asset_snapshot': {
        const account = accounts.get(row.account_id);
        const money = { amount: row.balance, currency: account?.currency ?? home };
        return { title: account?.name ?? '', money, details: [format.date(row.as_of)] };
      }
    }
  }

  if (!subject || subject.entity === 'clash') return undefined;
  return { ...typedIn(subject), entity: subject.entity, deleted: !isLive(subject.row) };
}
