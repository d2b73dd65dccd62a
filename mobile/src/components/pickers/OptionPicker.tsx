import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconTile, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../controls/Touchable';
import { Sheet, type SheetProps } from '../overlays/Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  testID?: string;
}

/** Every picker is open while rendered. Choosing calls `onPick`, then `onClose`. */
export interface PickerProps<Value> {
  value: Value | undefined;
  onPick: (value: Value) => void;
  onClose: () => void;
  title?: string;
}

export const picking =
  <Value,>({ onPick, onClose }: Pick<PickerProps<Value>, 'onPick' | 'onClose'>) =>
  (value: Value) => {
    onPick(value);
    onClose();
  };

export const chosenLook = (chosen: boolean) => (chosen ? 'border-accent bg-accent-wash' : 'border-transparent');

interface OptionPickerProps<Value> extends PickerProps<Value>, Pick<SheetProps, 'top' | 'footer' | 'tall'> {
  title: string;
  options: readonly Option<Value>[];
  /** Shown in place of an empty list. */
  emptyText?: string;
}

export function OptionPicker<Value>({ options, value, onPick, emptyText, ...sheet }: OptionPickerProps<Value>) {
  const pick = picking({ onPick, onClose: sheet.onClose });
  return (
    <Sheet {...sheet}>
      {options.length === 0 ? (
        <Text tone="muted" className="py-8 text-center">
          {emptyText}
        </Text>
      ) : (
        <View role="radiogroup" aria-label={sheet.title} className="-mx-2">
          {options.map((option) => (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              testID={option.testID}
              onPress={() => pick(option.value)}
              className={`min-h-[52px] flex-row items-center gap-3 rounded-tile border px-2.5 py-1.5 ${chosenLook(option.value === value)}`}
            >
              {option.icon ? <IconTile name={option.icon} /> : option.leading}
              <View className="flex-1">
                <Text>{option.label}</Text>
                {option.detail ? (
                  <Text size="caption" tone="muted">
                    {option.detail}
                  </Text>
                ) : null}
              </View>
              {option.value === value && <Icon name="checkmark" tone="accentText" />}
            </Touchable>
          ))}
        </View>
      )}
    </Sheet>
  );
}
