import { MAX_RUPIAH } from '@qris/core/rules/rupiah';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

const DIGIT_KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '000', '0'];

type Props = { value: number; onChange: (value: number) => void };

/** Types whole rupiah. Holding the delete key clears the amount. */
export function Keypad({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  function append(digits: string): void {
    const longer = Number(`${value}${digits}`);
    if (longer <= MAX_RUPIAH) onChange(longer);
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_KEYS.map((digits) => (
        <Key key={digits} label={digits} onPress={() => append(digits)}>
          <Text variant="title" maxFontSizeMultiplier={1.5}>
            {digits}
          </Text>
        </Key>
      ))}
      <Key
        label={t('common.deleteDigit')}
        onPress={() => onChange(Math.floor(value / 10))}
        onLongPress={() => onChange(0)}
      >
        <Icon icon={Delete} />
      </Key>
    </View>
  );
}

type KeyProps = { label: string; onPress: () => void; onLongPress?: () => void; children: ReactNode };

function Key({ label, ...pressableProps }: KeyProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.key, { backgroundColor: pressed ? colors.line : colors.wash }]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  key: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.box,
  },
});
