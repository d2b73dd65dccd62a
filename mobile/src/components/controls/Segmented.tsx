import { View } from 'react-native';

import { Text } from '../base/Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function Segmented<Value>({ label, options, value, onChange, className = '' }: SegmentedProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-tile border border-line bg-card ${className}`}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const look = chosen ? 'border-accent bg-accent-wash' : 'border-transparent';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px]"
          >
            <View className={`grow items-center justify-center rounded-[11px] border px-1 ${look}`}>
              <Text bold size="support" tone={chosen ? 'accentText' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
