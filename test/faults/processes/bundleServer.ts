import { build } from 'esbuild';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

/** Compiles serverProcess.ts and its libraries into one file, which makes each restart far quicker. */
export async function bundleServer() {
  const folder = await mkdtemp(join(tmpdir(), 'qris-crashes-'));
  const path = join(folder, 'server.cjs');
  await symlink(resolve('node_modules'), join(folder, 'node_modules'));
  await build({
    entryPoints: [join(import.meta.dirname, 'serverProcess.ts')],
    outfile: path,
    bundle: true,
    platform: 'node',
    define: { 'import.meta.dirname': '__dirname', 'process.env.NODE_ENV': '"production"' },
    external: ['@node-rs/argon2'], // Native code.
  });
  return { path, remove: () => rm(folder, { recursive: true }) };
}
