import dayjs from 'dayjs';
import type { Database } from '../../db/database';
import { backOff } from '../../due-work/backOff';
import { release } from '../../due-work/claims';
import type { Services } from '../../services';
import { closeSettledCase } from '../cases/closeSettledCase';
import { openCase } from '../cases/openCase';
import type { Channel, Ending, Outgoing } from './Channel';
import { endOutgoing, hasEnded, lockOutgoing } from './endOutgoing';

/** Delivery takes seconds, so one with no result by now needs a person. Polling goes on. */
const STUCK_MINUTES = 60;
/** An operator can be wrong, so one that they decided is polled for as long as providers remember it. */
const CHECK_DECISION_DAYS = 60;

export async function markProcessing(db: Database, table: Channel<Outgoing>['table'], id: string): Promise<void> {
  await db
    .updateTable(table)
    .set({ status: 'processing' })
    .where('id', '=', id)
    .where('status', '=', 'requested')
    .execute();
}

/** If this process stalled past its claim, another has taken over, and its attempt may have been the first. */
export function recordRefusal<Row extends Outgoing>(
  { db, clock }: Services,
  channel: Channel<Row>,
  id: string,
  failReason: string,
): Promise<void> {
  return db.transaction().execute(async (commit) => {
    const row = await lockOutgoing(commit, channel, id);
    if (row.status !== 'requested') return;
    await endOutgoing(commit, channel, row, { status: 'failed', failReason }, clock.now());
  });
}

export function recordEnding<Row extends Outgoing>(
  services: Services,
  channel: Channel<Row>,
  id: string,
  ending: Ending,
): Promise<void> {
  return services.db.transaction().execute(async (commit) => {
    const row = await lockOutgoing(commit, channel, id);
    const now = services.clock.now();
    if (!hasEnded(row)) {
      await endOutgoing(commit, channel, row, ending, now);
      const reason = `The provider said that it ${ending.status}`;
      return closeSettledCase(commit, { kind: channel.caseKinds.stuck, subject: id, reason }, now);
    }
    if (await channel.wasTriedAgain?.(commit, row)) {
      return release(commit, channel.table, id, nextCheckAt(services, channel, row));
    }

    const kind = channel.caseKinds[ending.status];
    if (kind && row.status !== ending.status) {
      const subject = channel.subjectOfResult(row);
      await openCase(commit, { kind, subject, merchantId: row.merchantId, details: channel.caseDetails(row) }, now);
    }
    return release(commit, channel.table, id, null);
  });
}

export function recordNoResult<Row extends Outgoing>(
  services: Services,
  channel: Channel<Row>,
  id: string,
): Promise<void> {
  return services.db.transaction().execute(async (commit) => {
    const row = await lockOutgoing(commit, channel, id);
    const now = services.clock.now();
    if (!hasEnded(row) && dayjs(now).diff(row.createdAt, 'minutes') >= STUCK_MINUTES) {
      const kind = channel.caseKinds.stuck;
      await openCase(commit, { kind, subject: id, merchantId: row.merchantId, details: channel.caseDetails(row) }, now);
    }

    await release(commit, channel.table, id, nextCheckAt(services, channel, row));
  });
}

function nextCheckAt<Row extends Outgoing>(services: Services, channel: Channel<Row>, row: Row): Date | null {
  const now = services.clock.now();
  const isForgotten = hasEnded(row) && dayjs(now).diff(row.createdAt, 'days') >= CHECK_DECISION_DAYS;
  return isForgotten ? null : backOff(row.createdAt, now, channel.secondsBeforeQuery(services));
}
