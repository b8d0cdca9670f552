import type { z } from 'zod';

/** Names every variable that is wrong, and never its value. An empty variable counts as unset. */
export function readSettingsOrExit<Settings>(schema: z.ZodType<Settings>, environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `  ${name}: ${message}` : `  ${name}: is not set`;
  });
  console.error(['These settings are missing or malformed:', ...new Set(problems)].join('\n'));
  process.exit(1);
}
