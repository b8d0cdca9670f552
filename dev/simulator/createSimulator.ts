import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { explainFailure } from './explainFailure';
import { registerDecisionRoutes } from './decisionRoutes';
import type { OutsideWorld } from './OutsideWorld';
import { renderPage } from './page/renderPage';
import { registerRoutes } from './routes';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];
const DECODER_PATH = createRequire(import.meta.url).resolve('jsqr');
const FONTS_FOLDER = join(import.meta.dirname, '../../mobile/assets/fonts');

/** The simulator has no sign-in, and shows sign-in codes, so it must only ever listen on loopback. */
export async function createSimulator(world: OutsideWorld): Promise<FastifyInstance> {
  const simulator = fastify({ forceCloseConnections: true });
  simulator.setValidatorCompiler(validatorCompiler);
  simulator.setErrorHandler(explainFailure);

  await simulator.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  simulator.addHook('onRequest', async (request, reply) => {
    if (comesFromAnotherSite(request)) {
      await reply.code(403).send({ code: 'forbidden', message: 'Other sites may not use the simulator' });
    }
  });

  await simulator.register(staticFiles, { root: join(import.meta.dirname, 'public') });
  simulator.get('/decoder.js', (_request, reply) => reply.sendFile(basename(DECODER_PATH), dirname(DECODER_PATH)));
  simulator.get('/serif.ttf', (_request, reply) => reply.sendFile('IBMPlexSerif-SemiBold.ttf', FONTS_FOLDER));
  simulator.get('/', (_request, reply) => reply.type('text/html; charset=utf-8').send(renderPage(world)));
  registerRoutes(simulator, world);
  registerDecisionRoutes(simulator, world);
  return simulator;
}

/**
 * Any page open in the developer's browser can reach loopback. One that posts here names itself in `Origin`, and one
 * that points its own domain at loopback names itself in `Host`.
 */
function comesFromAnotherSite({ hostname, host, headers }: FastifyRequest): boolean {
  const hasOtherOrigin = headers.origin !== undefined && headers.origin !== `http://${host}`;
  return hasOtherOrigin || !LOOPBACK_NAMES.includes(hostname);
}
