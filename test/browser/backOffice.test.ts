import { expect } from 'vitest';
import { addOperator, openBackOffice } from '../support/backOffice';
import { addApplicant, test } from '../support/backOfficeTest';

const MARKUP = '</title><img src=x onerror=alert(1)> "Kopi" & <b>Roti</b>';

const signIn = async (world) => openBackOffice(world.url, (await addOperator(world)).credentials());

async function approve(page, { acquirerMerchantId, staticQrPayload }) {
  await page.getByLabel("Acquirer's merchant id").fill(acquirerMerchantId);
  await page.getByLabel('Static payload').fill(staticQrPayload);
  await page.getByRole('button', { name: 'Approve' }).click();
}

test('a business name that holds markup stays text, from the queue to its approval', async ({ world }) => {
  const applicant = await addApplicant(world, MARKUP);
  const page = await signIn(world);

  await page.getByRole('link', { name: MARKUP }).click();
  await expect.poll(() => page.title()).toBe(`${MARKUP} · Back office`);
  expect(await page.locator('img, b').count()).toBe(0);

  await approve(page, applicant.issued);
  expect(await page.getByRole('status').innerText()).toBe(`${MARKUP} is approved, and can take QRIS now.`);
});

test('a damaged payload is explained, and the form keeps what was entered', async ({ world }) => {
  const { issued } = await addApplicant(world, 'Kopi Pagi');
  const page = await signIn(world);
  await page.getByRole('link', { name: 'Kopi Pagi' }).click();
  await page.getByLabel('Rate').selectOption('fuel');

  await approve(page, { ...issued, staticQrPayload: issued.staticQrPayload.slice(0, -5) });

  await page.getByText('This code is cut off or damaged').waitFor();
  expect(await page.getByLabel("Acquirer's merchant id").inputValue()).toBe(issued.acquirerMerchantId);
  expect(await page.getByLabel('Rate').inputValue()).toBe('fuel');
});

test('an operator finds a shop and suspends it', async ({ world }) => {
  const shop = await world.openShop({ businessName: MARKUP });
  const page = await signIn(world);

  await page.getByRole('link', { name: 'Merchants' }).click();
  await page.getByRole('searchbox').fill(MARKUP);
  await page.getByRole('button', { name: 'Find' }).click();
  await page.getByRole('link', { name: MARKUP }).click();
  await page.getByLabel('Reason').fill('Hubungi kami');
  await page.getByRole('button', { name: 'Suspend' }).click();

  await expect.poll(() => shop.owner.get('/merchant')).toMatchObject({ body: { status: 'suspended' } });
});

test("cookies are kept from scripts, other sites' forms and the app's API", async ({ world }) => {
  const page = await signIn(world);

  const safe = { httpOnly: true, sameSite: 'Lax', path: '/back-office' };
  expect(await page.context().cookies()).toMatchObject([safe, safe]);
});
