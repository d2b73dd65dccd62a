import { countEntry, nextCashId, parseAmount, toMinor, type Wallet } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountField, Button, closeUnlessEdited, Sheet, Text, toast, useCommit } from '@/components';
import { useHomeCurrency, useRates, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { asWritten, useCashEntry, type WalletParts } from './use-cash-entry';

/** Asks what is really in the pocket, and records the difference under On-trip. */
export function CountSheet({ trip, summary, wallet, onClose }: WalletParts & { wallet: Wallet; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const commit = useCommit();
  const today = useToday();
  const newEntry = useCashEntry();
  const { book } = useRates();
  const [opened] = useState(() => newEntry(trip, today < trip.end_on ? today : trip.end_on));
  const base = { ...opened, home_currency: useHomeCurrency() };
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const { currency } = wallet;

  const counted = parseAmount(typed, currency, 'home');
  const entry = counted.value ? countEntry(base, wallet, toMinor(counted.value, currency), book) : undefined;
  const error = counted.error ?? (entry ? parseAmount(entry.amount, currency, 'entry').error : undefined);

  async function save() {
    setTried(true);
    if (error) return;
    if (!entry) toast(t('wallet.count.agrees'));
    else {
      const id = nextCashId([trip.id, 'count', currency, entry.occurred_on], summary.entries);
      if (!(await commit(asWritten([{ ...entry, id }])))) return;
    }
    onClose();
  }

  const amount = entry && format.money(entry.amount, currency);
  return (
    <Sheet
      title={t('wallet.count.title')}
      onClose={closeUnlessEdited(typed !== '', onClose)}
      footer={<Button label={t('common.save')} testID="count-save" onPress={save} />}
    >
      <AmountField
        autoFocus
        label={t('wallet.count.label')}
        hint={t('wallet.count.hint', { amount: format.money(wallet.left, currency) })}
        currency={currency}
        value={typed}
        error={tried && error ? format.error(error) : undefined}
        testID="count-amount"
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <View aria-live="polite" className="min-h-11 justify-center">
        <Text bold tone="accentText" testID="count-difference" className="text-center">
          {entry === null && t('wallet.count.agrees')}
          {amount && t(entry.type === 'expense' ? 'wallet.count.missing' : 'wallet.count.extra', { amount })}
        </Text>
      </View>
    </Sheet>
  );
}
