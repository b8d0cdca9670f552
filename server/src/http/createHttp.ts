import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import type { Api } from './api';
import { replyToError } from './replyToError';

const MAX_BODY_BYTES = 256 * 1024;
/** Time to receive a whole request, which is long enough on the worst signal. */
const REQUEST_TIMEOUT_MS = 60_000;

/** The HTTP server, with no routes yet. */
export function createHttp({ log, settings }: Services): Api {
  const http = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: (_address, hop) => hop < settings.proxyCount,
    frameworkErrors: replyToError,
  });
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(replyToError);
  http.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  return http.withTypeProvider<ZodTypeProvider>();
}
