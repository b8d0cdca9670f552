import { createServer } from 'vite';
import { expect, onTestFinished } from 'vitest';
import { openPage } from '../support/browser';
import { test } from '../support/serverTest';

test('an owner signed in to the preview sees a payment arrive', async ({ world, shop }) => {
  const page = await openPage(await startPreview(world.url));
  await page.getByRole('textbox', { name: 'Phone number' }).fill(shop.owner.phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();
  const streamOpened = page.waitForEvent('websocket').then((stream) => stream.waitForEvent('framereceived'));
  await codeField.fill(world.otpSender.lastCode(shop.owner.phone));
  await streamOpened;

  await shop.paySticker(50_000);

  await expect.poll(() => page.locator('#toasts').textContent()).toBe('Rp50.000 received');
});

async function startPreview(serverUrl: string) {
  const preview = await createServer({
    configFile: 'dev/preview/vite.config.mjs',
    // A cache of its own, so that a running `npm run dev` keeps its compiled libraries.
    cacheDir: '../../node_modules/.vite-test',
    logLevel: 'silent',
    server: { port: 0, watch: null, proxy: { '/backend/': { target: serverUrl } } },
  });
  onTestFinished(() => preview.close());
  await preview.listen();
  return preview.resolvedUrls.local[0];
}
