import dayjs from 'dayjs';
import type { Services } from '../../services';
import { readMerchant } from '../merchant/merchant';
import type { Channel, Ending, Outgoing } from './Channel';
import { hasEnded } from './endOutgoing';
import { markProcessing, recordEnding, recordNoResult, recordRefusal } from './results';

/** Providers forget references in time, after which sending again could pay twice. */
const RESEND_HOURS = 24;

/** The one attempt whose refusal is final, since no earlier one can have paid. The row must be claimed. */
export async function makeFirstAttempt<Row extends Outgoing>(
  services: Services,
  channel: Channel<Row>,
  row: Row,
): Promise<void> {
  const outcome = await channel.send(services, row);
  if (outcome.kind === 'refused') return recordRefusal(services, channel, row.id, outcome.message);
  if (outcome.kind === 'succeeded' && outcome.value.state === 'completed') {
    return recordEnding(services, channel, row.id, { status: 'completed' });
  }
  await markProcessing(services.db, channel.table, row.id);
  return recordNoResult(services, channel, row.id);
}

/** Takes a claimed row's next step with the provider, and releases it. */
export async function followUp<Row extends Outgoing>(
  services: Services,
  channel: Channel<Row>,
  id: string,
): Promise<void> {
  await markProcessing(services.db, channel.table, id);
  const ending = await askProvider(services, channel, await channel.read(services.db, id));
  return ending ? recordEnding(services, channel, id, ending) : recordNoResult(services, channel, id);
}

/** Null while the result is unknown. */
async function askProvider<Row extends Outgoing>(
  services: Services,
  channel: Channel<Row>,
  row: Row,
): Promise<Ending | null> {
  if (dayjs(services.clock.now()).diff(row.createdAt, 'seconds') < channel.secondsBeforeQuery(services)) return null;

  const answer = await channel.query(services, row);
  if (answer.kind !== 'succeeded' || answer.value.state === 'pending') return null;
  if (answer.value.state === 'completed') return { status: 'completed' };
  if (answer.value.state === 'failed') return { status: 'failed', failReason: answer.value.message };
  if (!(await maySendAgain(services, row))) return null;

  // Not found. An earlier attempt may yet arrive, so the reference stays the same, and a refusal proves nothing.
  const resent = await channel.send(services, row);
  return resent.kind === 'succeeded' && resent.value.state === 'completed' ? { status: 'completed' } : null;
}

/** Suspending a shop is how an operator stops a thief, so it holds back money that hasn't left. */
async function maySendAgain({ db, clock }: Services, row: Outgoing): Promise<boolean> {
  if (hasEnded(row) || dayjs(clock.now()).diff(row.createdAt, 'hours') >= RESEND_HOURS) return false;
  const merchant = await readMerchant(db, row.merchantId);
  return merchant.status === 'active';
}
