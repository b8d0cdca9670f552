export type Ending = 'success' | 'failed';
export type Status = 'pending' | Ending;

/** A transaction as the server should have it. */
export type Row = {
  type: 'qris_in' | 'invoice_in' | 'cash_in' | 'topup' | 'withdrawal' | 'fee' | 'refund' | 'void';
  gross: number;
  fee: number;
  status: Status;
  oddities: string[];
  time: Date;
  cart?: Cart;
  /** Its refund or void, unless that failed. */
  refund?: Row;
  profit?: number;
};

export type Cart = { id: string; quantity: number; total: number; isPaid: boolean };
