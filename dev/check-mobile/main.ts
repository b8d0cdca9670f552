// Proves what can be proved of the phone builds without Android's or Apple's SDK.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAutolinking, generateNativeCode } from './nativeModules';
import { buildReleaseBundle, checkBundleContents, compileToBytecode, startBundle } from './releaseBundle';
import type { Platform } from './tools';

await Promise.all([checkPlatform('android'), checkPlatform('ios')]);

async function checkPlatform(platform: Platform): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), `qris-${platform}-`));
  try {
    const linked = await checkAutolinking(platform);
    console.log(`${platform}: autolinking finds ${linked.join(', ')}`);

    await generateNativeCode(platform, folder);
    console.log(`${platform}: codegen accepts every native module`);

    const bundle = await buildReleaseBundle(platform, folder);
    await checkBundleContents(bundle);
    console.log(`${platform}: the release bundle has the server's address and no development code`);

    const bytes = await compileToBytecode(bundle);
    console.log(`${platform}: Hermes compiles it to ${(bytes / 1_000_000).toFixed(1)} MB of bytecode`);

    console.log(`${platform}: ${await startBundle(bundle)}`);
  } finally {
    await rm(folder, { recursive: true });
  }
}
