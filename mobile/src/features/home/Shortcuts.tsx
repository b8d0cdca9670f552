import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, space, TOUCH_TARGET, useColors } from '../../ui/theme';

export function Shortcuts({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {isActive && (
        <Shortcut
          icon={QrCode}
          label={t('home.showQr')}
          onPress={() => navigation.navigate('Tabs', { screen: 'StaticQr' })}
        />
      )}
      <Shortcut
        icon={ShoppingBasket}
        label={t('pos.open')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Pos' })}
      />
    </View>
  );
}

type ShortcutProps = { icon: LucideIcon; label: string; onPress: () => void };

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.tile, { backgroundColor: pressed ? colors.line : colors.wash }]}
    >
      <Icon icon={icon} />
      <Text variant="label" centered>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.box,
  },
});
