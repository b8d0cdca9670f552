import type { Commit } from '../../db/database';
import { lockMerchant } from '../../db/withMerchantLock';
import type { Channel, Ending, Outgoing } from './Channel';

export function hasEnded({ status }: Outgoing): boolean {
  return status === 'completed' || status === 'failed';
}

/** Locks its merchant, and then its own row, so that no process can claim it until the commit ends. */
export async function lockOutgoing<Row extends Outgoing>(
  commit: Commit,
  channel: Channel<Row>,
  id: string,
): Promise<Row> {
  const { merchantId } = await channel.read(commit, id);
  await lockMerchant(commit, merchantId);
  await commit.selectFrom(channel.table).select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return channel.read(commit, id);
}

/** The commit must hold the merchant's lock. */
export async function endOutgoing<Row extends Outgoing>(
  commit: Commit,
  channel: Channel<Row>,
  row: Row,
  ending: Ending,
  now: Date,
): Promise<void> {
  await commit
    .updateTable(channel.table)
    .set({ ...ending, nextCheckAt: null, claimedUntil: null })
    .where('id', '=', row.id)
    .execute();
  await channel.settle(commit, row, ending.status === 'failed' ? 'failed' : 'success', now);
}
