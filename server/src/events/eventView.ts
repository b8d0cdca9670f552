import type { Role } from '@qris/core/api/auth';
import type { ShopEvent } from '@qris/core/api/stream';
import { asSeenBy, typesSeenBy } from '../ledger/transactionView';

/** Null for an event that the role may not see. There is no default, so a new type won't compile until it is decided. */
export function eventAsSeenBy(role: Role, event: ShopEvent): ShopEvent | null {
  switch (event.type) {
    case 'payment':
    case 'transaction':
      if (!typesSeenBy(role).includes(event.transaction.type)) return null;
      return { ...event, transaction: asSeenBy(role, event.transaction) };
    case 'invoice':
      return role === 'owner' ? event : null;
    case 'qr_order':
    case 'merchant':
    case 'products':
      return event;
  }
}
