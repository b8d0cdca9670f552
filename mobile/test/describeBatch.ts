import { readdirSync } from 'node:fs';
import { join, relative } from 'node:path';
// Imported here, its hooks cover every file of the batch, and not only the first to import it.
import './app';
import { batches } from './batches';

const ROOT = join(__dirname, '../..');

/**
 * Runs a share of the screens' test files in one batch's sandbox. Jest would give each its own, and load and warm up the app anew.
 * No test changes a module, so they can share one.
 */
export function describeBatch(batchFile: string) {
  const batch = batches.indexOf(batchFile);
  const files = ['mobile/src', 'mobile/test', 'test/acceptance'].flatMap(testFilesIn);
  for (const file of files.filter((_, index) => index % batches.length === batch)) {
    describe(relative(ROOT, file), () => void jest.requireActual(file));
  }
}

function testFilesIn(folder: string) {
  const names = readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).sort();
  return names.filter((name) => name.endsWith('.test.tsx')).map((name) => join(ROOT, folder, name));
}
