import type { BrowserContextOptions, Page } from 'playwright-core';
import { openPage } from './browser';
import { decodeQr } from './decodeQr';
import type { World } from './world';

export function pressPay(page: Page) {
  return page.getByRole('button', { name: /^Pay Rp/ }).click();
}

/** A payer's own browser, showing the code for an invoice. */
export async function openCode({ link }: { link: string }, options?: BrowserContextOptions) {
  const page = await openPage(link, options);
  await pressPay(page);
  await page.getByRole('img', { name: 'QRIS code' }).waitFor();
  await page.waitForLoadState();
  return page;
}

/** Pays the code as the page has drawn it. */
export async function payShownCode(world: World, page: Page) {
  return world.gateway.pay({ payload: decodeQr(await page.screenshot()) });
}

export function waitForPaid(page: Page) {
  return page.getByRole('heading', { name: 'Paid', exact: true }).waitFor();
}
