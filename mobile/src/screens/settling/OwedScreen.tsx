import { type Claim, claimsTotal, friendKey, groupBy } from '@family-ledger/core';
import { type RouteProp, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Header, List, Money, Screen, SectionTitle } from '@/components';
import { NeedsRateMark } from '@/features/sync';
import { useHomeCurrency } from '@/hooks';
import { useClaims } from '@/hooks/settling';
import type { RootRoutes } from '@/navigation/routes';
import { ClaimCard } from './ClaimCard';
import { Themed } from './Themed';

const CONTENT = { paddingHorizontal: 16, paddingBottom: 8 };

/** A friend's heading, or one thing that they owe for. */
type Item = [Claim, ...Claim[]] | Claim;

function FriendHeading({ claims }: { claims: [Claim, ...Claim[]] }) {
  const home = useHomeCurrency();
  const { amount, pending } = claimsTotal(claims, home);
  const total = (
    <View className="items-end">
      {pending < claims.length && <Money size="support" amount={amount} currency={home} testID="owed-total" />}
      <NeedsRateMark count={pending} />
    </View>
  );
  return (
    <View className="pb-2">
      <SectionTitle title={claims[0].name} right={total} />
    </View>
  );
}

const renderItem = ({ item }: { item: Item }) =>
  Array.isArray(item) ? <FriendHeading claims={item} /> : <ClaimCard claim={item} />;

const keyOf = (item: Item) => (Array.isArray(item) ? friendKey(item[0].name) : `${item.purchase.id}/${item.name}`);

export function OwedScreen() {
  const { t } = useTranslation();
  const { tripId } = useRoute<RouteProp<RootRoutes, 'Owed'>>().params ?? {};
  const claims = useClaims(tripId);
  const items = useMemo(
    () =>
      claims && [...groupBy(claims, ({ name }) => friendKey(name)).values()].flatMap((own): Item[] => [own, ...own]),
    [claims],
  );
  return (
    <Themed tripId={tripId}>
      <Screen scroll={false} testID="owed" header={<Header back title={t('settling.friends.title')} />}>
        {items?.length === 0 ? (
          <EmptyState icon="checkmark-done" message={t('settling.friends.empty')} />
        ) : (
          <List
            data={items}
            tabIndex={0}
            keyExtractor={keyOf}
            getItemType={(item) => (Array.isArray(item) ? 'friend' : 'claim')}
            renderItem={renderItem}
            contentContainerStyle={CONTENT}
          />
        )}
      </Screen>
    </Themed>
  );
}
