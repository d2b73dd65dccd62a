import { useState } from 'react';

import { type Option, OptionPicker, SettingsRow } from '@/components';

interface ChoiceRowProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onPick: (value: Value) => void;
  testID?: string;
}

export function ChoiceRow<Value>({ label, testID, ...picker }: ChoiceRowProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = picker.options.find(({ value }) => value === picker.value);
  return (
    <>
      <SettingsRow label={label} value={chosen?.label} testID={testID} onPress={() => setOpen(true)} />
      {open && <OptionPicker {...picker} title={label} onClose={() => setOpen(false)} />}
    </>
  );
}
