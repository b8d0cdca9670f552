import { getShiftRoute, type Shift } from '@qris/core/api/shifts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useAppSelector } from '../../store/store';
import { selectShopSales } from '../saleQueue/selectors';
import { selectShopShifts } from './shiftThunks';
import { shiftView, type ShiftView } from './shiftView';

export function useShift(id: string): { shift: ShiftView | undefined; query: UseQueryResult<Shift> } {
  const local = useAppSelector(selectShopShifts).find(({ record }) => record.id === id);
  const sales = useAppSelector(selectShopSales);
  const query = useServedShift(id, local?.status !== 'waiting');
  return { shift: shiftView(query.data, local, sales), query };
}

export function useServedShift(id: string, enabled: boolean): UseQueryResult<Shift> {
  const queueId = useAppSelector((state) => state.saleQueue.id);
  return useRouteQuery(getShiftRoute, { params: { id }, query: { queueId } }, { enabled });
}
