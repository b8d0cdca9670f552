import { getTopupRoute, listTopupsRoute, type Topup } from '@qris/core/api/topups';
import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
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
import { numberText } from '../buyTopup/numberText';
import { topupTones } from './topupTones';

export function TopupHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const topups = usePagedList(listTopupsRoute);
  const keepListed = useKeepListed(getTopupRoute);

  function open(topup: Topup): void {
    keepListed(topup, topups.dataUpdatedAt);
    navigation.navigate('TopupStatus', { id: topup.id });
  }

  return (
    <Screen scrolls={false}>
      <PagedList
        list={topups}
        renderItem={(topup) => <TopupRow topup={topup} onPress={() => open(topup)} />}
        whenEmpty={
          <EmptyState icon={Smartphone} title={t('topupStatus.emptyTitle')} message={t('topupStatus.emptyMessage')} />
        }
      />
    </Screen>
  );
}

function TopupRow({ topup, onPress }: { topup: Topup; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const timeText = useTimeText();
  return (
    <ListRow
      title={topup.productName}
      subtitle={`${numberText(topup.category, topup.customerNumber)}\n${timeText(topup.createdAt)}`}
      onPress={onPress}
      trailing={
        <>
          <Amount size="row" value={topup.sellPrice} />
          <Badge tone={topupTones[topup.status]} label={t(`topupStatus.status.${topup.status}`)} />
        </>
      }
    />
  );
}
