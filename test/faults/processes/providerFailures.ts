import type { FastifyInstance } from 'fastify';
import type { FakeGateway } from '../../../dev/fakes/FakeGateway';

export const CLOSED_ACCOUNT = '0123451111';
export const DEAD_NUMBER = '081200001111';

/** The bank books the failure, so a server that died before the answer hears of it when it asks again. */
export function failPayoutsToClosedAccount(gateway: FakeGateway) {
  const { banks } = gateway;
  gateway.sendPayout = async (payout) => {
    const isNew = banks.statusOf(payout.reference).state === 'not_found';
    if (isNew && payout.accountNumber === CLOSED_ACCOUNT) {
      banks.send(payout, 'pending');
      banks.settle(payout.reference, 'failed');
    }
    return banks.send(payout, 'completed');
  };
}

export function failTopupsOfDeadNumber(biller: FastifyInstance) {
  return biller.addHook('preHandler', async ({ body }, reply) => {
    if (body.customer_no !== DEAD_NUMBER) return;
    return reply.send({ data: { status: 'Gagal', rc: '54', message: 'Nomor Tujuan Salah' } });
  });
}
