import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../controls/Touchable';

export interface FieldProps {
  label: string;
  /** For a field whose purpose is plain to see. Screen readers still hear the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function ErrorText({ children }: { children: string | undefined }) {
  if (!children) return null;
  return (
    <Text role="alert" aria-live="polite" size="support" tone="danger">
      {children}
    </Text>
  );
}

export function Field({ label, hideLabel, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5 pt-1">
      {!hideLabel && (
        <Text bold size="support" tone="muted">
          {label}
        </Text>
      )}
      {children}
      <ErrorText>{error}</ErrorText>
      {hint && !error ? (
        <Text size="support" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const inputBox = (error: string | undefined, focused = false): string =>
  `min-h-[50px] flex-row items-center gap-2 rounded-input border bg-card px-3.5 ${
    error ? 'border-danger' : focused ? 'border-accent' : 'border-line'
  }`;

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  onPress: () => void;
  testID?: string;
}

/** Looks like an input, and opens a picker. */
export function SelectField({ value, placeholder, leading, onPress, testID, ...field }: SelectFieldProps) {
  return (
    <Field {...field}>
      <Touchable
        aria-label={[field.label, value ?? placeholder].filter(Boolean).join(', ')}
        testID={testID}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={inputBox(field.error)}
      >
        {leading}
        <Text tone={value ? 'ink' : 'muted'} className="min-w-0 flex-1 py-2">
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
    </Field>
  );
}

interface PickerFieldProps extends Omit<SelectFieldProps, 'onPress'> {
  picker: (sheet: { title: string; onClose: () => void }) => ReactNode;
}

/** A SelectField that opens and closes its own picker. */
export function PickerField({ picker, ...field }: PickerFieldProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField {...field} onPress={() => setOpen(true)} />
      {open && picker({ title: field.label, onClose: () => setOpen(false) })}
    </>
  );
}
