import { randomUUID } from 'node:crypto';
import type { Shop } from './shop';

export const PIN = '135790';
export const WRONG_PIN = '246801';

/** Offers a PIN by changing it to itself. Gives the refusal, or the PIN's state if it was right. */
export async function offerPin(shop: Shop, pin: string) {
  const { body } = await shop.owner.put('/pin', { id: randomUUID(), currentPin: pin, pin });
  return body;
}

export async function lockPin(shop: Shop) {
  for (let guess = 0; guess < 3; guess++) await offerPin(shop, WRONG_PIN);
}
