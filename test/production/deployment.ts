import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import manifest from '../../server/package.json';

const run = promisify(execFile);

/** Builds the server into a folder outside the repository, where it can find its own dependencies and no others. */
export async function deploy() {
  const folder = await mkdtemp(join(tmpdir(), 'qris-server-'));
  await run(process.execPath, ['--import', 'tsx', 'server/build.ts', folder]);
  for (const name of Object.keys(manifest.dependencies).filter((name) => name !== '@qris/core')) {
    const link = join(folder, 'node_modules', name);
    await mkdir(dirname(link), { recursive: true });
    await symlink(resolve('node_modules', name), link);
  }

  return {
    /** Runs `main` or `operator` to its end. */
    run: (entry: string, env: object, ...words: string[]) =>
      run(process.execPath, [join(folder, `${entry}.mjs`), ...words], { env }),
    async start(env: object) {
      const child = spawn(process.execPath, [join(folder, 'main.mjs')], { env, stdio: ['ignore', 'pipe', 'inherit'] });
      const exitCode = once(child, 'exit').then(([code]) => code);
      const logLines: string[] = [];
      const url = await new Promise<string>((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
          logLines.push(line);
          const { msg, port } = JSON.parse(line);
          if (msg === 'Ready') resolve(`http://127.0.0.1:${port}`);
        });
        void exitCode.then(() => reject(new Error(`The server stopped: ${logLines.join('\n')}`)));
      });
      return {
        url,
        logLines,
        stop() {
          child.kill('SIGTERM');
          return exitCode;
        },
      };
    },
    remove: () => rm(folder, { recursive: true }),
  };
}
