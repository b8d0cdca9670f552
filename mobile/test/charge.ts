import { fireEvent, screen } from '@testing-library/react-native';
import { scanScreen } from './scan';
import { press } from './user';

export async function typeAmount(amount: number) {
  for (const digit of String(amount)) fireEvent.press(await screen.findByLabelText(digit));
}

/** Makes a dynamic code through the screens, from Home, and gives the payload that is drawn. */
export async function charge(amount: number) {
  await press('Charge an amount');
  await typeAmount(amount);
  await press('Create QR');
  return scanScreen();
}
