import { Pressable, type PressableProps } from 'react-native';

export type TouchableProps = PressableProps;

/** A button with no look of its own, which dims while it is pressed. */
export function Touchable({ className = '', ...pressable }: TouchableProps) {
  return <Pressable role="button" {...pressable} className={`active:opacity-60 ${className}`} />;
}
