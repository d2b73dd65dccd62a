import type { CardSpend, Currency } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { memoByValue, Money, Text, Touchable } from '@/components';
import { GoalBar, useGoalWords } from '@/features/cards';
import { useSpokenTotal } from '@/features/charts';
import { NeedsRateMark } from '@/features/sync';
import { useFormat } from '@/i18n';

interface CycleBarProps {
  spend: CardSpend;
  currency: Currency;
}

/** A card's spending in one cycle, against its goal if it has one. */
export const CycleBar = memoByValue(function CycleBar({ spend, currency }: CycleBarProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const spoken = useSpokenTotal(currency);
  const { card, cycle, spent, goal, progress } = spend;
  const words = useGoalWords(spend);
  const over = spend.standing?.state === 'over';
  const facts = { name: card.name, spent: spoken(spent), date: format.monthDay(cycle.to) };
  const percent = progress && format.percent(progress.percent);
  return (
    <Touchable
      aria-label={
        percent
          ? t('home.cycle.spokenWithGoal', { ...facts, percent, goal: format.money(goal, currency) })
          : t('home.cycle.spoken', facts)
      }
      accessibilityHint={words?.text}
      onPress={() => navigation.navigate('Card', { id: card.id, cycle: cycle.month })}
      className="min-h-11 justify-center gap-0.5 py-1"
    >
      <View className="flex-row items-baseline gap-1.5">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
          <Text size="support" numberOfLines={1} className="max-w-full">
            {card.name}
          </Text>
          <Text size="caption" tone="muted">
            {t('home.cycle.closes', { date: facts.date })}
          </Text>
        </View>
        <Money
          amount={spent.amount}
          currency={currency}
          size="support"
          tone={over ? 'danger' : 'ink'}
          testID="cycle-spent"
        />
        {percent && (
          <Text tabular size="caption" tone={words?.tone} testID="cycle-percent">
            {percent}
          </Text>
        )}
      </View>
      {words && (
        <View className="flex-row items-center gap-2">
          <View className="min-w-[40%] flex-1">
            <GoalBar spend={spend} />
          </View>
          <Text
            tabular
            size="caption"
            tone={words.tone}
            testID="cycle-standing"
            className="min-w-[38%] shrink text-right"
          >
            {words.text}
          </Text>
        </View>
      )}
      <NeedsRateMark count={spent.pending} />
    </Touchable>
  );
});
