import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../ui/Amount';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { space } from '../../ui/theme';

export function Balance({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = (
    <View style={styles.amount}>
      <Amount value={value} size="row" />
      <Icon icon={ChevronRight} color="muted" size={20} />
    </View>
  );
  return (
    <View style={styles.balance}>
      <ListRow
        icon={Wallet}
        title={t('home.balance')}
        trailing={amount}
        onPress={() => navigation.navigate('Statement')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { marginTop: -space.md },
  amount: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
