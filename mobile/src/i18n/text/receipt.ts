const en = {
  title: 'Receipt',
  method: 'Method',
  paidWith: 'Paid with',
  time: 'Time',
  reference: 'Reference',
  note: 'Note',
  thanks: 'Thank you',
  ownerOnly: 'Only you see this',
  fee: 'Fee',
  net: 'Added to your balance',
  shareText: 'Share text',
  subtotal: 'Subtotal',
  tendered: 'Cash',
  changeDue: 'Change to give',
  itemsMissing: "This sale's items couldn't be loaded. They appear once you're connected.",
  unsynced: {
    waiting: "Saved on this phone. It is sent by itself once you're connected.",
    refused: "The server refused this sale, so it isn't in your reports. Review it from the POS.",
  },
};

const id: typeof en = {
  title: 'Struk',
  method: 'Metode',
  paidWith: 'Dibayar lewat',
  time: 'Waktu',
  reference: 'No. referensi',
  note: 'Catatan',
  thanks: 'Terima kasih',
  ownerOnly: 'Hanya terlihat oleh Anda',
  fee: 'Biaya',
  net: 'Masuk ke saldo',
  shareText: 'Bagikan teks',
  subtotal: 'Subtotal',
  tendered: 'Tunai',
  changeDue: 'Berikan kembalian',
  itemsMissing: 'Rincian barang belum bisa dimuat. Rincian muncul setelah ada koneksi.',
  unsynced: {
    waiting: 'Tersimpan di HP ini. Terkirim otomatis setelah ada koneksi.',
    refused: 'Penjualan ini ditolak server, jadi belum masuk laporan. Periksa dari Kasir.',
  },
};

export const receipt = { en, id };
