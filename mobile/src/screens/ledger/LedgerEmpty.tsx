import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { useHasEntries } from '@/hooks';
import { useFormat } from '@/i18n';
import { isNarrowed } from './ledger-filter';
import type { LedgerListing } from './use-ledger-listing';

/** Says why the list is empty, and offers the step that fills it. */
export function LedgerEmpty({ view, onAdd }: { view: LedgerListing; onAdd: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasEntries = useHasEntries();
  const { shown, filter, thisMonth, setFilter } = view;
  const month = filter.month ?? thisMonth;
  const clear = { label: t('ledger.clearFilters'), onPress: () => setFilter({ month, text: filter.text }) };

  if (shown.text) {
    const message = t('ledger.emptySearch', { text: shown.text });
    return <EmptyState icon="search-outline" message={message} action={isNarrowed(shown) ? clear : undefined} />;
  }
  if (isNarrowed(shown)) return <EmptyState icon="funnel-outline" message={t('ledger.emptyFilter')} action={clear} />;
  if (hasEntries === undefined) return null;
  const message = hasEntries ? t('ledger.emptyMonth', { month: format.month(month) }) : t('home.firstEntry');
  const action =
    month === thisMonth
      ? { label: t('ledger.addEntry'), onPress: onAdd }
      : { label: t('ledger.thisMonth'), onPress: () => setFilter({ month: thisMonth }) };
  return <EmptyState icon="receipt-outline" message={message} action={action} />;
}
