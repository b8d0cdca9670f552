import { useEffect } from 'react';
import { useApi } from '../../api/ApiContext';
import { useDevice } from '../../device/DeviceContext';
import { useAppStore } from '../../store/store';
import { syncSales } from './syncSales';

export function useSaleSync(): void {
  const api = useApi();
  const store = useAppStore();
  const { clock } = useDevice();
  useEffect(() => syncSales({ api, store, clock }), [api, store, clock]);
}
