import { z } from 'zod';
import type { Database, Flag } from '../device/Device';
import { createFlag } from '../device/createFlag';
import { readValue, writeValue, type StoredValue } from '../offline/storedValues';

const storedClockOffset: StoredValue<number> = { key: 'clockOffset', schema: z.number(), initial: 0 };

/** What the replies so far say about the server: whether it can be reached, and what its time is. */
export type Connection = {
  offline: Flag;
  /** What the server's clock read when the phone's read `phoneTime`. */
  toServerTime: (phoneTime: number) => number;
  noteReply: (serverTime: string, sentAt: number) => void;
  noteNoReply: (sentAt: number) => void;
};

export async function restoreConnection(database: Database, phoneNow: () => number): Promise<Connection> {
  const offline = createFlag(false);
  let clockOffset = await readValue(database, storedClockOffset);
  let lastReplyAt = 0;

  return {
    offline,
    toServerTime: (phoneTime) => phoneTime + clockOffset,
    noteReply(serverTime, sentAt) {
      lastReplyAt = phoneNow();
      // The server read its clock somewhere between request and reply. The offset moves only as far as that proves.
      const least = Date.parse(serverTime) - lastReplyAt;
      const most = Date.parse(serverTime) - sentAt;
      const offset = Math.min(Math.max(clockOffset, least), most);
      if (offset !== clockOffset) {
        clockOffset = offset;
        void writeValue(database, storedClockOffset, offset);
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
