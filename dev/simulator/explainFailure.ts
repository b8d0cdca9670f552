import { fieldProblems, isFieldProblem } from '@qris/core/api/fields';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Declined } from '../fakes/Declined';

/** Answers with `{code, message}`, as the server does. The reader is a developer, so even a bug gives its message. */
export function explainFailure(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof Declined) {
    return reply.code(422).send({ code: 'declined', message: error.message });
  }

  const [invalid] = error.validation ?? [];
  if (invalid !== undefined) {
    const { instancePath, message = '' } = invalid;
    const field = instancePath.slice(1) || 'body';
    const problem = isFieldProblem(message) ? fieldProblems[message] : message;
    return reply.code(400).send({ code: 'invalid_request', message: `${field}: ${problem}` });
  }

  return reply.code(error.statusCode ?? 500).send({ code: 'failed', message: error.message });
}
