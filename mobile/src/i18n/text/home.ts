const en = {
  tab: 'Home',
  balance: 'Balance',
  incomeToday: "Today's income",
  incomeOn: 'Income on {{day}}',
  count_one: '{{count}} transaction',
  count_other: '{{count}} transactions',
  afterRefunds: 'After {{amount}} in refunds',
  showQr: 'Shop QR',
  charge: 'Charge an amount',
  latest: 'Latest transactions',
  emptyTitle: 'No transactions yet',
  emptyMessage: 'Each payment shows here as soon as it arrives.',
  status: {
    pending_review:
      'Your shop is being reviewed. You can sell for cash now. QRIS, invoices, top-ups and withdrawals open once it is approved.',
    suspended:
      'Your shop is suspended, so QR codes, invoices, top-ups and withdrawals are closed. Cash sales and payments to your printed code still count.',
  },
};

const id: typeof en = {
  tab: 'Beranda',
  balance: 'Saldo',
  incomeToday: 'Pemasukan hari ini',
  incomeOn: 'Pemasukan {{day}}',
  count_one: '{{count}} transaksi',
  count_other: '{{count}} transaksi',
  afterRefunds: 'Setelah pengembalian {{amount}}',
  showQr: 'QR Toko',
  charge: 'Terima pembayaran',
  latest: 'Transaksi terakhir',
  emptyTitle: 'Belum ada transaksi',
  emptyMessage: 'Setiap pembayaran langsung muncul di sini.',
  status: {
    pending_review:
      'Usaha Anda sedang ditinjau. Penjualan tunai sudah bisa. QRIS, tagihan, pulsa, dan tarik dana terbuka setelah disetujui.',
    suspended:
      'Usaha Anda ditangguhkan, jadi kode QR, tagihan, pulsa, dan tarik dana ditutup. Penjualan tunai dan pembayaran ke QR cetak tetap masuk.',
  },
};

export const home = { en, id };
