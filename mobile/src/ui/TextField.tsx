import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { radius, space, typeScale, useColors } from './theme';

export type TextFieldProps = TextInputProps & { label: string; hint?: string; error?: string; ref?: Ref<TextInput> };

export function TextField({ label, hint, error, style, onFocus, onBlur, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? colors.brand : colors.outline;

  return (
    <View style={styles.field}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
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
          styles.input,
          { color: colors.ink, backgroundColor: colors.wash, borderColor: error ? colors.failed : restingBorder },
          style,
        ]}
        {...inputProps}
      />
      {error !== undefined && (
        <Text variant="caption" color="failed" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.box,
    fontSize: typeScale.body.fontSize,
  },
});
