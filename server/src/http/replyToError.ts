import { fieldProblems, isFieldProblem } from '@qris/core/api/fields';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';
import { Refusal } from '../Refusal';

const MAX_PROBLEMS_NAMED = 5;

export function replyToError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  if (refusal) {
    reply.status(refusal.status).send(refusal.body);
    return;
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  reply.status(500).send({ code: 'server_error', message: 'Something went wrong on our side. Try again.' });
}

/** Null for an error that is ours, and not the caller's. */
export function toRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const problems = error.validation.slice(0, MAX_PROBLEMS_NAMED).map(describeProblem);
    return new Refusal('invalid_request', { message: problems.join('; ') });
  }
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 429) return new Refusal('too_many_requests');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid_request', { message: error.message });
  return null;
}

function describeProblem({ instancePath, message = 'is not valid' }: FastifySchemaValidationError): string {
  const field = instancePath.slice(1).replaceAll('/', '.') || 'request';
  return isFieldProblem(message) ? `${field} ${fieldProblems[message]}` : `${field}: ${message}`;
}
