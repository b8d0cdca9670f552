import Fastify from 'fastify';
import { EventEmitter, once } from 'node:events';

/** The network between the servers and their providers, which can stall in either direction. */
export class ProviderLine {
  private stalled: 'calls' | 'answers' | null = null;
  private readonly events = new EventEmitter().setMaxListeners(Infinity);

  /** For a provider to add its routes to. A stalled call never arrives, and a stalled answer arrives late. */
  createHttp() {
    return Fastify({ forceCloseConnections: true })
      .addHook('preHandler', async (_request, reply) => {
        if (this.stalled !== 'calls') return;
        await once(this.events, 'resumed');
        reply.hijack().raw.destroy();
      })
      .addHook('onSend', async () => {
        if (this.stalled === 'answers') await once(this.events, 'resumed');
      });
  }

  /** Gives the function that ends the stall. */
  stall(direction: 'calls' | 'answers') {
    this.stalled = direction;
    return () => {
      this.stalled = null;
      this.events.emit('resumed');
    };
  }
}
