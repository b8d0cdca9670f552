import { randomUUID } from 'node:crypto';
import { succeeding } from './client';
import { PIN } from './pin';
import type { Shop } from './shop';

export const DATA10 = { productCode: 'DATA10', customerNumber: '081234567890', cost: 10_200, sellPrice: 12_000 };

/** Has the owner set the PIN, if need be, and enter it. Gives the shop, able to buy top-ups. */
export async function asReseller(shop: Shop) {
  await shop.owner.post('/pin', { id: randomUUID(), pin: PIN });
  const { token } = await succeeding(shop.owner.post('/pin/verifier', { pin: PIN }));

  /** For DATA10, unless `fields` say otherwise. */
  const topupRequest = (fields = {}) => ({ id: randomUUID(), ...DATA10, pinVerifier: token, ...fields });
  return {
    ...shop,
    topupRequest,
    /** Gives the top-up, or the refusal. */
    buy: async (fields = {}) => (await shop.owner.post('/topups', topupRequest(fields))).body,
    topup: (id: string) => succeeding(shop.owner.get(`/topups/${id}`)),
  };
}
