import { decimalsOf, OPERATORS, type CalculatorKey, type Currency } from '@family-ledger/core';
import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { tapFeedback } from '@/services/device/haptics';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Concealed, useTopLayer } from '../overlays/layers';
import { useClearOfToasts } from '../overlays/Toast';
import { HardwareKeys } from '../platform/hardware-keys';
import { Touchable } from './Touchable';

const NAMES = {
  '÷': 'divide',
  '×': 'times',
  '−': 'minus',
  '+': 'plus',
  '.': 'point',
  backspace: 'backspace',
} as const;

const TYPED: Record<string, CalculatorKey> = {
  '/': '÷',
  '*': '×',
  x: '×',
  '-': '−',
  '+': '+',
  '.': '.',
  ',': ',',
  Backspace: 'backspace',
  Delete: 'clear',
};

const isNamed = (key: string): key is keyof typeof NAMES => key in NAMES;
const keyTyped = (name: string) => (/^\d$/.test(name) ? (name as CalculatorKey) : TYPED[name]);

interface KeypadProps {
  currency: Currency;
  /** Keep it stable, and a key press redraws only the amount. */
  onKey: (key: CalculatorKey, from?: 'keyboard') => void;
  /** Enter on a hardware keyboard. */
  onSubmit?: () => void;
  keySize?: number;
}

function AttachedKeyboard({ onKey, onSubmit }: Pick<KeypadProps, 'onKey' | 'onSubmit'>) {
  const uncovered = useTopLayer();
  const handle = (name: string) => {
    const key = keyTyped(name.normalize('NFKC'));
    if (key) onKey(key, 'keyboard');
    else if (name === 'Enter') onSubmit?.();
    return Boolean(key) || name === 'Enter';
  };
  return uncovered ? <HardwareKeys onKey={handle} /> : null;
}

function Key({ name, size, onKey }: { name: CalculatorKey; size: number; onKey: KeypadProps['onKey'] }) {
  const { t } = useTranslation();
  const operator = OPERATORS.some((sign) => sign === name);
  const press = (key: CalculatorKey) => {
    tapFeedback();
    onKey(key);
  };
  return (
    <Touchable
      testID={`key-${isNamed(name) ? NAMES[name] : name}`}
      aria-label={isNamed(name) ? t(`kit.keys.${NAMES[name]}`) : name}
      onPress={() => press(name)}
      onLongPress={name === 'backspace' ? () => press('clear') : undefined}
      className="flex-1 items-center py-1 web:touch-manipulation"
    >
      <View
        className={`items-center justify-center rounded-full border border-line ${operator ? 'bg-accent-wash' : 'bg-card'}`}
        style={{ width: size, height: size }}
      >
        {name === 'backspace' ? (
          <Icon name="backspace-outline" size={22} />
        ) : (
          <Text bold size="figure" tone={operator ? 'accentText' : 'ink'} selectable={false} allowFontScaling={false}>
            {name}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export const Keypad = memo(function Keypad({ currency, onKey, onSubmit, keySize = 64 }: KeypadProps) {
  useClearOfToasts(!useContext(Concealed));
  const rows: CalculatorKey[][] = [
    ['7', '8', '9', '÷'],
    ['4', '5', '6', '×'],
    ['1', '2', '3', '−'],
    [decimalsOf(currency) ? '.' : '00', '0', 'backspace', '+'],
  ];
  return (
    <View>
      {rows.map((keys, row) => (
        <View key={row} className="flex-row">
          {keys.map((name) => (
            <Key key={name} name={name} size={keySize} onKey={onKey} />
          ))}
        </View>
      ))}
      <AttachedKeyboard onKey={onKey} onSubmit={onSubmit} />
    </View>
  );
});
