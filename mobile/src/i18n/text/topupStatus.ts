const en = {
  title: 'Top-up status',
  status: { pending: 'Pending', success: 'Success', failed: 'Failed' },
  pending: "Don't buy it again. If it fails, or is still pending after 24 hours, its cost comes back.",
  refunded: 'Its cost of {{cost}} is back in your balance.',
  timedOut: "The provider didn't confirm it within 24 hours.",
  check: 'Check now',
  stillPending: 'Still pending at {{time}}',
  product: 'Product',
  number: 'Number',
  customer: 'Name',
  period: 'Period',
  token: 'Token',
  tariff: 'Tariff/power',
  meter: 'Meter',
  serial: 'Serial number',
  cost: 'Cost',
  profit: 'Profit',

  history: 'Top-up history',
  emptyTitle: 'No top-ups yet',
  emptyMessage: 'Each one that you sell shows here, with its receipt and token.',
};

const id: typeof en = {
  title: 'Status transaksi',
  status: { pending: 'Diproses', success: 'Berhasil', failed: 'Gagal' },
  pending: 'Jangan beli ulang. Jika gagal, atau belum selesai dalam 24 jam, modal kembali ke saldo.',
  refunded: 'Modal {{cost}} sudah kembali ke saldo.',
  timedOut: 'Penyedia tidak mengonfirmasi dalam 24 jam.',
  check: 'Cek sekarang',
  stillPending: 'Masih diproses per {{time}}',
  product: 'Produk',
  number: 'Nomor',
  customer: 'Nama',
  period: 'Periode',
  token: 'Token',
  tariff: 'Tarif/daya',
  meter: 'Meteran',
  serial: 'No. seri',
  cost: 'Modal',
  profit: 'Untung',

  history: 'Riwayat Pulsa & PPOB',
  emptyTitle: 'Belum ada penjualan',
  emptyMessage: 'Setiap penjualan tampil di sini beserta struk dan tokennya.',
};

export const topupStatus = { en, id };
