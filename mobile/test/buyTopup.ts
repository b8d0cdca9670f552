import { PIN } from '../../test/support/pin';
import { openApp, phone, world } from './app';
import { enterPin } from './pin';
import { press, type } from './user';

export const PIN_PROMPT = /covers top-ups for 15 minutes/;

/** Opens a shop with that balance and a PIN, and its owner's app at Top-ups. */
export async function openTopups(balance = 200_000) {
  const shop = await world.openShop({ balance });
  await shop.owner.post('/pin', { id: phone.newId(), pin: PIN });
  await openApp(shop.owner);
  await press('Top-ups');
  return shop;
}

/** It costs 10,200, and is suggested at 12,000. */
export async function chooseData10(phoneNumber = '081234567890') {
  await press('Data', 'tab');
  await type('Phone number', phoneNumber);
  await press(/1,5 GB/);
}

export async function payWithPin() {
  await press(/^Pay Rp/);
  await enterPin(PIN_PROMPT, PIN);
}
