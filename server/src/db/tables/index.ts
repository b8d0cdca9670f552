import type { DigiflazzPricesTable } from './digiflazzPrices';
import type { InvitationRow } from './invitations';
import type { InvoiceMailCountsTable, InvoicesTable } from './invoices';
import type { DailyMoneyOutTable, DailyTotalsTable, EventsTable, TransactionsTable, TransfersTable } from './ledger';
import type { AuditLogTable, OperatorAttemptsTable, OperatorRow, OperatorSessionsTable } from './operators';
import type { OutgoingMailTable } from './mail';
import type { CasesTable, PaymentsTable, QrOrdersTable } from './payments';
import type { MembersTable, MerchantsTable, PartnerProgramsTable, SessionsTable, UsersTable } from './people';
import type { PinsTable, PinVerifiersTable } from './pins';
import type { ProductsTable } from './products';
import type { HistoryReferencesTable, ReconciliationsTable } from './reconciliations';
import type { RefundRow } from './refunds';
import type { DailyGoodsTable, SaleQueuesTable, SalesTable } from './sales';
import type { ShiftsTable } from './shifts';
import type { SignInCodesTable } from './signInCodes';
import type { SoundboxesTable } from './soundboxes';
import type { BillsTable, DailyTopupProfitsTable, TopupsTable } from './topups';
import type { WhatsappCallersTable, WhatsappDaysTable } from './whatsappDays';
import type { BankAccountsTable, WithdrawalsTable } from './withdrawals';

/** Names are snake_case in SQL and camelCase here. */
export type Tables = {
  users: UsersTable;
  merchants: MerchantsTable;
  partnerPrograms: PartnerProgramsTable;
  members: MembersTable;
  sessions: SessionsTable;
  signInCodes: SignInCodesTable;
  whatsappDays: WhatsappDaysTable;
  whatsappCallers: WhatsappCallersTable;

  transactions: TransactionsTable;
  transfers: TransfersTable;
  dailyTotals: DailyTotalsTable;
  dailyMoneyOut: DailyMoneyOutTable;
  events: EventsTable;

  qrOrders: QrOrdersTable;
  payments: PaymentsTable;
  refunds: RefundRow;
  cases: CasesTable;
  reconciliations: ReconciliationsTable;
  historyReferences: HistoryReferencesTable;
  invoices: InvoicesTable;
  invoiceMailCounts: InvoiceMailCountsTable;

  bankAccounts: BankAccountsTable;
  withdrawals: WithdrawalsTable;

  sales: SalesTable;
  dailyGoods: DailyGoodsTable;
  saleQueues: SaleQueuesTable;

  outgoingMail: OutgoingMailTable;

  operators: OperatorRow;
  operatorSessions: OperatorSessionsTable;
  operatorAttempts: OperatorAttemptsTable;
  auditLog: AuditLogTable;
  invitations: InvitationRow;
  pins: PinsTable;
  pinVerifiers: PinVerifiersTable;
  products: ProductsTable;
  bills: BillsTable;
  digiflazzPrices: DigiflazzPricesTable;
  topups: TopupsTable;
  dailyTopupProfits: DailyTopupProfitsTable;
  soundboxes: SoundboxesTable;
  shifts: ShiftsTable;
};
