import type { Account } from '@qris/core/api/auth';
import { useSession } from './useSession';

/** For screens that exist only inside a shop. */
export function useMember(): NonNullable<Account['member']> {
  const { member } = useSession();
  if (member === null) {
    throw new Error('useMember was called for a number with no shop');
  }
  return member;
}
