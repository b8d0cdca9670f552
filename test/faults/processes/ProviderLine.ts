import Fastify, { type FastifyRequest } from 'fastify';
import { EventEmitter, once } from 'node:events';

type Direction = 'calls' | 'answers';

/** The network between the servers and their providers, which can stall in either direction. */
export class ProviderLine {
  /** How many operations have made their first call during this stall. Follow-ups of older ones don't count. */
  heldOperations = 0;

  private stalled: Direction | null = null;
  private readonly knownReferences = new Set<string>();
  private readonly events = new EventEmitter().setMaxListeners(Infinity);

  /** For a provider to add its routes to. A stalled call never arrives, and a stalled answer arrives late. */
  createHttp() {
    return Fastify({ forceCloseConnections: true })
      .addHook('preHandler', async (request, reply) => {
        this.countIfNew(request);
        if (!this.holds('calls', request)) return;
        await once(this.events, 'resumed');
        reply.hijack().raw.destroy();
      })
      .addHook('onSend', async (request) => {
        if (this.holds('answers', request)) await once(this.events, 'resumed');
      });
  }

  /** Gives the function that ends the stall. */
  stall(direction: Direction) {
    this.stalled = direction;
    this.heldOperations = 0;
    return () => {
      this.stalled = null;
      this.events.emit('resumed');
    };
  }

  /** Tokens get through, or a server that has none yet would never make its calls. */
  private holds(direction: Direction, { url }: FastifyRequest) {
    return this.stalled === direction && !url.includes('/access-token/');
  }

  private countIfNew({ body }: FastifyRequest) {
    const reference = body.partnerReferenceNo ?? body.partnerRefundNo ?? body.ref_id;
    if (reference === undefined || this.knownReferences.has(reference)) return;
    this.knownReferences.add(reference);
    if (this.stalled) this.heldOperations++;
  }
}
