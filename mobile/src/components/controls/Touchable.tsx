import { Pressable, type PressableProps } from 'react-native';

import { noteTap } from '../overlays/TapShield';

export type TouchableProps = PressableProps;

/** A button with no look of its own, which dims while it is pressed. */
export function Touchable({ className = '', onPress, ...pressable }: TouchableProps) {
  const press: PressableProps['onPress'] = (event) => {
    noteTap(event);
    onPress?.(event);
  };
  return (
    <Pressable role="button" {...pressable} onPress={onPress && press} className={`active:opacity-60 ${className}`} />
  );
}
