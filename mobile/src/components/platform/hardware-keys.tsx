import { TextInput } from 'react-native';

export interface HardwareKeysProps {
  /** Gets the key's name as the DOM spells it, and says whether it was used. */
  onKey: (key: string) => boolean;
}

/** iOS hands an attached keyboard's keys only to a focused field, so this is one that shows nothing. */
export function HardwareKeys({ onKey }: HardwareKeysProps) {
  return (
    <TextInput
      aria-hidden
      autoFocus
      caretHidden
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      value=""
      className="absolute h-px w-px opacity-0"
      onKeyPress={({ nativeEvent: { key } }) => key !== 'Enter' && onKey(key)}
      onSubmitEditing={() => onKey('Enter')}
    />
  );
}
