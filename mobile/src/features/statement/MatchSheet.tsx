import type { Transaction } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { BilledSheet } from './BilledSheet';
import { useStatementChecks } from './checks';
import { StatementRow } from './StatementRow';

const MOST_SHOWN = 3;

export interface LookAlikes {
  /** What the charge may be the bill for, likeliest first. */
  matches: Transaction[];
  /** Already counted at this amount. */
  counted: Transaction | undefined;
}

interface MatchSheetProps extends LookAlikes {
  charge: Transaction;
  onMatched: () => void;
  onAddAnyway: () => void;
  onClose: () => void;
}

/** Offers to take a new charge as the bill for an entry that is already logged. */
export function MatchSheet({ charge, matches, counted, onMatched, onAddAnyway, onClose }: MatchSheetProps) {
  const { t } = useTranslation();
  const { check, moveToCard } = useStatementChecks();
  const [billing, setBilling] = useState<Transaction | null>(null);
  // A charge typed in the local currency, at our own rate, does not yet say what the card billed.
  const billed =
    charge.currency === charge.home_currency || charge.rate?.source === 'manual' ? charge.home_amount : null;

  async function match(entry: Transaction) {
    if (billed === null) setBilling(entry);
    else if (await check(entry, billed, charge.card_id)) onMatched();
  }

  async function keep(entry: Transaction) {
    const newCardId = entry.card_id === null ? charge.card_id : null;
    if (newCardId === null || (await moveToCard(entry, newCardId))) onMatched();
  }

  if (billing) {
    return <BilledSheet entry={billing} cardId={charge.card_id} onClose={() => setBilling(null)} onSaved={onMatched} />;
  }
  return (
    <Sheet
      title={t('travel.statement.matchTitle')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t('travel.statement.addAnyway')}
          testID="match-decline"
          onPress={onAddAnyway}
        />
      }
    >
      <Text size="support" tone="muted">
        {t(matches.length > 0 ? 'travel.statement.matchMessage' : 'travel.statement.countedMessage')}
      </Text>
      {matches.slice(0, counted ? MOST_SHOWN - 1 : MOST_SHOWN).map((entry) => (
        <StatementRow
          key={entry.id}
          entry={entry}
          onPress={match}
          below={
            <View className="px-4 pb-3">
              <Button small label={t('travel.statement.match')} testID="match-accept" onPress={() => match(entry)} />
            </View>
          }
        />
      ))}
      {counted && (
        <StatementRow
          entry={counted}
          onPress={null}
          below={
            <View className="px-4 pb-3">
              <Button
                small
                variant={matches.length > 0 ? 'secondary' : 'primary'}
                label={t('travel.statement.counted')}
                testID="match-counted"
                onPress={() => keep(counted)}
              />
            </View>
          }
        />
      )}
    </Sheet>
  );
}
