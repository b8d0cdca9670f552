import { scanScreen } from './scan';
import { press, pressDigits, seeLabel } from './user';

export async function typeAmount(amount: number) {
  await seeLabel('000');
  pressDigits(String(amount));
}

/** Makes a dynamic code through the screens, from Home, and gives the payload that is drawn. */
export async function charge(amount: number) {
  await press('Charge an amount');
  await typeAmount(amount);
  await press('Create QR');
  return scanScreen();
}
