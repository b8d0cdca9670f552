import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { z } from 'zod';
import { ROOT, runTool, type Platform } from './tools';

const SERVER_URL = 'https://pay.example.com';
const DEVELOPMENT_CODE = /^(dev|test|bench|server|mobile\/test)\/|node_modules\/(react-dom|react-native-web|sql\.js)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Bundles as Gradle and Xcode do for Hermes, and gives the bundle's path. */
export async function buildReleaseBundle(platform: Platform, folder: string): Promise<string> {
  const bundle = join(folder, 'index.bundle');
  const input = ['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'];
  const output = ['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`, '--assets-dest', folder];
  await runTool('react-native', ['bundle', '--max-workers', '2', ...input, ...output], { PUBLIC_URL: SERVER_URL });
  return bundle;
}

export async function checkBundleContents(bundle: string): Promise<void> {
  const { sources } = sourceMapSchema.parse(JSON.parse(await readFile(`${bundle}.map`, 'utf8')));
  const files = sources.map((source) => relative(ROOT, source));
  const strays = files.filter((file) => DEVELOPMENT_CODE.test(file));
  assert(files.includes('mobile/index.js'), "The source map doesn't name files by their place in the repository");
  assert(strays.length === 0, `The release bundle holds development code: ${strays.join(', ')}`);

  const code = await readFile(bundle, 'utf8');
  assert(code.includes(SERVER_URL), "The release bundle lacks the server's address");
}

/** Gives the bytecode's size in bytes. */
export async function compileToBytecode(bundle: string): Promise<number> {
  const binaries = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compiler = join(ROOT, 'node_modules/hermes-compiler/hermesc', binaries, 'hermesc');
  const bytecode = `${bundle}.hbc`;
  await runTool(compiler, ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, bundle]);
  const { size } = await stat(bytecode);
  return size;
}

/** Says how much of the bundle runs on a first start, until Sign-in is drawn. */
export async function startBundle(bundle: string): Promise<string> {
  const output = await runTool('tsx', [join(import.meta.dirname, 'measureStart.ts'), bundle]);
  return output.trim();
}
