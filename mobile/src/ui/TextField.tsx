import { parseRupiah } from '@qris/core/rules/rupiah';
import { useState, type ReactElement, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fieldBox, FieldFrame } from './FieldFrame';
import { Text } from './Text';
import { useTextScale } from './textScale';
import { MAX_TEXT_SCALE, space, TOUCH_TARGET, typeScale, useColors } from './theme';

export type TextFieldProps = TextInputProps & {
  label: string;
  hint?: string;
  error?: string;
  hasThousandKey?: boolean;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  hasThousandKey,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const besideKey = { paddingRight: TOUCH_TARGET * useTextScale() + space.sm };
  const restingBorder = isFocused ? colors.ink : colors.outline;
  const borderColor = error ? colors.failed : restingBorder;

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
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
            hasThousandKey && besideKey,
            style,
          ]}
          {...inputProps}
        />
        {hasThousandKey && <ThousandKey {...inputProps} />}
      </View>
    </FieldFrame>
  );
}

/** Phones' number keyboards have no such key, and most prices end in it. */
function ThousandKey({ value = '', onChangeText }: TextInputProps): ReactElement {
  const parsed = parseRupiah(value);
  return (
    <Pressable
      role="button"
      disabled={!parsed.ok}
      onPress={() => parsed.ok && onChangeText?.(`${parsed.amount}000`)}
      style={({ pressed }) => [styles.key, pressed && styles.pressed]}
    >
      <Text variant="figure" color={parsed.ok ? 'brand' : 'muted'}>
        000
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center', paddingHorizontal: space.md },
  pressed: { opacity: 0.6 },
});
