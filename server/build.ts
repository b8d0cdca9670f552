// Makes dist/: the server and the operator command as plain JavaScript, which need only this package's dependencies.
import { build } from 'esbuild';
import { cp, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import manifest from './package.json' with { type: 'json' };

const source = join(import.meta.dirname, 'src');
const outdir = resolve(import.meta.dirname, process.argv[2] ?? 'dist');

await rm(join(outdir, 'public'), { recursive: true, force: true });
await build({
  entryPoints: [join(source, 'main.ts'), join(source, 'operator.ts')],
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // core is TypeScript, so it is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@qris/core'),
});
await cp(join(source, 'web/public'), join(outdir, 'public'), { recursive: true });
