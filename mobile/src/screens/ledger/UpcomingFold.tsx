import { flowOf, isUpcoming, type Transaction } from '@family-ledger/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Money, Text, Touchable } from '@/components';
import { useHomeCurrency, useToday } from '@/hooks';
import { isNarrowed } from './ledger-filter';
import type { LedgerListing } from './use-ledger-listing';

/** Fewer than this leave today's entries in view by themselves. */
const LEAST_FOLDED = 3;

interface Fold {
  upcoming: Transaction[];
  open: boolean;
  toggle: () => void;
}

/** This month's list starts at today: what is dated later waits behind one line. A filter or a search hides nothing. */
export function useUpcomingFold({ entries, shown, thisMonth }: LedgerListing): {
  listed: LedgerListing['entries'];
  fold?: Fold;
} {
  const today = useToday();
  const [open, setOpen] = useState(false);
  return useMemo(() => {
    const folds = shown.month === thisMonth && !isNarrowed(shown);
    const upcoming = (folds && entries?.filter((entry) => isUpcoming(entry, today))) || [];
    if (upcoming.length < LEAST_FOLDED) return { listed: entries };
    return {
      listed: open ? entries : entries?.filter((entry) => !isUpcoming(entry, today)),
      fold: { upcoming, open, toggle: () => setOpen(!open) },
    };
  }, [entries, shown, thisMonth, today, open]);
}

export function UpcomingFold({ upcoming, open, toggle }: Fold) {
  const { t } = useTranslation();
  const home = useHomeCurrency();
  const { expense, income } = flowOf(upcoming, home);
  return (
    <Touchable
      aria-expanded={open}
      testID="ledger-upcoming"
      onPress={toggle}
      className="-mb-3 -mt-1 min-h-11 flex-row flex-wrap content-center items-center gap-1 px-1"
    >
      <Text bold size="support" tone="accentText" className="shrink">
        {t('ledger.upcoming', { count: upcoming.length })}
      </Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} tone="accentText" />
      <View className="grow" />
      {income.amount > 0n && income.pending === 0 && (
        <Money
          signed
          bold={false}
          size="support"
          tone="good"
          amount={income.amount}
          currency={home}
          className="mr-1.5"
        />
      )}
      {expense.amount !== 0n && expense.pending === 0 && (
        <Money bold={false} size="support" tone="muted" amount={expense.amount} currency={home} />
      )}
    </Touchable>
  );
}
