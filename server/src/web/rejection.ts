import { fieldProblems, isFieldProblem } from '@qris/core/api/fields';
import type { FastifyRequest } from 'fastify';
import { createContext } from 'react';
import { z } from 'zod';
import { Refusal } from '../Refusal';

/** A "no" to a form, in words for its reader. With `field`, it is shown beside that field. */
export class FormProblem extends Error {
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.field = field;
  }
}

/** A form that was turned down: what was typed in it, and why. */
export type Rejection = {
  action: string;
  typed: Record<string, string>;
  message: string;
  problems: Record<string, string>;
};

export const RejectionContext = createContext<Rejection | null>(null);

type Problem = { field?: string; message: string };

const typedSchema = z.record(z.string(), z.string().catch('')).catch({});

export function rejectionOfInput(request: FastifyRequest, error: z.ZodError): Rejection {
  const problems = error.issues.map(({ path, message }) => ({
    field: path[0]?.toString(),
    message: isFieldProblem(message) ? `This ${fieldProblems[message]}` : message,
  }));
  return reject(request, problems);
}

/** Null for an error that is a bug, and not an expected "no". */
export function rejectionOfError(request: FastifyRequest, error: unknown): Rejection | null {
  return error instanceof FormProblem || error instanceof Refusal ? reject(request, [error]) : null;
}

function reject(request: FastifyRequest, found: Problem[]): Rejection {
  const problems: Record<string, string> = {};
  for (const { field, message } of found) {
    if (field !== undefined) problems[field] ??= message;
  }
  const message =
    found.find(({ field }) => field === undefined)?.message ?? 'Nothing was done. Check the marked fields.';
  return { action: request.url, typed: typedSchema.parse(request.body), message, problems };
}
