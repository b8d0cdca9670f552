import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/store';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, space, toneColors, TOUCH_TARGET, useColors } from '../../ui/theme';
import { selectRefusedSales, selectWaitingSales } from './selectors';

/** Says how many sales the server doesn't have yet, if any, and leads to them. */
export function WaitingSales(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const waiting = useAppSelector((state) => selectWaitingSales(state).length);
  const refused = useAppSelector((state) => selectRefusedSales(state).length);
  if (waiting + refused === 0) return null;

  const { text, ground } = toneColors[refused > 0 ? 'failed' : 'waiting'];
  const lines = [
    refused > 0 && t('saleQueue.refused', { count: refused }),
    waiting > 0 && t('saleQueue.waiting', { count: waiting }),
  ];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('UnsyncedSales')}
      style={({ pressed }) => [styles.strip, { backgroundColor: colors[ground] }, pressed && styles.pressed]}
    >
      <Icon icon={refused > 0 ? CircleAlert : CloudUpload} color={text} size={22} />
      <Text color={text} style={styles.words}>
        {lines.filter(Boolean).join('\n')}
      </Text>
      <Icon icon={ChevronRight} color={text} size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.box,
  },
  words: { flex: 1 },
  pressed: { opacity: 0.7 },
});
