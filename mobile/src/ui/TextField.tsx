import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fieldBox, FieldFrame } from './FieldFrame';
import { typeScale, useColors } from './theme';

export type TextFieldProps = TextInputProps & { label: string; hint?: string; error?: string; ref?: Ref<TextInput> };

export function TextField({ label, hint, error, style, onFocus, onBlur, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? colors.ink : colors.outline;
  const borderColor = error ? colors.failed : restingBorder;

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldBox,
          { fontSize: typeScale.body.fontSize, color: colors.ink, backgroundColor: colors.wash, borderColor },
          style,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}
