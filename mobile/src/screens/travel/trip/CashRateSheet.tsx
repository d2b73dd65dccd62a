import { type CashRate, type Currency, parseAmount, type Trip, unitRate } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountField, Button, closeUnlessEdited, Sheet, Text, useCommit } from '@/components';
import { useRateQuestion } from '@/features/rate-check';
import { useRates, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { CurrencyField } from '../CurrencyField';

export function CashRateSheet({ trip: shownTrip, onClose }: { trip: Trip; onClose: () => void }) {
  // What is typed stays in the home currency that the sheet opened with.
  const [trip] = useState(shownTrip);
  const { t } = useTranslation();
  const format = useFormat();
  const commit = useCommit();
  const isMeant = useRateQuestion();
  const today = useToday();
  const { book } = useRates();
  const { home_currency: home, cash_rate: held } = trip;
  const [initial] = useState(() => ({
    currency: held?.currency ?? trip.local_currency,
    paid: held ? format.amount(held.to, home) : '',
    received: held ? format.amount(held.from, held.currency) : '',
  }));
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);
  const type = (fields: Partial<typeof typed>) => setTyped((before) => ({ ...before, ...fields }));

  const { currency } = typed;
  const paid = parseAmount(typed.paid, home, 'budget');
  const received = parseAmount(typed.received, currency, 'budget');
  const foreign = currency !== home;
  const rate = foreign && paid.value && received.value ? { currency, from: received.value, to: paid.value } : null;
  const reference = foreign ? book.rateOn(today, currency, home) : null;
  const quote = (figures: Pick<CashRate, 'from' | 'to'>) => format.rate(unitRate(figures), currency, home);
  const shown = (error: string | undefined) => (tried && error ? format.error(error) : undefined);
  const edited = (['currency', 'paid', 'received'] as const).some((field) => typed[field] !== initial[field]);

  async function keep(cash_rate: CashRate | null) {
    const message = cash_rate ? undefined : t('travel.cash.removed');
    if (await commit([{ entity: 'trip', row: { ...trip, cash_rate }, opened: trip }], message)) onClose();
  }

  async function save() {
    if (!rate) setTried(true);
    else if (await isMeant(rate, reference, currency, home)) await keep(rate);
  }

  const amountField = (field: 'paid' | 'received', unit: Currency, error: string | undefined) => (
    <View className="flex-1">
      <AmountField
        label={t(`travel.cash.${field}`)}
        currency={unit}
        value={typed[field]}
        error={shown(error)}
        testID={`cash-${field}`}
        onChangeText={(text) => type({ [field]: text })}
      />
    </View>
  );

  return (
    <Sheet
      title={t('travel.cash.title')}
      onClose={closeUnlessEdited(edited, onClose)}
      footer={
        <View className="flex-row gap-2.5">
          {held && (
            <Button variant="danger" label={t('common.remove')} testID="cash-remove" onPress={() => keep(null)} />
          )}
          <Button label={t('common.save')} testID="cash-save" onPress={save} className="flex-1" />
        </View>
      }
    >
      <Text size="support" tone="muted">
        {t('travel.cash.about')}
      </Text>
      <CurrencyField
        label={t('common.currency')}
        value={currency}
        error={foreign ? undefined : t('travel.cash.foreignOnly')}
        onPick={(picked) => type({ currency: picked })}
      />
      <View className="flex-row gap-2.5">
        {amountField('paid', home, paid.error)}
        {amountField('received', currency, received.error)}
      </View>
      <View aria-live="polite" className="min-h-11 items-center justify-center">
        {rate && (
          <Text bold tabular size="title" tone="accentText" testID="cash-quote">
            {quote(rate)}
          </Text>
        )}
        {reference && (
          <Text size="caption" tone="muted">
            {t('travel.cash.market', { rate: quote(reference) })}
          </Text>
        )}
      </View>
    </Sheet>
  );
}
