import type { Page } from 'playwright-core';
import { createServer } from 'vite';
import { onTestFinished } from 'vitest';
import { openPage } from './browser';
import { decodeQr } from './decodeQr';
import type { World } from './world';

/** The app's preview in Chromium, talking to this server. */
export async function openPreview(serverUrl: string) {
  const preview = await createServer({
    configFile: 'dev/preview/vite.config.mjs',
    // A cache of its own, so that a running `npm run dev` keeps its compiled libraries.
    cacheDir: '../../node_modules/.vite-test',
    logLevel: 'silent',
    server: { port: 0, watch: null, proxy: { '/backend/': { target: serverUrl } } },
  });
  onTestFinished(() => preview.close());
  await preview.listen();
  return openPage(preview.resolvedUrls.local[0], { deviceScaleFactor: 2 });
}

export async function signInToPreview(page: Page, world: World, phone: string) {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();
  await codeField.fill(world.otpSender.lastCode(phone));
}

/** Reads the code on screen from its pixels, as a payer's camera would. */
export async function scanPreview(page: Page) {
  return decodeQr(await page.getByRole('img', { name: 'QRIS code' }).screenshot());
}

/** Call this before the step that opens the stream. */
export async function streamOpens(page: Page) {
  const stream = await page.waitForEvent('websocket', (socket) => socket.url().endsWith('/stream'));
  await stream.waitForEvent('framereceived');
}
