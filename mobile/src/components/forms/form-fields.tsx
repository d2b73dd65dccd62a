import { parseAmount, type MoneyKind } from '@family-ledger/core';
import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { useEffect, useRef, useState } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type UseControllerProps,
  type Path,
} from 'react-hook-form';

import { useFormat } from '@/i18n';
import { AmountField, type AmountFieldProps } from './AmountField';
import { TextField, type TextFieldProps } from './TextField';

/**
 * A form over one of core's classes, checked by the same rules as the backend. Error messages are core's codes. Save
 * its values beside `opened`, so that only what the member changed is written.
 */
export function useEntityForm<Row extends FieldValues>(model: new () => Row, initial: Partial<Row> = {}) {
  const [opened] = useState<Row>(() => ({ ...new model(), ...initial }));
  const form = useForm<Row>({
    defaultValues: opened as DefaultValues<Row>,
    resolver: classValidatorResolver(model, {}, { mode: 'sync', raw: true }),
  });
  return { ...form, opened };
}

interface Bound<Row extends FieldValues> {
  control: Control<Row>;
  name: Path<Row>;
}

/** One field's value, setter and translated error, for binding a picker. An error of type `text` is already a sentence. */
export function useField<Row extends FieldValues, Name extends Path<Row>>(bound: UseControllerProps<Row, Name>) {
  const format = useFormat();
  const { field, fieldState } = useController(bound);
  const { error } = fieldState;
  return { ...field, error: error && (error.type === 'text' ? error.message : format.error(error.message)) };
}

type Unbound<Props> = Omit<Props, 'value' | 'onChangeText' | 'error' | 'ref'>;

export function FormTextField<Row extends FieldValues>(props: Bound<Row> & Unbound<TextFieldProps>) {
  const { control, name, ...field } = props;
  const { value, onChange, error, ref } = useField({ control, name });
  return <TextField {...field} ref={ref} value={value ?? ''} onChangeText={onChange} error={error} />;
}

interface FormAmountProps extends Unbound<AmountFieldProps> {
  kind?: MoneyKind;
  /** What the form holds while the field is empty. The default makes it required. */
  whenEmpty?: string | null;
  /** Hears the text as it is typed, with any sign. */
  onTyped?: (text: string) => void;
}

/** The form holds a decimal string, or, while the text cannot be read, a value that fails the entity's check. */
export function FormAmountField<Row extends FieldValues>(props: Bound<Row> & FormAmountProps) {
  const { control, name, kind = 'entry', whenEmpty = '', onTyped, ...field } = props;
  const format = useFormat();
  const { value, onChange, error, ref } = useField({ control, name });
  const [text, setText] = useState(() => (value && value !== whenEmpty ? format.amount(value, field.currency) : ''));
  const read = (typed: string) => (typed.trim() ? parseAmount(typed, field.currency, kind) : null);
  const heldFor = (typed: string) => read(typed)?.value ?? read(typed)?.error ?? whenEmpty;
  const problem = read(text)?.error;

  // The same text reads differently once the currency changes.
  const readIn = useRef(field.currency);
  useEffect(() => {
    if (readIn.current === field.currency) return;
    readIn.current = field.currency;
    onChange(heldFor(text));
  });

  return (
    <AmountField
      allowNegative={kind === 'balance'}
      {...field}
      ref={ref}
      value={text}
      error={error && problem ? format.error(problem) : error}
      onChangeText={(typed) => {
        setText(typed);
        onTyped?.(typed);
        if (typed !== text) onChange(heldFor(typed));
      }}
    />
  );
}
