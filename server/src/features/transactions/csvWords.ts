import type { Language } from '@qris/core/rules/language';

const en = {
  headings: ['Time (WIB)', 'Type', 'Status', 'Gross', 'Fee', 'Net', 'Reference', 'Paid from', 'Note', 'Remarks', 'Id'],
  types: {
    qris_in: 'QRIS',
    invoice_in: 'Invoice',
    cash_in: 'Cash',
    topup: 'Top-up',
    withdrawal: 'Withdrawal',
    fee: 'Fee',
    refund: 'Refund',
    void: 'Void',
  },
  statuses: { pending: 'Pending', success: 'Success', failed: 'Failed' },
  oddities: { late: 'Late', extra: 'Extra payment', underpaid: 'Underpaid', overpaid: 'Overpaid' },
};

export type CsvWords = typeof en;

const id: CsvWords = {
  headings: [
    'Waktu (WIB)',
    'Jenis',
    'Status',
    'Kotor',
    'Biaya',
    'Bersih',
    'Referensi',
    'Dibayar dari',
    'Catatan',
    'Keterangan',
    'Id',
  ],
  types: {
    qris_in: 'QRIS',
    invoice_in: 'Tagihan',
    cash_in: 'Tunai',
    topup: 'Pulsa & PPOB',
    withdrawal: 'Tarik Dana',
    fee: 'Biaya',
    refund: 'Pengembalian',
    void: 'Pembatalan',
  },
  statuses: { pending: 'Diproses', success: 'Berhasil', failed: 'Gagal' },
  oddities: { late: 'Terlambat', extra: 'Pembayaran tambahan', underpaid: 'Kurang bayar', overpaid: 'Lebih bayar' },
};

export const csvWords: Record<Language, CsvWords> = { en, id };
