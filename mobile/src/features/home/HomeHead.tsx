import type { Home } from '@qris/core/api/home';
import { formatDay } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Amount } from '../../ui/Amount';
import { IconButton } from '../../ui/IconButton';
import { NoteBand } from '../../ui/NoteBand';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

type Props = { shopName: string | undefined; income: Home['today'] | undefined; today: string; isUpdating: boolean };

export function HomeHead({ shopName, income, today, isUpdating }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();

  return (
    <NoteBand>
      <View style={styles.shop}>
        <Text variant="title" color="onNote" role="heading" numberOfLines={2} style={styles.shopName}>
          {shopName ?? t('common.appName')}
        </Text>
        <View style={styles.spinner}>
          {isUpdating && <ActivityIndicator color={colors.onNote} aria-label={t('offline.updating')} />}
        </View>
        <IconButton
          icon={Settings}
          color="onNote"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {income && <Income {...income} today={today} />}
    </NoteBand>
  );
}

function Income({ day, total, count, refunded, today }: Home['today'] & { today: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View accessible>
      <Text color="onNote">
        {day === today ? t('home.incomeToday') : t('home.incomeOn', { day: formatDay(day, language) })}
      </Text>
      <Amount value={total} size="hero" color="onNote" />
      <Text color="onNote">{t('home.count', { count })}</Text>
      {refunded > 0 && <Text color="onNote">{t('home.afterRefunds', { amount: formatRupiah(refunded) })}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  shop: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  shopName: { flex: 1 },
  // Its room is kept, so that a long name doesn't wrap anew at each refresh.
  spinner: { width: space.xl },
});
