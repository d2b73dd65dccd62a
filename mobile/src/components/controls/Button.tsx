import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { ActivityIndicator } from 'react-native';

import { FLOATING_SHADOW, useColors } from '@/theme';
import { Icon, type IconName } from '../base/Icon';
import { Text, type TextTone } from '../base/Text';
import { Touchable, type TouchableProps } from './Touchable';

const frame = tva({
  base: 'flex-row items-center justify-center gap-2 border border-transparent px-4 py-2',
  variants: {
    variant: {
      primary: 'bg-accent',
      secondary: 'border-line bg-card',
      quiet: '',
      danger: 'border-line bg-card',
      destructive: 'bg-danger',
      disabled: 'bg-line',
    },
    small: { true: 'min-h-11 rounded-full', false: 'min-h-[52px] rounded-tile' },
  },
});

const TONES = {
  primary: 'onAccent',
  secondary: 'ink',
  quiet: 'accentText',
  danger: 'danger',
  destructive: 'card',
  disabled: 'muted',
} satisfies Record<string, TextTone>;

interface LabelledProps extends Omit<TouchableProps, 'children'> {
  label: string;
}

interface ButtonProps extends LabelledProps {
  variant?: Exclude<keyof typeof TONES, 'disabled'>;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
}

export function Button({ label, variant = 'primary', icon, small = false, busy, className, ...touch }: ButtonProps) {
  const look = touch.disabled ? 'disabled' : variant;
  const tone = TONES[look];
  const color = useColors()[tone];
  return (
    <Touchable
      aria-busy={busy}
      {...touch}
      disabled={touch.disabled || busy}
      className={frame({ variant: look, small, class: className })}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Text bold size={small ? 'support' : 'row'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends LabelledProps {
  icon: IconName;
  tone?: TextTone;
}

export function IconButton({ icon, label, tone, className = '', ...touch }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...touch}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} size={22} tone={touch.disabled ? 'line' : tone} />
    </Touchable>
  );
}

/** What a list leaves free at its end, so that the floating button never covers the last row. */
export const FLOATING_CLEARANCE = 88;

/** Goes in a Screen's `floating` slot. */
export function FloatingButton({ label, icon = 'add', ...touch }: LabelledProps & { icon?: IconName }) {
  return (
    <Touchable
      {...touch}
      className="min-h-[52px] flex-row items-center gap-1.5 rounded-full bg-accent pl-4 pr-5"
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      <Icon name={icon} size={22} tone="onAccent" />
      <Text bold tone="onAccent">
        {label}
      </Text>
    </Touchable>
  );
}
