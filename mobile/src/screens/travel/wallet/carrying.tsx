import {
  carryEntries,
  currenciesOf,
  nextCashId,
  type Transaction,
  type Trip,
  tripsByStatus,
  type Wallet,
} from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { Button, OptionPicker, Sheet, Text, useCommit } from '@/components';
import { useEntry, useRates, useRemove, useToday, useTrips } from '@/hooks';
import { useFormat } from '@/i18n';
import { Hint } from '../Hint';
import { useTravelNavigation } from '../navigation';
import { useTripSummary } from '../trip-data';
import { asWritten, useCashEntry, type WalletParts } from './use-cash-entry';

/** How many of the latest closed trips are looked through for leftover cash. */
const MOST_EARLIER_TRIPS = 6;

/** Gives the function that moves all of a wallet's cash into another trip. */
function useCarry() {
  const { t } = useTranslation();
  const commit = useCommit();
  const today = useToday();
  const newEntry = useCashEntry();
  const { book } = useRates();
  return ({ trip, summary }: WalletParts, wallet: Wallet, next: Trip) => {
    const base = { ...newEntry(trip, today), id: nextCashId([trip.id, 'carry', wallet.currency], summary.entries) };
    return commit(asWritten(carryEntries(base, wallet, next, book)), t('wallet.carry.done', { name: next.name }));
  };
}

export function CarryPicker({ wallet, onClose, ...from }: WalletParts & { wallet: Wallet; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useTravelNavigation();
  const carry = useCarry();
  const { active, planned } = tripsByStatus(useTrips(), useToday());
  const trips = [...active, ...planned].filter(({ id }) => id !== from.trip.id);
  function planTrip() {
    onClose();
    navigation.navigate('TripForm');
  }
  return (
    <OptionPicker<Trip>
      title={t('wallet.carry.title')}
      top={
        <Text size="support" tone="muted">
          {t('wallet.carry.about', { amount: format.money(wallet.left, wallet.currency) })}
        </Text>
      }
      options={trips.map((trip) => ({
        value: trip,
        label: trip.name,
        detail: format.dateRange(trip.start_on, trip.end_on),
        icon: 'airplane-outline',
        testID: 'carry-trip',
      }))}
      emptyText={t('wallet.carry.noTrips')}
      footer={trips.length === 0 && <Button variant="secondary" label={t('travel.list.new')} onPress={planTrip} />}
      value={undefined}
      onPick={(next) => void carry(from, wallet, next)}
      onClose={onClose}
    />
  );
}

function Leftovers({ earlier, into }: { earlier: Trip; into: WalletParts }) {
  const { t } = useTranslation();
  const format = useFormat();
  const carry = useCarry();
  const summary = useTripSummary(earlier);
  if (!summary) return null;
  const wanted = currenciesOf(into.trip, into.summary.wallets);
  return [...summary.wallets.values()]
    .filter(({ currency, left }) => left > 0n && wanted.includes(currency))
    .map((wallet) => (
      <Hint
        key={wallet.currency}
        icon="arrow-redo-outline"
        text={t('wallet.carry.offer', { name: earlier.name, amount: format.money(wallet.left, wallet.currency) })}
        testID="carry-offer"
        onPress={() => void carry({ trip: earlier, summary }, wallet, into.trip)}
      />
    ));
}

/** Offers what is left of this trip's currencies from earlier trips. */
export function LeftoverOffers(into: WalletParts) {
  const { closed } = tripsByStatus(useTrips(), useToday());
  if (closed.includes(into.trip)) return null;
  return closed.slice(0, MOST_EARLIER_TRIPS).map((trip) => <Leftovers key={trip.id} earlier={trip} into={into} />);
}

/** A carry has nothing to edit. Taking it back deletes its entry in both trips. */
export function CarriedSheet({ entry, onClose }: { entry: Transaction; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const commit = useCommit();
  const remove = useRemove();
  const other = useEntry(entry.cash_move_of ?? undefined);
  async function takeBack() {
    const halves = other ? [entry, other.entry] : [entry];
    if (await commit(() => remove(asWritten(halves)), t('wallet.deleted'))) onClose();
  }
  return (
    <Sheet
      title={t(entry.cash_move === 'carry_in' ? 'wallet.moves.carry_in' : 'wallet.moves.carry_out')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('wallet.carry.takeBack')}
          disabled={other === undefined}
          testID="carry-delete"
          onPress={takeBack}
        />
      }
    >
      <Text tone="muted">
        {t('wallet.carry.takeBackAbout', { amount: format.money(entry.amount, entry.currency) })}
      </Text>
    </Sheet>
  );
}
