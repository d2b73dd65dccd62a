import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Fills its parent, less the keyboard. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }} pointerEvents="box-none">
      {children}
    </KeyboardAvoidingView>
  );
}

/** Keeps the focused field and its error in view. */
export function FormScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={120} keyboardShouldPersistTaps="handled" {...props} />;
}
