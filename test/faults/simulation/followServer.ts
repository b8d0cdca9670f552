import assert from 'node:assert/strict';
import { statusAtProvider } from './providers';
import type { Run } from './Run';

/**
 * Runs `work`, during which the server may credit payments and complete refunds side by side. Their order is its own
 * choice, and decides which of a cart's payments is the extra one, so the model takes that order from the shop's
 * events. It takes nothing else: amounts and meanings are still the model's.
 */
export async function followServer<Result>(run: Run, work: () => Promise<Result>) {
  const { model } = run;
  const events = run.world.db.selectFrom('events').select(['number', 'body']).where('merchantId', '=', run.shop.id);
  const last = await events.orderBy('number', 'desc').limit(1).executeTakeFirstOrThrow();

  const result = await work();

  for (const { body } of await events.where('number', '>', last.number).orderBy('number').execute()) {
    if (body.type === 'payment') {
      const payment = model.payments.find(({ notice }) => notice.rrn === body.transaction.rrn);
      assert.ok(payment, `The server credited ${body.transaction.rrn}, which nobody paid`);
      model.hearOf(payment);
    } else if (body.type === 'transaction' && body.transaction.type === 'refund') {
      const refund = model.outgoing.find(({ id }) => id === body.transaction.sourceId);
      refund?.followUp(statusAtProvider(run, refund), model.now());
    }
  }
  return result;
}
