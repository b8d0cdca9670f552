import { scrub } from '@qris/core/rules/scrub';
import pg from 'pg';
import { ZodError } from 'zod';
import type { ErrorFacts } from '../ports/Monitor';

/** Failures to connect or to carry on. Their messages name settings, and never a row. */
const CONNECTION_SQLSTATES = /^(08|28|3D|53|57)/;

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
    if (CONNECTION_SQLSTATES.test(error.code ?? '')) return error.message;
    // PostgreSQL's other messages quote values, and whole rows.
    return [`SQLSTATE ${error.code}`, error.table, error.column, error.constraint, error.routine]
      .filter(Boolean)
      .join(' ');
  }
  if (error instanceof ZodError)
    return scrub(error.issues.map(({ path, code }) => `${path.join('.')} ${code}`).join('; '));
  const code = 'code' in error && typeof error.code === 'string' ? error.code : '';
  return `${code} ${scrub(error.message)}`.trim();
}
