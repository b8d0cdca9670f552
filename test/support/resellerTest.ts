import { test as serverTest } from './serverTest';
import { asReseller } from './topups';

/** A test that may ask for a `reseller`: a shop with a balance of 100,000, whose owner has just entered the PIN. */
export const test = serverTest.extend('reseller', async ({ world }) =>
  asReseller(await world.openShop({ balance: 100_000 })),
);
