import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../ui/Amount';
import { ListRow } from '../../ui/ListRow';
import { space } from '../../ui/theme';

export function Balance({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="summary" style={styles.balance}>
      <ListRow icon={Wallet} title={t('home.balance')} trailing={<Amount value={value} size="row" />} />
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { marginTop: -space.md },
});
