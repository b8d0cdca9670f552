import { decideOutgoing } from '../../../server/src/features/outgoing/decideOutgoing';
import { refundChannel } from '../../../server/src/features/refunds/refundChannel';
import { payoutChannel } from '../../../server/src/features/withdrawals/payoutChannel';
import type { Row } from './Model';
import { creditWhatWasFound } from './payments';
import type { Outgoing, Run } from './Run';

/** No wait between polls is this long, so the model knows that everything has been asked about. */
const AN_HOUR_AND_MORE = 61;
const A_DAY = 24 * 60;

export function passTime(run: Run) {
  const minutes = run.oneIn(15) ? A_DAY : AN_HOUR_AND_MORE;
  return advance(run, minutes, run.oneIn(5));
}

/** A provider makes up its mind. Only the biller tells the server, and its report may be lost or repeated. */
export async function settleAtProvider(run: Run) {
  const outgoing = run.pickRecent([...run.outgoing].filter((one) => statusAtProvider(run, one) === 'pending'));
  if (!outgoing) return false;
  const { gateway, biller } = run.world;
  const status = run.oneIn(2) ? 'success' : 'failed';

  if (outgoing.table !== 'topups') {
    const books = outgoing.table === 'refunds' ? gateway.refunds : gateway.banks;
    return books.settle(outgoing.reference, status === 'success' ? 'completed' : 'failed');
  }
  await biller.settle(outgoing.reference, status, { report: false });
  const reports = await Promise.all(
    Array.from({ length: run.between(0, 2) }, () => biller.sendReport(outgoing.reference)),
  );
  if (reports.length > 0) end(run, outgoing, status);
}

/** An operator fails a payout or a refund, having learnt that the provider failed it or never got it. */
export async function failAsOperator(run: Run) {
  const isLost = (one: Outgoing) =>
    one.table !== 'topups' && ['failed', undefined].includes(statusAtProvider(run, one));
  const outgoing = run.pickRecent([...run.outgoing].filter(isLost));
  if (!outgoing) return false;

  const { db, clock } = run.world;
  const channel = outgoing.table === 'refunds' ? refundChannel : payoutChannel;
  const ending = { status: 'failed', failReason: 'Gagal' } as const;
  await db.transaction().execute((commit) => decideOutgoing(commit, channel, outgoing.id, ending, clock.now()));
  end(run, outgoing, 'failed');
}

/** Providers decide all that is left, and a night's reconciliation passes. Nothing should be open afterwards. */
export async function settleEverything(run: Run) {
  for (let left = run.outgoing.size; left > 0; left--) await settleAtProvider(run);
  await advance(run, AN_HOUR_AND_MORE, false);
  await advance(run, A_DAY, false);
  for (let left = run.outgoing.size; left > 0; left--) await failAsOperator(run);
}

async function advance(run: Run, minutes: number, areProvidersDown: boolean) {
  const providers = [run.world.gateway, run.world.biller];
  if (areProvidersDown) providers.forEach((provider) => provider.goDown());
  await run.world.advanceMinutes(minutes);
  providers.forEach((provider) => provider.comeBack());

  run.pinVerifier = null;
  run.model.closeOrders(() => true);
  await creditWhatWasFound(run);
  for (const outgoing of run.outgoing) {
    outgoing.minutesOld += minutes;
    const status = areProvidersDown ? undefined : statusAtProvider(run, outgoing);
    // An acquirer never says that a refund failed.
    if (status === 'success' || (status === 'failed' && outgoing.table !== 'refunds')) end(run, outgoing, status);
    else if (outgoing.table === 'topups' && outgoing.minutesOld >= A_DAY) end(run, outgoing, 'failed');
  }
}

function end(run: Run, outgoing: Outgoing, status: Row['status']) {
  run.outgoing.delete(outgoing);
  outgoing.end(status);
}

/** Undefined if it never arrived. */
function statusAtProvider(run: Run, { table, reference }: Outgoing) {
  const statuses = ['pending', 'success', 'failed'] as const;
  return statuses.find((status) => bookedAtProvider(run, table, status).some((one) => one.reference === reference));
}

export function bookedAtProvider({ world }: Run, table: Outgoing['table'], status: Row['status']) {
  if (table === 'topups') return world.biller.books.purchases(status).map((one) => ({ ...one, amount: one.cost }));
  const state = status === 'success' ? 'completed' : status;
  return table === 'refunds' ? world.gateway.refunds.list(state) : world.gateway.banks.payouts(state);
}
