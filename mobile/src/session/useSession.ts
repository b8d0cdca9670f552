import type { SignIn } from '@qris/core/api/auth';
import { useAppSelector } from '../store/store';

/** For screens that exist only while someone is signed in. */
export function useSession(): SignIn {
  const session = useAppSelector((state) => state.session.current);
  if (session === null) {
    throw new Error('useSession was called with nobody signed in');
  }
  return session;
}
