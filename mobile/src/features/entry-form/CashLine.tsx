import { cashChange, isPaidFrom } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n';
import { Text } from '@/components/base/Text';
import type { EntryDraft } from './use-entry-draft';

/** The cash that would be left after this entry. The line keeps its room when a card pays, so that nothing moves. */
export function CashLine({ draft: { entry, wallets } }: { draft: EntryDraft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wallet = wallets?.get(entry.currency);
  if (!wallet) return null;
  const left = wallet.left + cashChange(wallet, entry);
  return (
    <View accessible className="min-h-[18px] flex-row gap-1.5">
      {isPaidFrom(wallet, entry) && (
        <>
          <Text size="support" tone="muted">
            {t('wallet.left')}
          </Text>
          <Text bold tabular size="support" tone={left < 0n ? 'danger' : 'ink'} testID="entry-cash-left">
            {format.money(left, wallet.currency)}
          </Text>
        </>
      )}
    </View>
  );
}
