import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { onTestFinished } from 'vitest';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const SMALL_PHONE = { width: 360, height: 740 };

/** A worker's tests share one Chromium, which ends with the worker. */
let launched: Promise<Browser> | undefined;

/** Opens the address in a page with storage of its own, the size of a small phone, which closes when the test ends. */
export async function openPage(url: string, options: BrowserContextOptions = {}): Promise<Page> {
  launched ??= chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath() });
  const browser = await launched;
  const page = await browser.newPage({ viewport: SMALL_PHONE, locale: 'en-US', ...options });
  onTestFinished(() => page.close());

  // The test's own time limit bounds a slow first load.
  page.setDefaultNavigationTimeout(0);
  await page.goto(url);
  return page;
}

function findChromiumOnPath(): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = candidates.find((candidate) => existsSync(candidate));
  if (found === undefined) {
    throw new Error('Browser tests need Chromium. Put it on PATH, or name it in CHROMIUM_PATH.');
  }
  return found;
}
