const en = {
  type: {
    qris_in: 'QRIS',
    invoice_in: 'Invoice',
    cash_in: 'Cash',
    topup: 'Top-up',
    withdrawal: 'Withdrawal',
    fee: 'Fee',
    refund: 'Refund',
  },
  status: { pending: 'Pending', success: 'Paid', failed: 'Failed' },
  oddity: { late: 'Paid late', extra: 'Extra payment', underpaid: 'Underpaid', overpaid: 'Overpaid' },
  oddityExplained: {
    late: 'Paid after its code had expired or been cancelled. The money was received.',
    extra: 'An extra payment for something already paid. The money was received.',
    underpaid: 'This is less than the amount asked for.',
    overpaid: 'This is more than the amount asked for.',
  },
};

const id: typeof en = {
  type: {
    qris_in: 'QRIS',
    invoice_in: 'Tagihan',
    cash_in: 'Tunai',
    topup: 'Pulsa & PPOB',
    withdrawal: 'Tarik Dana',
    fee: 'Biaya',
    refund: 'Pengembalian',
  },
  status: { pending: 'Diproses', success: 'Lunas', failed: 'Gagal' },
  oddity: { late: 'Masuk terlambat', extra: 'Bayar ganda', underpaid: 'Kurang bayar', overpaid: 'Lebih bayar' },
  oddityExplained: {
    late: 'Dibayar setelah kodenya kedaluwarsa atau dibatalkan. Dana tetap masuk.',
    extra: 'Pembayaran ganda untuk pesanan yang sudah lunas. Dana tetap masuk.',
    underpaid: 'Nominal ini kurang dari yang ditagih.',
    overpaid: 'Nominal ini lebih dari yang ditagih.',
  },
};

export const transactions = { en, id };
