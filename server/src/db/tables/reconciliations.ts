import type { ColumnType, Generated, Selectable } from 'kysely';
import type { Claimable } from './claimable';

export type ReconciliationsTable = Claimable & {
  sequence: Generated<number>;
  /** The Jakarta day whose run this is. Null when an operator asked for it. */
  dailyFor: string | null;
  startedAt: Date;
  nextPage: Generated<number>;
  /** When the acquirer last gave a page. */
  progressedAt: Date;
  /** How many pages in a row have brought no new payment. */
  idlePages: Generated<number>;
  unreadableCount: Generated<number>;
  /** The rest is filled in at the end. */
  finishedAt: Date | null;
  /** Why the history wasn't read to its end. */
  failure: string | null;
  historyCount: number | null;
  recoveredCount: number | null;
  /** Stays null after a failure, since half a history proves no payment absent. */
  onlyOursCount: number | null;
  discrepancies: ColumnType<{ merchantId: string; problem: string }[] | null, never, string>;
};
export type ReconciliationRow = Selectable<ReconciliationsTable>;

/** The history that a run has read so far. A payment that we didn't have is kept whole. */
export type HistoryReferencesTable = { reconciliationId: string; reference: string; missingPayment: unknown };
