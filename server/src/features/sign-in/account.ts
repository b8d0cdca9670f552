import type { Account } from '@qris/core/api/auth';
import type { Session } from '../../sessions/sessions';

export function toAccount({ uid, phone, member }: Session): Account {
  return { uid, phone, member: member && { merchantId: member.merchantId, role: member.role } };
}
