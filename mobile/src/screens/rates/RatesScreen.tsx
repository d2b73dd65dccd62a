import { CURRENCIES, type Currency, type DatedRate, isFarFrom, unitRate } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CurrencyTile, Figure, Header, Icon, RowGroup, Screen, SectionTitle, Text, Touchable } from '@/components';
import { RateUpdateOffer } from '@/features/entry-list';
import { TypedRateSheet, useRateSource } from '@/features/rates';
import { useAccounts, useHomeCurrency, useRates, useRowsById, useRules, useToday, useTrips } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { useFormat } from '@/i18n';
import { usePreferences } from '@/stores/preferences';

function useCurrenciesInUse(): Set<Currency> {
  const recent = usePreferences((preferences) => preferences.recentCurrencies);
  const rows = [...useAccounts(), ...useRules(), ...useRowsById('typed_rate').values()];
  return new Set([...recent, ...rows.map((row) => row.currency), ...useTrips().map((trip) => trip.local_currency)]);
}

function RateRow({ currency, rate, onPress }: { currency: Currency; rate: DatedRate | null; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const sourceOf = useRateSource();
  const takesRates = useServerSupports('typed_rate');
  const old = isFarFrom(useToday(), rate);
  return (
    <Touchable
      testID={`rate-${currency}`}
      disabled={!takesRates}
      onPress={onPress}
      className="min-h-[60px] flex-row items-center gap-3 px-4 py-2"
    >
      <CurrencyTile currency={currency} />
      <View className="flex-1">
        <Text size="caption" tone="muted">
          {format.currencyName(currency)}
        </Text>
        {rate && <Figure share={0.65}>{format.rate(unitRate(rate), currency, home)}</Figure>}
        <Text size="caption" tone={old || !rate ? 'nearText' : 'muted'}>
          {rate ? sourceOf(rate) : t('common.rateNeeded')}
        </Text>
      </View>
      {takesRates && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Touchable>
  );
}

/** The rate that each currency takes today, where it came from, and a way to type a better one. */
export function RatesScreen() {
  const { t } = useTranslation();
  const home = useHomeCurrency();
  const today = useToday();
  const { book, newest, stale } = useRates();
  const inUse = useCurrenciesInUse();
  const [typing, setTyping] = useState<Currency>();
  const foreign = CURRENCIES.filter((currency) => currency !== home);
  const table = newest ? book.tableOn(newest) : undefined;
  const published = !table ? 'none' : table.starter ? 'starter' : 'table';

  const section = (title: string, currencies: Currency[]) =>
    currencies.length > 0 && (
      <>
        <SectionTitle title={title} />
        <RowGroup>
          {currencies.map((currency) => (
            <RateRow
              key={currency}
              currency={currency}
              rate={book.rateOn(today, currency, home)}
              onPress={() => setTyping(currency)}
            />
          ))}
        </RowGroup>
      </>
    );
  const used = foreign.filter((currency) => inUse.has(currency));
  const others = foreign.filter((currency) => !inUse.has(currency));
  return (
    <Screen header={<Header back title={t('rates.title')} />}>
      <Text size="support" tone="muted" testID="rates-intro" className="px-1">
        {t(stale ? 'rates.intro.offline' : `rates.intro.${published}`)}
      </Text>
      <RateUpdateOffer />
      {section(t('rates.inUse'), used)}
      {section(t(used.length > 0 ? 'rates.others' : 'rates.all'), others)}
      {typing && <TypedRateSheet currency={typing} onClose={() => setTyping(undefined)} />}
    </Screen>
  );
}
