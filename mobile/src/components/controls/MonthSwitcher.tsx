import { addMonths, type Month, periodOf, periodRange } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useToday } from '@/hooks/today';
import { useFormat } from '@/i18n';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { MonthPicker } from '../pickers/MonthPicker';
import { picking } from '../pickers/OptionPicker';
import { useTextScale } from '../platform/text-scale';
import { Button } from './Button';
import { Stepper } from './Stepper';
import { Touchable } from './Touchable';

/** Room for the longest month's title, so that the arrows stay under the finger. */
const TITLE_WIDTH = { spelledOut: 160, brief: 122 };
const LEAST_WINDOW_TO_SPELL_OUT = 375;
const ARROWS_WIDTH = 80;

interface MonthSwitcherProps {
  month: Month;
  /** Months that do not start on the 1st show their dates. */
  startDay?: number;
  onChange: (month: Month) => void;
}

/** The arrows step by a month, and the title opens a picker. */
export function MonthSwitcher({ month, startDay = 1, onChange }: MonthSwitcherProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = periodOf(useToday(), startDay);
  const textScale = useTextScale();
  const isWide = useWindowDimensions().width >= LEAST_WINDOW_TO_SPELL_OUT * textScale;
  const spelledOut = isWide && format.language === 'en';
  const width = TITLE_WIDTH[spelledOut ? 'spelledOut' : 'brief'] * textScale + ARROWS_WIDTH;
  const [open, setOpen] = useState(false);
  const picker = { onPick: onChange, onClose: () => setOpen(false) };
  const { from, to } = periodRange(month, startDay);
  return (
    <View className="-ml-3 shrink" style={{ width }}>
      <Stepper
        name="month"
        previousLabel={t('kit.previousMonth')}
        nextLabel={t('kit.nextMonth')}
        onStep={(step) => onChange(addMonths(month, step))}
      >
        <Touchable
          accessibilityHint={t('kit.chooseMonth')}
          testID="month-choose"
          onPress={() => setOpen(true)}
          className="min-h-11 justify-center"
        >
          <View className="flex-row items-center justify-center gap-1">
            <Text bold size="title" role="heading" testID="month-title" className="shrink text-center">
              {spelledOut ? format.month(month) : format.briefMonth(month)}
            </Text>
            <Icon name="caret-down" size={10} tone="muted" />
          </View>
          {startDay > 1 && (
            <Text size="tiny" tone="muted" testID="month-dates" className="text-center">
              {format.monthDayRange(from, to)}
            </Text>
          )}
        </Touchable>
      </Stepper>
      {open && (
        <MonthPicker
          {...picker}
          title={t('kit.chooseMonth')}
          value={month}
          near={month}
          footer={
            <Button
              variant="secondary"
              label={t('ledger.thisMonth')}
              testID="month-current"
              onPress={() => picking(picker)(thisMonth)}
            />
          }
        />
      )}
    </View>
  );
}
