import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { Database, Stop } from '../../device/Device';
import { readValue, writeValue } from '../../offline/storedValues';
import { useMember } from '../../session/useMember';
import { allCarts, cartClosed, cartsRestored, cartsSchema, cartsSlice } from '../../store/cartsSlice';
import { useAppStore, type AppStore } from '../../store/store';
import { selectQueuedSale } from '../saleQueue/selectors';

/** Restores the shop's carts from SQLite, and saves each change. False until they are restored. */
export function useStoredCarts(): boolean {
  const { database } = useDevice();
  const { merchantId } = useMember();
  const store = useAppStore();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const saving = restoreAndSave(store, database, merchantId);
    void saving.then(() => setIsRestored(true));
    return () => void saving.then((stop) => stop());
  }, [store, database, merchantId]);

  return isRestored;
}

async function restoreAndSave(store: AppStore, database: Database, merchantId: string): Promise<Stop> {
  const storedCarts = { key: `carts.${merchantId}`, schema: cartsSchema, initial: cartsSlice.getInitialState() };
  let saved = await readValue(database, storedCarts);
  store.dispatch(cartsRestored(saved));

  const stop = store.subscribe(() => {
    const { carts } = store.getState();
    if (carts === saved) return;
    saved = carts;
    void writeValue(database, storedCarts, carts);
  });

  // The app may have been killed between queueing a sale and emptying its cart.
  for (const { id } of allCarts(saved)) {
    if (selectQueuedSale(store.getState(), id)) store.dispatch(cartClosed(id));
  }
  return stop;
}
