import { readdirSync } from 'node:fs';
import { join, relative } from 'node:path';
// Imported here, its hooks cover every file of the batch, and not only the first to import it.
import './app';

const BATCHES = 4;
const ROOT = join(__dirname, '../..');

/**
 * Runs every fourth test file in this one's sandbox. Jest would give each its own, and load and warm up the app anew.
 * No test changes a module, so they can share one.
 */
export function describeBatch(batch: number) {
  const files = [...testFilesIn('mobile/src'), ...testFilesIn('test/acceptance')];
  for (const file of files.filter((_, index) => index % BATCHES === batch - 1)) {
    describe(relative(ROOT, file), () => void jest.requireActual(file));
  }
}

function testFilesIn(folder: string) {
  const names = readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).sort();
  return names.filter((name) => /\.test\.tsx?$/.test(name)).map((name) => join(ROOT, folder, name));
}
