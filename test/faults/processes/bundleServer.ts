import { build } from 'esbuild';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import manifest from '../../../server/package.json';

/** Compiles serverProcess.ts once, which makes each restart far quicker. */
export async function bundleServer() {
  const folder = await mkdtemp(join(tmpdir(), 'qris-crashes-'));
  const path = join(folder, 'server.mjs');
  await symlink(resolve('node_modules'), join(folder, 'node_modules'));
  await build({
    entryPoints: [join(import.meta.dirname, 'serverProcess.ts')],
    outfile: path,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(manifest.dependencies).filter((name) => name !== '@qris/core'),
  });
  return { path, remove: () => rm(folder, { recursive: true }) };
}
