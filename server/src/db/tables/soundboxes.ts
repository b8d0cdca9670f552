import type { Generated, Selectable } from 'kysely';

export type SoundboxesTable = {
  id: string;
  serial: string;
  secretHash: Buffer;
  /** These two are null while it is not linked. */
  merchantId: string | null;
  linkedAt: Date | null;
  /** Its latest connection, in any process. A process that dies leaves it set, so `lastSeen` counts too. */
  connectionId: string | null;
  lastSeen: Date | null;
  /** The `sequence` of the last transaction that it acknowledged. */
  announcedThrough: Generated<number>;
  /** A test that it has yet to acknowledge. */
  testId: string | null;
  testRequestedAt: Date | null;
  createdAt: Date;
};
export type SoundboxRow = Selectable<SoundboxesTable>;
