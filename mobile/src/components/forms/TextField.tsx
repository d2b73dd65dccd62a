import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FONT_FAMILY, MAX_FONT_SCALE, useColors } from '@/theme';
import { Field, inputBox, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'defaultValue'> {
  value: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/**
 * The text is kept here as well as by the caller: an input handed its own text even one frame late, as happens inside
 * a sheet or behind a store, breaks the Hangul or kana being composed.
 */
export function TextField({ label, hideLabel, hint, error, value, leading, trailing, ...input }: TextFieldProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [text, setText] = useState(value);
  const [given, setGiven] = useState(value);
  if (value !== given) {
    setGiven(value);
    setText(value);
  }
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View className={inputBox(error, focused)}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...input}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            input.onChangeText?.(typed);
          }}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          className={`min-w-0 flex-1 py-3 text-ink ${input.multiline ? 'min-h-24' : 'min-h-12'}`}
          // Below 16, Safari zooms the page on focus.
          style={[{ fontFamily: FONT_FAMILY, fontSize: 16 }, input.multiline && { verticalAlign: 'top' }, input.style]}
        />
        {trailing}
      </View>
    </Field>
  );
}
