import {
  cashMoveOf,
  currenciesOf,
  type Currency,
  fromMinor,
  termsOf,
  toMinor,
  type Transaction,
  type Trip,
  unitRate,
} from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import {
  EmptyState,
  FLOATING_CLEARANCE,
  FloatingButton,
  Money,
  RowGroup,
  Screen,
  SectionTitle,
  SettingsRow,
} from '@/components';
import { EntryRow } from '@/features/entry-list';
import { useHomeCurrency, useToday } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { useFormat } from '@/i18n';
import { Hint } from '../Hint';
import { type TravelScreenProps, useTravelNavigation } from '../navigation';
import { TravelHeader } from '../TravelHeader';
import { useTrip, useTripSummary } from '../trip-data';
import { TripGone } from '../TripGone';
import { CarriedSheet, CarryPicker, LeftoverOffers } from './carrying';
import { CountSheet } from './CountSheet';
import { blankTerms } from './exchange-form';
import { ExchangeSheet } from './ExchangeSheet';
import { exchangeGroupOf, type WalletParts } from './use-cash-entry';
import type { ExchangeStart } from './use-exchange';
import { type WalletAction, WalletCard } from './WalletCard';

type Open =
  | { sheet: 'exchange'; start: ExchangeStart }
  | { sheet: 'count' | 'carry'; currency: Currency }
  | { sheet: 'carried'; entry: Transaction };

function OpenSheet({ open, ...props }: WalletParts & { open: Open; onClose: () => void }) {
  if (open.sheet === 'exchange') return <ExchangeSheet {...props} start={open.start} />;
  if (open.sheet === 'carried') return <CarriedSheet entry={open.entry} onClose={props.onClose} />;
  const wallet = props.summary.wallets.get(open.currency);
  const WalletSheet = open.sheet === 'count' ? CountSheet : CarryPicker;
  return wallet && <WalletSheet {...props} wallet={wallet} />;
}

function History({ trip, summary, onOpen }: WalletParts & { onOpen: ((open: Open) => void) | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useTravelNavigation();
  const moves = summary.entries.filter(cashMoveOf);
  const { cash_rate: stored, home_currency: home } = trip;
  if (moves.length === 0 && !stored) return null;

  function edit(entry: Transaction) {
    const saved = exchangeGroupOf(entry, moves);
    const [exchange, ...companions] = saved;
    if (!exchange) navigation.navigate('Entry', { id: entry.id });
    else if (exchange.cash_move?.startsWith('carry')) onOpen?.({ sheet: 'carried', entry: exchange });
    else
      onOpen?.({
        sheet: 'exchange',
        start: { terms: termsOf(exchange, companions), day: exchange.occurred_on, saved },
      });
  }

  function editStored({ currency, from, to }: NonNullable<Trip['cash_rate']>) {
    const whole = (amount: string, unit: Currency) => ({
      amount: fromMinor(toMinor(amount, unit), unit),
      currency: unit,
    });
    const terms = { ...blankTerms(home, currency), paid: whole(to, home), received: whole(from, currency) };
    onOpen?.({ sheet: 'exchange', start: { terms, day: trip.start_on, stored: true } });
  }

  return (
    <>
      <SectionTitle title={t('wallet.history')} />
      <RowGroup>
        {moves.map((entry) => (
          <EntryRow key={entry.id} dated entry={entry} testID="exchange-row" onPress={edit} />
        ))}
        {stored && (
          <SettingsRow
            icon="swap-horizontal"
            label={t('wallet.first')}
            detail={format.rate(unitRate(stored), stored.currency, home)}
            value={<Money amount={stored.from} currency={stored.currency} />}
            testID="exchange-stored"
            onPress={onOpen && (() => editStored(stored))}
          />
        )}
      </RowGroup>
    </>
  );
}

function TripWallet({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const today = useToday();
  const home = useHomeCurrency();
  const summary = useTripSummary(trip);
  const canChange = useServerSupports('transaction.cash_move');
  const [open, setOpen] = useState<Open | null>(null);
  const header = <TravelHeader title={t('wallet.title')} />;
  if (!summary) return <Screen header={header}>{null}</Screen>;

  const parts = { trip, summary };
  const wallets = [...summary.wallets.values()];
  const foreign = currenciesOf(trip, summary.wallets).filter((currency) => currency !== home);
  const lastUsed = summary.entries.find((entry) => foreign.includes(entry.currency))?.currency;
  const exchange = (paid: Currency, received: Currency) =>
    setOpen({ sheet: 'exchange', start: { terms: blankTerms(paid, received), day: today } });
  const add = {
    label: t('wallet.add'),
    testID: 'exchange-add',
    onPress: () => exchange(home, lastUsed ?? foreign[0] ?? (home === 'USD' ? 'EUR' : 'USD')),
  };
  const act = (currency: Currency) => (action: WalletAction) =>
    action === 'back' ? exchange(currency, home) : setOpen({ sheet: action, currency });

  return (
    <Screen scroll={false} header={header} floating={canChange && wallets.length > 0 && <FloatingButton {...add} />}>
      <ScrollView contentContainerClassName="grow gap-2.5 px-4">
        {wallets.map((wallet) => (
          <WalletCard key={wallet.currency} wallet={wallet} onAction={canChange ? act(wallet.currency) : undefined} />
        ))}
        {canChange ? <LeftoverOffers {...parts} /> : <Hint icon="server-outline" text={t('wallet.oldServer')} />}
        {canChange && wallets.length === 0 && (
          <EmptyState icon="cash-outline" message={t('wallet.empty')} action={add} />
        )}
        <History {...parts} onOpen={canChange ? setOpen : undefined} />
        <View style={{ height: FLOATING_CLEARANCE }} />
      </ScrollView>
      {open && <OpenSheet {...parts} open={open} onClose={() => setOpen(null)} />}
    </Screen>
  );
}

export function WalletScreen({ route: { params } }: TravelScreenProps<'Wallet'>) {
  const trip = useTrip(params.tripId);
  return trip ? <TripWallet trip={trip} /> : <TripGone />;
}
