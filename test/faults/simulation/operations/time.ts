import assert from 'node:assert/strict';
import { followServer } from '../followServer';
import { mustBeFoundPaid, statusAtProvider } from '../providers';
import type { Run } from '../Run';

/**
 * No code lasts this long, and no wait between polls, so the model knows that everything has been asked about. The
 * clock also runs by itself, and round steps keep it minutes away from any deadline.
 */
const AN_HOUR_AND_MORE = 70;
export const A_DAY = 24 * 60;

export function passAnHour(run: Run) {
  return advance(run, AN_HOUR_AND_MORE, { areProvidersUp: !run.oneIn(4) });
}

export function passADay(run: Run) {
  return advance(run, A_DAY, { areProvidersUp: !run.oneIn(4) });
}

/** The operator presses Reconcile now, once any run that was under way has ended. No payment stays lost after that. */
export async function reconcile(run: Run) {
  await advance(run, AN_HOUR_AND_MORE);
  await run.submit('/reconciliation', {});
  await advance(run, AN_HOUR_AND_MORE);

  const lost = run.model.payments.filter(({ row, heldAs }) => !row && !heldAs);
  assert.equal(lost.length, 0, `Reconciliation missed ${lost.length} payments`);
}

export async function advance(run: Run, minutes: number, { areProvidersUp } = { areProvidersUp: true }) {
  const { model, world } = run;
  world.clock.advanceMinutes(minutes);
  const paidUnnoticed = model.orders.filter((order) => mustBeFoundPaid(run, order));
  const unsent = model.outgoing.filter((outgoing) => !statusAtProvider(run, outgoing));
  const toSendAgain = unsent.filter((outgoing) => model.canSendAgain(outgoing));
  model.closeOrders(() => true);
  run.pinVerifier = null;

  const providers = [world.gateway, world.biller];
  if (!areProvidersUp) providers.forEach((provider) => provider.goDown());
  await followServer(run, world.runDueWork);
  providers.forEach((provider) => provider.comeBack());

  for (const outgoing of model.outgoing) {
    outgoing.followUp(areProvidersUp ? statusAtProvider(run, outgoing) : undefined, model.now());
  }
  if (!areProvidersUp) return;

  for (const order of paidUnnoticed) assert.equal(order.status, 'paid', 'Polling missed the payment of an order');
  for (const order of model.orders) model.noteAnswerAbout(order);
  for (const outgoing of unsent) {
    const wasSent = statusAtProvider(run, outgoing) !== undefined;
    const complaint = `One of the ${outgoing.kind} was ${wasSent ? 'wrongly' : 'not'} sent again`;
    assert.equal(wasSent, toSendAgain.includes(outgoing), complaint);
  }
}
