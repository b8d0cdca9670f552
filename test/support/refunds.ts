import { randomUUID } from 'node:crypto';
import { PIN } from './pin';
import type { Shop } from './shop';

/** Voids or refunds a transaction, as an owner who sets the PIN if need be. Fields replace the usual ones. */
export async function refund(shop: Shop, transactionId: string, fields = {}) {
  const { body } = await shop.owner.get('/pin');
  if (!body.isSet) await shop.owner.post('/pin', { id: randomUUID(), pin: PIN });
  return shop.owner.post('/refunds', { id: randomUUID(), transactionId, reason: 'Salah ketik', pin: PIN, ...fields });
}
