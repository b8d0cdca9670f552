import type { z } from 'zod';

export class SettingsError extends Error {}

/** Reads settings from environment variables, or names every one that is wrong. An empty variable counts as unset. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `  ${name}: ${message}` : `  ${name}: is not set`;
  });
  throw new SettingsError(['These settings are missing or malformed:', ...new Set(problems)].join('\n'));
}
