import type { Commit } from '../../db/database';
import { release } from '../../due-work/claims';
import { Refusal } from '../../Refusal';
import type { Channel, Ending, Outgoing } from './Channel';
import { endOutgoing, hasEnded, lockOutgoing } from './endOutgoing';

/** An operator's word where the provider gives no result. Polling goes on, to check it. */
export async function decideOutgoing<Row extends Outgoing>(
  commit: Commit,
  channel: Channel<Row>,
  id: string,
  ending: Ending,
  now: Date,
): Promise<void> {
  const row = await lockOutgoing(commit, channel, id);
  if (hasEnded(row)) throw new Refusal('invalid_request', { message: `It has already ${row.status}` });
  // The call under way may be the one that pays it, which must not coincide with returning the money.
  if (row.claimedUntil && now < row.claimedUntil) {
    throw new Refusal('invalid_request', { message: 'The provider is being asked about it. Try again in a minute.' });
  }
  await endOutgoing(commit, channel, row, ending, now);
  await release(commit, channel.table, id, now);
}
