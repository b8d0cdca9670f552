import { scrub } from '@qris/core/rules/scrub';
import pg from 'pg';
import { ZodError } from 'zod';
import type { ErrorFacts } from '../ports/Monitor';

/** Takes only these facts, since libraries hang rows, requests and replies on their errors. */
export function errorFacts(error: unknown): ErrorFacts {
  if (!(error instanceof Error))
    return { type: typeof error, message: 'Something other than an error was thrown', stack: '' };

  const cause = error.cause instanceof Error ? `: ${messageOf(error.cause)}` : '';
  const frames = error.stack?.replace(error.message, '').match(/^ +at .*$/gm) ?? [];
  return { type: error.constructor.name, message: messageOf(error) + cause, stack: frames.join('\n') };
}

function messageOf(error: Error): string {
  if (error instanceof pg.DatabaseError) {
    // PostgreSQL's own words quote values, and whole rows.
    return [`SQLSTATE ${error.code}`, error.table, error.column, error.constraint, error.routine]
      .filter(Boolean)
      .join(' ');
  }
  if (error instanceof ZodError)
    return scrub(error.issues.map(({ path, code }) => `${path.join('.')} ${code}`).join('; '));
  return scrub(error.message);
}
