import type { Outgoing } from '../model/Outgoing';
import { statusAtProvider, withFault } from '../providers';
import type { Run } from '../Run';

/** A provider makes up its mind. Only the biller tells the server, and its report may be lost. */
export async function settleAtProvider(run: Run) {
  const { gateway, biller } = run.world;
  const outgoing = run.pickRecent(run.model.outgoing.filter((one) => statusAtProvider(run, one) === 'pending'));
  if (!outgoing) return false;

  if (outgoing.kind === 'topups') {
    biller.books.decide(outgoing.reference, run.pick(['success', 'failed']));
    if (!run.oneIn(3)) await report(run, outgoing);
  } else {
    const books = outgoing.kind === 'refunds' ? gateway.refunds : gateway.banks;
    books.settle(outgoing.reference, run.pick(['completed', 'failed']));
  }
}

export function takeBackTopup(run: Run) {
  const topup = run.pickRecent(topupsOf(run).filter((one) => statusAtProvider(run, one) === 'success'));
  if (!topup) return false;
  run.world.biller.books.takeBack(topup.reference);
  return report(run, topup);
}

/** The owner presses Check now, on a top-up that has reached the biller. */
export function checkTopup(run: Run) {
  const topup = run.pickRecent(topupsOf(run).filter((one) => one.status === 'pending' && statusAtProvider(run, one)));
  if (!topup) return false;

  return withFault(run, 'topup_query', async (fault) => {
    const reply = await run.call('POST', `/topups/${topup.id}/check`);
    if (fault !== 'succeed') return run.checkReply(reply, { code: 'provider_unreachable' });
    topup.followUp(statusAtProvider(run, topup), run.model.now());
    run.checkReply(reply, { status: topup.status });
  });
}

/** At times it arrives twice at once. */
async function report(run: Run, topup: Outgoing) {
  const sending = Array.from({ length: run.between(1, 2) }, () => run.world.biller.sendReport(topup.reference));
  for (const status of await Promise.all(sending)) run.checkReply({ status }, { status: 200 });
  topup.hear(statusAtProvider(run, topup));
}

function topupsOf({ model }: Run) {
  return model.outgoing.filter(({ kind }) => kind === 'topups');
}
