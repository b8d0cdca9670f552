import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export type Platform = 'android' | 'ios';

export const ROOT = join(import.meta.dirname, '../..');

/** Runs a program in `mobile/`, and gives what it printed. `npm run` puts the packages' programs on PATH. */
export async function runTool(program: string, args: string[], settings: NodeJS.ProcessEnv = {}): Promise<string> {
  const options = { cwd: join(ROOT, 'mobile'), env: { ...process.env, ...settings } };
  const { stdout } = await promisify(execFile)(program, args, options);
  return stdout;
}
