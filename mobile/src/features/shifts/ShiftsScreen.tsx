import { getShiftRoute, listShiftsRoute } from '@qris/core/api/shifts';
import { expectedCash } from '@qris/core/rules/drawer';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplyCache } from '../../api/ApiContext';
import { PagedList } from '../../api/PagedList';
import { usePagedList } from '../../api/usePagedList';
import { queryKeyOf } from '../../api/useRouteQuery';
import { useTimeText } from '../../api/useTimeText';
import { useSession } from '../../session/useSession';
import { useAppSelector } from '../../store/store';
import { Amount } from '../../ui/Amount';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { selectShopSales } from '../saleQueue/selectors';
import { SyncBadge } from '../saleQueue/SyncBadge';
import { cashierText, outcomeOf } from './shiftText';
import { selectVisibleShifts } from './shiftThunks';
import { shiftViews, type ShiftView } from './shiftView';

export function ShiftsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const replyCache = useReplyCache();
  const { uid } = useSession();
  const query = { queueId: useAppSelector((state) => state.saleQueue.id) };
  const list = usePagedList(listShiftsRoute, { query });
  const local = useAppSelector(selectVisibleShifts);
  const shifts = shiftViews(list.data ?? [], local, useAppSelector(selectShopSales));
  const mine = shifts.find(({ cashierUid, closing }) => cashierUid === uid && closing === null);

  function show(id: string): void {
    const served = list.data?.find((shift) => shift.id === id);
    if (served) replyCache.seed(queryKeyOf(getShiftRoute, { params: { id }, query }), served, list.dataUpdatedAt);
    navigation.navigate('Shift', { id });
  }

  const footer = mine ? (
    <Button label={t('shifts.mine')} onPress={() => show(mine.id)} />
  ) : (
    <Button label={t('shifts.open')} disabled={list.isPending} onPress={() => navigation.navigate('OpenShift')} />
  );

  return (
    <Screen scrolls={false} footer={footer}>
      <PagedList<ShiftView>
        list={list}
        items={shifts}
        renderItem={(shift) => <ShiftRow shift={shift} onPress={() => show(shift.id)} />}
        whenEmpty={<EmptyState icon={Clock} title={t('shifts.emptyTitle')} message={t('shifts.emptyMessage')} />}
      />
    </Screen>
  );
}

function ShiftRow({ shift, onPress }: { shift: ShiftView; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const timeText = useTimeText();
  return (
    <ListRow
      title={cashierText(t, shift)}
      subtitle={timeText(shift.openedAt)}
      onPress={onPress}
      trailing={
        <>
          <Amount size="row" value={shift.closing?.counted ?? expectedCash(shift)} />
          <Badge {...outcomeOf(t, shift)} />
          <SyncBadge status={shift.syncStatus} />
        </>
      }
    />
  );
}
