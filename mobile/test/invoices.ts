import { openApp, world } from './app';
import { press, see } from './user';

/** Moves the server's clock, before the app is opened. */
export function advanceDays(days: number) {
  return world.advanceMinutes(days * 24 * 60);
}

/** Starts the app, and opens the shop's first invoice from the list. */
export async function openInvoice() {
  await openApp();
  await press('Invoices');
  await press(/INV-0001/);
  await see('Items');
}
