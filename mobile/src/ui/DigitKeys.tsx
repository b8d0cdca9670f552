import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsTextLarge } from './textScale';
import { radius, space, TOUCH_TARGET, useColors } from './theme';

const ONE_TO_NINE = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];

/** Below this height, or with large text, keys shrink so that the last row stays in view. */
const SHORT_SCREEN = 700;

type Props = {
  hasThousandKey?: boolean;
  onDigits: (digits: string) => void;
  onDelete: () => void;
  /** Called when the delete key is held. */
  onClear: () => void;
};

/** The keys aren't drawn again for each digit, which would slow typing on a cheap phone. */
export function DigitKeys(props: Props): ReactElement {
  const onDigits = useLatestCallback(props.onDigits);
  const onDelete = useLatestCallback(props.onDelete);
  const onClear = useLatestCallback(props.onClear);
  return <Keys hasThousandKey={props.hasThousandKey} onDigits={onDigits} onDelete={onDelete} onClear={onClear} />;
}

const Keys = memo(function Keys({ hasThousandKey = false, onDigits, onDelete, onClear }: Props): ReactElement {
  const { t } = useTranslation();

  function digitKey(digits: string): ReactElement {
    return (
      <Key key={digits} label={digits} onPress={() => onDigits(digits)}>
        <Text variant="title">{digits}</Text>
      </Key>
    );
  }

  return (
    <View style={styles.keypad}>
      {ONE_TO_NINE.map(digitKey)}
      {hasThousandKey ? digitKey('000') : <View style={styles.key} />}
      {digitKey('0')}
      <Key label={t('common.deleteDigit')} onPress={onDelete} onLongPress={onClear}>
        <Icon icon={Delete} />
      </Key>
    </View>
  );
});

type KeyProps = { label: string; onPress: () => void; onLongPress?: () => void; children: ReactNode };

function Key({ label, ...pressableProps }: KeyProps): ReactElement {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const minHeight = useIsTextLarge() || height < SHORT_SCREEN ? TOUCH_TARGET : 56;
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.key, { minHeight, backgroundColor: pressed ? colors.line : colors.wash }]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  key: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.box,
  },
});
