import { type CalendarDay, type Currency, type Day, dayOfMonth, type Minor, monthOf } from '@family-ledger/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure, Icon, Text, type TextTone, Touchable } from '@/components';
import { chosenLook } from '@/components/pickers/OptionPicker';
import { useFormat } from '@/i18n';

/** A seventh of the card's inside, with the padding that the calendar does without. */
const CELL_SHARE = 0.147;

export const NoSpendingMark = () => <Icon name="leaf" size={12} tone="good" />;

export const UpcomingMark = () => <View className="h-1.5 w-1.5 rounded-full border border-accent-text" />;

interface DayCellProps {
  figures: CalendarDay;
  home: Currency;
  isToday: boolean;
  chosen: boolean;
  /** In a month that runs over two calendar months, the 1st gives its month's name. */
  namesMonth: boolean;
  /** The trips that the day is on, for a screen reader. */
  trips: string;
  /** Room kept at the foot for the week's trips. */
  footRoom: number;
  onPress: (day: Day) => void;
}

export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { figures, home, isToday, chosen, namesMonth, trips, footRoom, onPress } = props;
  const { day, expense, income, net, upcoming, approximate, noSpending } = figures;
  const { t } = useTranslation();
  const format = useFormat();
  const spoken = [
    format.dayHeading(day),
    trips,
    expense.amount !== 0n && `${t('common.expense')} ${format.money(expense.amount, home)}`,
    income.amount !== 0n && `${t('common.income')} ${format.money(income.amount, home)}`,
    approximate && t('common.approximate'),
    net.pending > 0 && t('common.needRate', { count: net.pending }),
    noSpending && t('ledger.calendar.noSpending'),
    upcoming && t('common.upcoming'),
  ];
  const figure = (amount: Minor, tone: TextTone, signed: boolean) =>
    amount !== 0n && (
      <Figure
        bold={false}
        size="tiny"
        tone={tone}
        share={CELL_SHARE}
        shorten={() => format.shortAmount(amount, home, { signed })}
      >
        {format.amount(amount, home, { signed })}
      </Figure>
    );
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={spoken.filter(Boolean).join(', ')}
      testID={`calendar-${day}`}
      onPress={() => onPress(day)}
      className={`min-w-0 flex-1 items-center rounded-input border pt-0.5 ${chosenLook(chosen)}`}
      style={{ paddingBottom: footRoom }}
    >
      <View
        className={`min-h-5 min-w-5 items-center justify-center rounded-full px-1 ${isToday ? 'bg-accent' : 'bg-transparent'}`}
      >
        <Text bold size="caption" tone={isToday ? 'onAccent' : 'ink'} maxFontSizeMultiplier={1.2}>
          {namesMonth ? format.shortMonth(monthOf(day)) : dayOfMonth(day)}
        </Text>
        {upcoming && (
          <View className="absolute -right-1 top-0.5">
            <UpcomingMark />
          </View>
        )}
      </View>
      <View className="min-h-7 items-center">
        {figure(expense.amount, upcoming ? 'accentText' : 'muted', false)}
        {figure(income.amount, 'good', true)}
        {net.pending > 0 && <Icon name="alert-circle-outline" size={12} tone="nearText" />}
        {noSpending && <NoSpendingMark />}
      </View>
    </Touchable>
  );
});
