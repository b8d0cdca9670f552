import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { addOperator, openBackOffice } from '../support/backOffice';
import { openPreview, scanPreview, signInToPreview, streamOpens } from '../support/preview';
import { test } from '../support/serverTest';
import type { World } from '../support/world';

const NEW_PHONE = '081234567890';

test('a new number goes from sign-up through approval to a first payment, using only the screens', async ({
  world,
}) => {
  const app = await openPreview(world.url);
  await signInToPreview(app, world, NEW_PHONE);
  await Promise.all([streamOpens(app), register(app, 'Kopi Senja')]);
  await approve(world, 'Kopi Senja');
  await app.getByRole('button', { name: 'Shop QR' }).click();

  await world.gateway.pay({ payload: await scanPreview(app), amount: 18_000 });

  await expect.poll(() => app.locator('#toasts').textContent()).toBe('Rp18.000 received');
});

async function register(app: Page, businessName: string) {
  await app.getByLabel('Business name').fill(businessName);
  await app.getByRole('button', { name: 'Category' }).click();
  await app.getByRole('radio', { name: 'Restaurant or café' }).click();
  await app.getByRole('radiogroup').waitFor({ state: 'detached' });
  await app.getByLabel('City or regency').fill('Bandung');
  await app.getByLabel('Postal code').fill('40115');
  await app.getByLabel('Full name').fill('Pemilik Contoh');
  await app.getByLabel('ID number').fill('3273014501900001');
  await app.getByRole('checkbox', { name: 'I agree' }).click();
  await app.getByRole('button', { name: 'Submit for review' }).click();
}

async function approve(world: World, businessName: string) {
  const issued = world.gateway.enrol({ name: businessName, city: 'Bandung', postalCode: '40115', mcc: '5812' });
  const operator = await addOperator(world);
  const office = await openBackOffice(world.url, operator.credentials());
  await office.getByRole('link', { name: businessName }).click();
  await office.getByLabel("Acquirer's merchant id").fill(issued.acquirerMerchantId);
  await office.getByLabel('Static payload').fill(issued.staticQrPayload);
  await office.getByRole('button', { name: 'Approve' }).click();
}
