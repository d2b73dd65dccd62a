import { currenciesOf, latestEntryDay, unitRate } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountField,
  Button,
  CardPicker,
  closeUnlessEdited,
  CurrencySheet,
  DatePicker,
  ErrorText,
  Pill,
  Segmented,
  Sheet,
  Text,
} from '@/components';
import { useCards, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { usePreferences } from '@/stores/preferences';
import { type Side, SIDES, withCurrency, withWithdrawn } from './exchange-form';
import type { WalletParts } from './use-cash-entry';
import { type ExchangeStart, useExchange } from './use-exchange';

function Quote({ exchange, reference, foreign, home }: ReturnType<typeof useExchange>) {
  const { t } = useTranslation();
  const format = useFormat();
  const rate = exchange?.rate?.as_of ? null : exchange?.rate;
  const estimate = exchange?.rate?.as_of && exchange.home_amount;
  return (
    <View aria-live="polite" className="min-h-11 items-center justify-center">
      <Text bold tabular size="title" tone="accentText" testID="exchange-quote">
        {rate && format.rate(unitRate(rate), foreign, home)}
        {estimate && t('travel.statement.estimate', { amount: format.money(estimate, home) })}
        {exchange?.home_amount === null && t('common.rateNeeded')}
      </Text>
      {reference && (
        <Text size="caption" tone="muted">
          {t('wallet.reference', { rate: format.rate(unitRate(reference), foreign, home) })}
        </Text>
      )}
    </View>
  );
}

export function ExchangeSheet({
  start,
  onClose,
  ...parts
}: WalletParts & { start: ExchangeStart; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const cards = useCards();
  const draft = useExchange(parts, start);
  const { form, setForm, home, errors, discard } = draft;
  const [tried, setTried] = useState(false);
  const [picking, setPicking] = useState<Side | 'card' | 'day' | null>(null);
  const stopPicking = () => setPicking(null);
  const pickedSide = SIDES.find((side) => side === picking);
  const isBack = form.received.currency === home;
  const kind = isBack ? 'change_back' : form.withdrawn ? 'withdrawal' : 'exchange';
  const source = parts.summary.wallets.get(form.paid.currency);

  function setWithdrawn(withdrawn: boolean) {
    const usable = cards.filter((card) => !card.archived);
    const usual = usable.find(({ id }) => id === usePreferences.getState().lastCardId) ?? usable[0];
    setForm({ ...withWithdrawn(form, withdrawn, home), cardId: form.cardId ?? usual?.id ?? null });
  }

  async function save() {
    setTried(true);
    if (await draft.save()) onClose();
  }

  function field(side: Side, label: string, hint?: string) {
    const { amount, currency } = form[side];
    const error = tried ? errors[side] : undefined;
    const currencyPill = (
      <Pill
        label={currency}
        trailingIcon="chevron-down"
        aria-label={t('entry.chosen', { field: t('common.currency'), value: format.currencyName(currency) })}
        testID={`exchange-${side}-currency`}
        onPress={() => setPicking(side)}
        className="-mr-2"
      />
    );
    return (
      <AmountField
        key={side}
        label={label}
        hint={hint}
        currency={currency}
        value={amount}
        error={error && format.error(error)}
        trailing={side === 'paid' && form.withdrawn ? undefined : currencyPill}
        testID={`exchange-${side}`}
        onChangeText={(typed) => setForm((held) => ({ ...held, [side]: { ...held[side], amount: typed } }))}
      />
    );
  }

  const held = source && !discard ? format.money(source.left, source.currency) : undefined;
  const amounts = form.withdrawn
    ? [field('received', t('wallet.withdrawn')), field('paid', t('wallet.billed'), t('wallet.billedHint'))]
    : [
        field('paid', t('wallet.paid'), held && t('wallet.leftAmount', { amount: held })),
        field('received', t('wallet.received')),
      ];

  return (
    <Sheet
      title={t(`wallet.moves.${kind}`)}
      onClose={closeUnlessEdited(draft.edited, onClose)}
      footer={
        <View className="flex-row gap-2.5">
          {discard && (
            <Button
              variant="danger"
              label={t('common.delete')}
              testID="exchange-delete"
              onPress={async () => (await discard()) && onClose()}
            />
          )}
          <Button label={t('common.save')} testID="exchange-save" onPress={save} className="flex-1" />
        </View>
      }
    >
      {!isBack && (
        <Segmented
          label={t('wallet.source')}
          value={form.withdrawn}
          onChange={setWithdrawn}
          options={[
            { value: false, label: t('wallet.moves.exchange'), testID: 'exchange-kind-exchange' },
            { value: true, label: t('wallet.moves.withdrawal'), testID: 'exchange-kind-withdrawal' },
          ]}
        />
      )}
      {amounts}
      <ErrorText>
        {draft.sameCurrency ? t('wallet.sameCurrency') : draft.tooLarge ? format.error('home_amount_too_large') : ''}
      </ErrorText>
      <Quote {...draft} />
      {field('fee', t('wallet.fee'), t('wallet.feeHint'))}
      <View className="flex-row flex-wrap gap-x-2">
        <Pill
          icon="calendar-outline"
          label={format.relativeDate(form.day)}
          aria-label={t('entry.chosen', { field: t('common.date'), value: format.relativeDate(form.day) })}
          testID="exchange-date"
          onPress={() => setPicking('day')}
        />
        {form.withdrawn && (
          <Pill
            icon="card-outline"
            label={cards.find(({ id }) => id === form.cardId)?.name ?? t('wallet.otherCard')}
            testID="exchange-card"
            onPress={() => setPicking('card')}
          />
        )}
      </View>
      {pickedSide && (
        <CurrencySheet
          pinned={[...new Set([...currenciesOf(parts.trip, parts.summary.wallets), home])]}
          value={form[pickedSide].currency}
          onPick={(currency) => setForm(withCurrency(form, pickedSide, currency, home))}
          onClose={stopPicking}
        />
      )}
      {picking === 'day' && (
        <DatePicker
          today={today}
          max={latestEntryDay(today)}
          value={form.day}
          onPick={(day) => setForm({ ...form, day })}
          onClose={stopPicking}
        />
      )}
      {picking === 'card' && (
        <CardPicker
          cards={cards}
          noneLabel={t('wallet.otherCard')}
          value={form.cardId}
          onPick={(cardId) => setForm({ ...form, cardId })}
          onClose={stopPicking}
        />
      )}
    </Sheet>
  );
}
