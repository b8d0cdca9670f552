import type { Topup } from '@qris/core/api/topups';
import type { Generated, Selectable } from 'kysely';
import type { Claimable } from './claimable';

/** A bill that was looked up, and can be paid on that day. */
export type BillsTable = {
  id: string;
  merchantId: string;
  reference: string;
  productCode: string;
  customerNumber: string;
  customerName: string;
  period: string | null;
  cost: number;
  day: string;
};

export type TopupsTable = Claimable &
  Omit<Topup, 'createdAt'> & {
    sequence: Generated<number>;
    billId: string | null;
    transactionId: string;
    /** When a call to the biller about it last began. */
    lastCalledAt: Date;
    /** The biller last said that it doesn't know this top-up. */
    needsResending: Generated<boolean>;
    createdAt: Date;
  };
export type TopupRow = Selectable<TopupsTable>;

/** Selling prices less costs, of the successful top-ups bought on each Jakarta day. */
export type DailyTopupProfitsTable = { merchantId: string; day: string; profit: number };
