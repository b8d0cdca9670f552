import { signOutRoute } from '@qris/core/api/auth';
import { useApi } from '../api/ApiContext';
import { useAppDispatch } from '../store/store';
import { endSession } from './sessionThunks';

export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const dispatch = useAppDispatch();

  return async () => {
    // Signing out works offline too: the phone erases the only copy of the token, and the server lets it lapse.
    api.call(signOutRoute).catch(() => undefined);
    await dispatch(endSession('signedOut'));
  };
}
