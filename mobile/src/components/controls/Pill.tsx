import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'children'> {
  /** A pill that is only an icon needs an `aria-label`. */
  label: string | undefined;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
  selected?: boolean;
}

/** Drawn 36 high inside a 44-point target. */
export function Pill({ label, icon, leading, trailingIcon, selected, className = '', ...touch }: PillProps) {
  const tone = touch.disabled ? 'muted' : selected ? 'accentText' : 'ink';
  const look = selected ? 'border-accent bg-accent-wash' : 'border-line';
  return (
    <Touchable {...touch} className={`min-h-11 min-w-11 max-w-full justify-center ${className}`}>
      <View className="rounded-full bg-card">
        <View className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${look}`}>
          {leading}
          {icon && <Icon name={icon} size={15} tone={tone} />}
          {label !== undefined && (
            <Text bold size="support" tone={tone} numberOfLines={1} className="shrink">
              {label}
            </Text>
          )}
          {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
        </View>
      </View>
    </Touchable>
  );
}
