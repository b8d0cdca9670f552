import { PIN_LENGTH } from '@qris/core/api/pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { DigitKeys } from '../../ui/DigitKeys';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { radius, space, typeScale, useColors } from '../../ui/theme';

type Props = {
  title?: string;
  message: string;
  /** What was wrong with the last PIN. It shows until the next is begun. */
  problem: string | null;
  busy: boolean;
  onPin: (pin: string) => void;
};

/** Takes a PIN on the app's own keys, so that no keyboard app sees it. The last digit sends it. */
export function PinEntry({ title, message, problem, busy, onPin }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [digits, setDigits] = useState('');
  // Room for two lines, so that the keys stay still when a problem appears.
  const statusHeight = 2 * typeScale.body.lineHeight * useTextScale();

  function append(digit: string): void {
    if (busy) return;
    const typed = digits + digit;
    if (typed.length < PIN_LENGTH) {
      setDigits(typed);
    } else {
      setDigits('');
      onPin(typed);
    }
  }

  return (
    <>
      <View style={styles.display}>
        {title !== undefined && (
          <Text variant="heading" role="heading" aria-live="polite" centered>
            {title}
          </Text>
        )}
        <Text color="muted" centered>
          {message}
        </Text>
        <Dots filled={busy ? PIN_LENGTH : digits.length} />
        <View style={[styles.status, { minHeight: statusHeight }]}>
          {busy && <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} />}
          {!busy && digits === '' && problem !== null && (
            <Text color="failed" role="alert" aria-live="polite" centered>
              {problem}
            </Text>
          )}
        </View>
      </View>
      <DigitKeys onDigits={append} onDelete={() => setDigits(digits.slice(0, -1))} onClear={() => setDigits('')} />
    </>
  );
}

function Dots({ filled }: { filled: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const full = { borderColor: colors.ink, backgroundColor: colors.ink };
  const empty = { borderColor: colors.outline };

  return (
    <View accessible aria-label={t('pin.digitsTyped', { filled })} style={styles.dots}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < filled ? full : empty]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.lg,
    marginTop: space.margin,
    marginBottom: space.sm,
  },
  dot: { width: 18, height: 18, borderWidth: 1.5, borderRadius: radius.full },
  status: { justifyContent: 'center' },
});
