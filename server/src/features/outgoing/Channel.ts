import type { Commit, Database } from '../../db/database';
import type { Claimable } from '../../db/tables/claimable';
import type { CaseKind } from '../../db/tables/payments';
import type { Outcome } from '../../ports/Outcome';
import type { PayoutStatus } from '../../ports/PaymentGateway';
import type { Services } from '../../services';

/** Money that has left the balance, and that the gateway is to deliver: a withdrawal or a refund. */
export type Outgoing = Claimable & {
  merchantId: string;
  /** It is `requested` only while the first attempt is the only one. */
  status: 'requested' | 'processing' | 'completed' | 'failed';
  createdAt: Date;
};

export type Ending = { status: 'completed' } | { status: 'failed'; failReason: string };

/** All that differs between withdrawals and refunds. The rules that they share are in this folder. */
export type Channel<Row extends Outgoing> = {
  table: 'withdrawals' | 'refunds';
  read(db: Database, id: string): Promise<Row>;
  send(services: Services, row: Row): Promise<Outcome<{ state: 'completed' | 'pending' }>>;
  query(services: Services, row: Row): Promise<Outcome<PayoutStatus>>;
  secondsBeforeQuery(services: Services): number;
  /** Ends its transactions. A failure returns their money. */
  settle(commit: Commit, row: Row, status: 'success' | 'failed', now: Date): Promise<void>;
  /** For one with no result, and for each result of the provider's that can contradict an operator's. */
  caseKinds: { stuck: CaseKind; completed: CaseKind; failed?: CaseKind };
  /** What the provider's result speaks of. Rows that share it make one case between them, when it contradicts them. */
  subjectOfResult(row: Row): string;
  /** Whether a later row has the same subject, so that the provider's result may speak of that one. */
  wasTriedAgain?(commit: Commit, row: Row): Promise<boolean>;
  caseDetails(row: Row): object;
};
