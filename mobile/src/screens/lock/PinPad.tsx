import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { HardwareKeys, Icon, Text, Touchable, useClearOfToasts } from '@/components';
import { tapFeedback } from '@/services/device/haptics';

const ROWS = ['123', '456', '789'];

interface PinPadProps {
  title: string;
  hint?: string;
  error?: string;
  /** How many dots to draw, and how many of them are filled. */
  places: number;
  filled: number;
  disabled?: boolean;
  /** Takes the empty place beside 0. */
  corner?: ReactNode;
  onDigit: (digit: string) => void;
  onErase: () => void;
  onEnter?: () => void;
}

function Dots({ places, filled }: Pick<PinPadProps, 'places' | 'filled'>) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('lock.digitsEntered', { count: filled })} className="h-4 flex-row gap-4">
      {Array.from({ length: places }, (_, place) => (
        <View
          key={place}
          className={`h-4 w-4 rounded-full border-2 ${place < filled ? 'border-accent bg-accent' : 'border-muted'}`}
        />
      ))}
    </View>
  );
}

export function PinPad({ title, hint, error, disabled, corner, onDigit, onErase, onEnter, ...dots }: PinPadProps) {
  const { t } = useTranslation();
  useClearOfToasts(true);
  const side = useWindowDimensions().height < 700 ? 54 : 72;
  const size = { width: side, height: side };

  function typed(name: string): boolean {
    const key = name.normalize('NFKC');
    const action = /^\d$/.test(key) ? () => onDigit(key) : { Backspace: onErase, Enter: onEnter }[key];
    if (!disabled) action?.();
    return action !== undefined;
  }

  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={disabled}
      testID={`pin-${digit}`}
      style={size}
      className="items-center justify-center rounded-full border border-line bg-card web:touch-manipulation"
      onPress={() => {
        tapFeedback();
        onDigit(digit);
      }}
    >
      <Text size="headline" tone={disabled ? 'muted' : 'ink'} selectable={false} allowFontScaling={false}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View className="items-center gap-3">
      <Text bold size="title" role="heading" className="pb-2 text-center">
        {title}
      </Text>
      <Dots {...dots} />
      <Text
        size="support"
        tone={error ? 'danger' : 'muted'}
        aria-live="polite"
        testID="pin-message"
        className="min-h-9 text-center"
      >
        {error ?? hint}
      </Text>
      {ROWS.map((row) => (
        <View key={row} className="flex-row gap-6">
          {[...row].map(digitKey)}
        </View>
      ))}
      <View className="flex-row gap-6">
        <View style={size} className="items-center justify-center">
          {corner}
        </View>
        {digitKey('0')}
        <Touchable
          aria-label={t('kit.keys.backspace')}
          testID="pin-erase"
          style={size}
          className="items-center justify-center rounded-full"
          onPress={onErase}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
      <HardwareKeys onKey={typed} />
    </View>
  );
}
