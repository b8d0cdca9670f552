import { useQueryClient, type QueryClient, type QueryFilters } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApi } from '../../api/ApiContext';
import { followStream, type StreamUpdate } from '../../api/followStream';
import { storedStreamCursor } from '../../api/streamCursor';
import { useDevice } from '../../device/DeviceContext';
import { readValue, writeValue } from '../../offline/storedValues';
import { endSession } from '../../session/sessionThunks';
import { useSession } from '../../session/useSession';
import { useAppDispatch } from '../../store/store';
import { syncProducts } from '../products/useProducts';
import { throttle } from './throttle';
import { useAnnouncer } from './useAnnouncer';

/** A queue of offline sales makes an event for each as it syncs. They share refreshes, which a payment never waits for. */
const REFRESH_PAUSE_MILLISECONDS = 1_000;

/** Follows the shop's events: it announces each payment, and keeps whatever is on screen up to date. */
export function useShopStream(): void {
  const device = useDevice();
  const { connection } = useApi();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const { token } = useSession();
  const announce = useAnnouncer();
  const refreshNow = (): void => void refetchFromScratch(queryClient);
  const [refreshSoon] = useState(() => throttle(device.clock, REFRESH_PAUSE_MILLISECONDS, refreshNow));

  const onUpdate = useEffectEvent((update: StreamUpdate) => {
    const { payments, hasChanges, eventTypes, afterGap, cursor, serverTime, openedAt } = update;
    if (afterGap) {
      // This may be the launch's first word from the server, and a payment's age needs the right time.
      connection.noteReply(serverTime, openedAt);
    }
    if (afterGap || hasChanges) {
      void writeValue(device.database, storedStreamCursor, cursor);
      if (afterGap || payments.length > 0) refreshNow();
      else refreshSoon();
      if (afterGap || eventTypes.has('products')) void syncProducts(queryClient);
      void announce({ payments, afterGap });
    } else if (connection.offline.get() || hasFailedQuery(queryClient)) {
      void testConnection(queryClient);
    }
  });

  useEffect(() => {
    const listener = {
      onUpdate: (update: StreamUpdate) => onUpdate(update),
      onLost: () => void testConnection(queryClient),
      onSessionEnded: () => void dispatch(endSession('expired')),
    };
    const following = readValue(device.database, storedStreamCursor).then((cursor) =>
      followStream(device, { token, cursor }, listener),
    );
    return () => void following.then((stop) => stop());
  }, [device, dispatch, queryClient, token]);
}

/** A request already under way may have been answered before the event, so it is dropped. */
async function refetchFromScratch(queryClient: QueryClient): Promise<void> {
  const replies: QueryFilters = { predicate: (query) => !query.meta?.syncsItself };
  const failedSyncs: QueryFilters = {
    predicate: ({ meta, state }) => Boolean(meta?.syncsItself) && state.status === 'error',
  };
  await queryClient.cancelQueries(replies);
  await Promise.all([
    queryClient.invalidateQueries(replies),
    queryClient.invalidateQueries(failedSyncs, { cancelRefetch: false }),
  ]);
}

function hasFailedQuery(queryClient: QueryClient): boolean {
  const queriesOnScreen = queryClient.getQueryCache().findAll({ type: 'active' });
  return queriesOnScreen.some((query) => query.state.status === 'error');
}

/** Whether these requests get through decides if the app shows as offline. */
async function testConnection(queryClient: QueryClient): Promise<void> {
  await queryClient.invalidateQueries({}, { cancelRefetch: false });
}
