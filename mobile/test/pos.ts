import { typeAmount } from './charge';
import { scanScreen } from './scan';
import { press } from './user';

/** From Home. */
export function openPos() {
  return press('POS');
}

/** Taps each product's tile once. */
export async function ringUp(...productNames: string[]) {
  for (const name of productNames) await press(new RegExp(`^${name}`));
}

export async function ringUpAmount(amount: number) {
  await press('Type an amount');
  await typeAmount(amount);
  await press('Add to cart');
}

export async function giveDiscount(discount: number) {
  await press('Discount');
  await typeAmount(discount);
  await press('Apply discount');
}

/** Ends on the receipt. */
export async function takeCash(button = 'Exact amount') {
  await press(/^Charge Rp/);
  await press(button);
}

/** Ends on the code, and gives its payload. */
export async function takeQris() {
  await press(/^Charge Rp/);
  await press('QRIS');
  return scanScreen();
}
