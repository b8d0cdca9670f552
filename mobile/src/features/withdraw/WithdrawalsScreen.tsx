import { getWithdrawalRoute, listWithdrawalsRoute, type Withdrawal } from '@qris/core/api/withdrawals';
import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../api/PagedList';
import { useKeepListed } from '../../api/useKeepListed';
import { usePagedList } from '../../api/usePagedList';
import { useTimeText } from '../../api/useTimeText';
import { Amount } from '../../ui/Amount';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { accountText } from '../bankAccounts/accountText';
import { withdrawalTones } from './withdrawalTones';

export function WithdrawalsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdrawals = usePagedList(listWithdrawalsRoute);
  const keepListed = useKeepListed(getWithdrawalRoute);

  function open(withdrawal: Withdrawal): void {
    keepListed(withdrawal, withdrawals.dataUpdatedAt);
    navigation.navigate('Withdrawal', { id: withdrawal.id });
  }

  return (
    <Screen scrolls={false}>
      <PagedList
        list={withdrawals}
        renderItem={(withdrawal) => <WithdrawalRow withdrawal={withdrawal} onPress={() => open(withdrawal)} />}
        whenEmpty={<EmptyState icon={Landmark} title={t('withdraw.emptyTitle')} message={t('withdraw.emptyMessage')} />}
      />
    </Screen>
  );
}

function WithdrawalRow({ withdrawal, onPress }: { withdrawal: Withdrawal; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const timeText = useTimeText();
  return (
    <ListRow
      title={accountText(withdrawal)}
      subtitle={timeText(withdrawal.createdAt)}
      onPress={onPress}
      trailing={
        <>
          <Amount size="row" value={withdrawal.net} />
          <Badge tone={withdrawalTones[withdrawal.status]} label={t(`withdraw.status.${withdrawal.status}`)} />
        </>
      }
    />
  );
}
