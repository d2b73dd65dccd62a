import { type Holding, isHeld, largestFirst, type NetWorth, totalsByKind, valuationDay } from '@family-ledger/core';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Money, RowGroup, SectionTitle } from '@/components';
import { NeedsRateMark } from '@/features/sync';
import { useHomeCurrency, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { AccountRow } from './AccountRow';

/** The accounts as they stood in one month, by kind. Archived ones that hold nothing are put away at the end. */
export function AccountGroups({ worth: { month, holdings } }: { worth: NetWorth }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const day = valuationDay(month, useToday());
  const [showsClosed, setShowsClosed] = useState(false);
  const closed = holdings.filter((holding) => !isHeld(holding));
  const rows = (group: Holding[]) => (
    <RowGroup>
      {[...group]
        .sort(
          (a, b) => largestFirst(a.value ?? 0n, b.value ?? 0n) || format.compareNames(a.account.name, b.account.name),
        )
        .map((holding) => (
          <AccountRow key={holding.account.id} holding={holding} day={day} />
        ))}
    </RowGroup>
  );
  return (
    <>
      {totalsByKind(holdings.filter(isHeld)).map(({ kind, amount, pending, holdings: group }) => (
        <Fragment key={kind}>
          <SectionTitle
            title={t(`assets.groups.${kind}`)}
            right={
              <View className="items-end">
                <Money size="support" share={0.6} amount={amount} currency={home} testID={`assets-subtotal-${kind}`} />
                <NeedsRateMark count={pending} />
              </View>
            }
          />
          {rows(group)}
        </Fragment>
      ))}
      {closed.length > 0 && (
        <Button
          small
          variant="quiet"
          icon={showsClosed ? 'chevron-up' : 'chevron-down'}
          aria-expanded={showsClosed}
          label={t('assets.archivedCount', { count: closed.length })}
          testID="assets-archived"
          onPress={() => setShowsClosed(!showsClosed)}
        />
      )}
      {closed.length > 0 && showsClosed && rows(closed)}
    </>
  );
}
