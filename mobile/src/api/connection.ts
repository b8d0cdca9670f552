import { z } from 'zod';
import type { Device, Flag } from '../device/Device';
import { createFlag } from '../device/createFlag';
import { readValue, writeValue, type StoredValue } from '../offline/storedValues';

/** A smaller change is put down to the network's delay. A larger one means that a clock was reset. */
const CLOCK_TOLERANCE_MILLISECONDS = 2_000;

const storedClockOffset: StoredValue<number> = { key: 'clockOffset', schema: z.number(), initial: 0 };

/** What the replies so far say about the server: whether it can be reached, and what its time is. */
export type Connection = {
  offline: Flag;
  /** What the server's clock read when the phone's read `phoneTime`. */
  toServerTime: (phoneTime: number) => number;
  noteReply: (serverTime: string) => void;
  noteNoReply: (sentAt: number) => void;
};

export async function restoreConnection({ clock, database }: Device): Promise<Connection> {
  const offline = createFlag(false);
  let clockOffset = await readValue(database, storedClockOffset);
  let lastReplyAt = 0;

  return {
    offline,
    toServerTime: (phoneTime) => phoneTime + clockOffset,
    noteReply(serverTime) {
      lastReplyAt = clock.now();
      const offset = Date.parse(serverTime) - lastReplyAt;
      if (Math.abs(offset - clockOffset) > CLOCK_TOLERANCE_MILLISECONDS) {
        clockOffset = offset;
        void writeValue(database, storedClockOffset, offset);
      } else {
        // Delay only ever makes the server's clock look behind, so the larger offset is the truer one.
        clockOffset = Math.max(clockOffset, offset);
      }
      offline.set(false);
    },
    noteNoReply(sentAt) {
      // An old request that times out says nothing new, if another has been answered since.
      if (sentAt >= lastReplyAt) {
        offline.set(true);
      }
    },
  };
}
