import { useSyncExternalStore } from 'react';
import { useApi } from './ApiContext';

/** True from a request that got no reply until one that does. */
export function useIsOffline(): boolean {
  const { offline } = useApi().connection;
  return useSyncExternalStore(offline.subscribe, offline.get);
}
