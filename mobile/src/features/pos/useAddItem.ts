import type { SaleItem } from '@qris/core/api/sales';
import { useDevice } from '../../device/DeviceContext';
import { itemAdded } from '../../store/cartsSlice';
import { useAppDispatch } from '../../store/store';

export function useAddItem(): (item: Omit<SaleItem, 'qty'>) => void {
  const dispatch = useAppDispatch();
  const { newId } = useDevice();
  return (item) => void dispatch(itemAdded({ item, newCartId: newId() }));
}
