import pg from 'pg';
import { ZodError } from 'zod';
import type { ErrorFacts } from '../ports/Monitor';

/** What may hold a person's data or a secret: quoted text, a link, a mail address, a token, a run of digits. */
const REVEALING = /".*"|\S+:\/\/\S+|\S+@\S+|[\w+/=-]{24,}|\d(?:[ .-]?\d){3,}/gs;
const MAX_TEXT_LENGTH = 500;

export function scrub(text: string): string {
  // A cut may lose a closing quote, so the cut text gets one.
  const short = text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH)}"` : text;
  return short.replace(REVEALING, '…');
}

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
