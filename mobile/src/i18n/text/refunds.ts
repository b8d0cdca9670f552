const en = {
  qris: {
    name: 'Refund',
    start: 'Refund this payment',
    view: 'View refund',
    effect: "The whole amount leaves your balance and goes back to the payer. This can't be undone.",
    confirm: 'Refund {{amount}} to the payer.',
  },
  cash: {
    name: 'Void',
    start: 'Void this sale',
    view: 'View void',
    effect: "The sale is taken off your income, and you hand the cash back. This can't be undone.",
    confirm: 'Void this sale of {{amount}}.',
  },
  feeKept: "The payment's fee of {{fee}} isn't given back.",
  notSynced: 'This sale can be voided once it has synced and you are online.',
  earlierShift: "If the sale is from an earlier shift, note the cash as paid out in today's shift.",
  reason: 'Reason',
  reasonHint: 'It stays in your history, where cashiers see it too',
  paidTwice: 'Paid twice',
  continue: 'Continue',
  stage: { pending: 'Being refunded', success: 'Refunded', failed: 'Refund failed', voided: 'Voided' },
  explained: {
    pending: "We're waiting for the provider. Don't pay the customer back another way meanwhile.",
    success: 'It went back to the bank or wallet that paid.',
    failed: "The customer didn't get it, and it is back in your balance.",
    voided: 'Hand the cash back, if you took it.',
  },
};

const id: typeof en = {
  qris: {
    name: 'Pengembalian',
    start: 'Kembalikan dana',
    view: 'Lihat pengembalian',
    effect: 'Seluruh nominal dipotong dari saldo dan dikembalikan ke pembayar. Ini tidak bisa diurungkan.',
    confirm: 'Kembalikan {{amount}} ke pembayar.',
  },
  cash: {
    name: 'Pembatalan',
    start: 'Batalkan penjualan',
    view: 'Lihat pembatalan',
    effect: 'Penjualan dikurangi dari pemasukan, dan uang tunainya Anda kembalikan. Ini tidak bisa diurungkan.',
    confirm: 'Batalkan penjualan {{amount}} ini.',
  },
  feeKept: 'Biaya {{fee}} tidak dikembalikan.',
  notSynced: 'Penjualan ini bisa dibatalkan setelah terkirim dan Anda online.',
  earlierShift: 'Jika penjualannya dari shift sebelumnya, catat uangnya sebagai kas keluar di shift sekarang.',
  reason: 'Alasan',
  reasonHint: 'Tersimpan di riwayat, dan bisa dilihat kasir',
  paidTwice: 'Terbayar dua kali',
  continue: 'Lanjut',
  stage: {
    pending: 'Sedang dikembalikan',
    success: 'Dikembalikan',
    failed: 'Pengembalian gagal',
    voided: 'Dibatalkan',
  },
  explained: {
    pending: 'Menunggu jawaban penyedia. Jangan kembalikan uang pelanggan dengan cara lain dulu.',
    success: 'Dana sudah kembali ke bank atau dompet digital pembayar.',
    failed: 'Dana tidak sampai ke pelanggan, dan sudah kembali ke saldo Anda.',
    voided: 'Kembalikan uang tunainya, jika sudah Anda terima.',
  },
};

export const refunds = { en, id };
