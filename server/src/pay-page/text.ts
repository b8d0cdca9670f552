import type { Language } from '@qris/core/rules/language';

const en = {
  languageName: 'English',
  invoice: (number: string) => `Invoice ${number}`,
  invoiceFrom: (number: string, shop: string) => `Invoice ${number} from ${shop}.`,
  billedTo: 'Billed to',
  due: 'Due',
  overdue: 'Overdue',
  repeats: 'Repeats',
  recurrence: { weekly: 'Every week', monthly: 'Every month' },
  total: 'Total',
  pay: (amount: string) => `Pay ${amount}`,
  anyApp: 'Pay by QRIS, with any bank or e-wallet app.',
  paidOn: (time: string) => `Payment received on ${time}.`,
  viewReceipt: 'View receipt',
  viewInvoice: 'View invoice',

  waiting: 'Waiting for payment',
  timeLeft: '{time} left',
  payBefore: (time: string) => `Pay before ${time}`,
  qrisCode: 'QRIS code',
  saveImage: 'Save QR image',
  howToSave: 'Save the image, or take a screenshot.',
  howToPay: (name: string) =>
    `In your bank or e-wallet app, tap QRIS and pick it from the gallery. Check that it says ${name}, then pay.`,
  checkStatus: 'Check status',
  partPayment: (received: string, amount: string) =>
    `${received} of ${amount} has arrived. Contact the shop before you pay again.`,
  preparing: {
    title: 'Your code is being prepared',
    detail: 'The payment provider is slow. The code will appear here.',
  },

  paid: 'Paid',
  keepReceipt: 'This page is your receipt.',
  refund: { pending: 'Being refunded', success: 'Refunded' },
  refunded: (amount: string) => `The shop has refunded ${amount}, to the app that it was paid from.`,
  paidTo: 'Paid to',
  time: 'Time',
  paidWith: 'Paid with',
  reference: 'Reference',
  extraPayment: 'This invoice had already closed when your payment arrived. The shop has your money, so contact it.',
  paidTooMuch: (received: string) => `${received} arrived in all, which is more than was asked. Contact the shop.`,

  refused: 'The payment provider refused',
  codeExpired: 'This code has expired',
  codeCancelled: 'This code was cancelled',
  notPaid: 'It was not paid. If you saved its image, delete it.',
  notPaidInFull: 'It was not paid in full.',
  unconfirmed: "We can't confirm yet whether your code was paid. If your app says that it was, don't pay again.",
  newCode: 'Get a new code',

  closed: {
    paid: { title: 'This invoice has already been paid', detail: 'There is nothing more to pay.' },
    inactive: {
      title: 'This invoice is no longer active',
      detail: 'It takes no more payments. If you still need to pay, ask the shop for a new link.',
    },
    expired: {
      title: 'This invoice has expired',
      detail: 'Its due date has passed. Ask the shop to extend it, and this link will work again.',
    },
    suspended: {
      title: "This shop can't take payments now",
      detail: 'Contact the shop, or try this link again later.',
    },
  },
  unknownLink: {
    title: "This link doesn't lead to an invoice",
    detail: 'Check that you have the whole link, or ask the shop to send it again.',
  },
  busy: { title: 'Too many requests', detail: 'Wait a few minutes, and try again.' },
  failed: {
    title: 'Something went wrong',
    detail: "Try again in a moment. If you have already paid, don't pay again.",
  },
};

const id: typeof en = {
  languageName: 'Indonesia',
  invoice: (number) => `Tagihan ${number}`,
  invoiceFrom: (number, shop) => `Tagihan ${number} dari ${shop}.`,
  billedTo: 'Ditagihkan ke',
  due: 'Jatuh tempo',
  overdue: 'Lewat jatuh tempo',
  repeats: 'Berulang',
  recurrence: { weekly: 'Setiap minggu', monthly: 'Setiap bulan' },
  total: 'Total',
  pay: (amount) => `Bayar ${amount}`,
  anyApp: 'Bayar dengan QRIS, dari aplikasi bank atau dompet digital apa pun.',
  paidOn: (time) => `Pembayaran diterima pada ${time}.`,
  viewReceipt: 'Lihat bukti bayar',
  viewInvoice: 'Lihat tagihan',

  waiting: 'Menunggu pembayaran',
  timeLeft: 'Sisa {time}',
  payBefore: (time) => `Bayar sebelum ${time}`,
  qrisCode: 'Kode QRIS',
  saveImage: 'Simpan gambar QR',
  howToSave: 'Simpan gambarnya, atau ambil tangkapan layar.',
  howToPay: (name) =>
    `Di aplikasi bank atau dompet digital, ketuk QRIS dan pilih gambar dari galeri. Pastikan namanya ${name}, lalu bayar.`,
  checkStatus: 'Cek status',
  partPayment: (received, amount) => `${received} dari ${amount} sudah masuk. Hubungi penjual sebelum membayar lagi.`,
  preparing: { title: 'Kode sedang disiapkan', detail: 'Penyedia pembayaran sedang lambat. Kode akan tampil di sini.' },

  paid: 'Lunas',
  keepReceipt: 'Halaman ini adalah bukti bayar Anda.',
  refund: { pending: 'Sedang dikembalikan', success: 'Dikembalikan' },
  refunded: (amount) => `Penjual sudah mengembalikan ${amount} ke aplikasi yang dipakai membayar.`,
  paidTo: 'Dibayar ke',
  time: 'Waktu',
  paidWith: 'Dibayar lewat',
  reference: 'No. referensi',
  extraPayment: 'Tagihan ini sudah ditutup saat pembayaran Anda masuk. Uangnya diterima penjual, jadi hubungi penjual.',
  paidTooMuch: (received) => `Total yang masuk ${received}, lebih dari yang ditagih. Hubungi penjual.`,

  refused: 'Ditolak oleh penyedia pembayaran',
  codeExpired: 'Kode ini sudah kedaluwarsa',
  codeCancelled: 'Kode ini dibatalkan',
  notPaid: 'Kode ini tidak dibayar. Jika gambarnya tersimpan, hapus saja.',
  notPaidInFull: 'Kode ini tidak dibayar penuh.',
  unconfirmed:
    'Belum bisa dipastikan apakah kode Anda sudah dibayar. Jika di aplikasi Anda berhasil, jangan bayar lagi.',
  newCode: 'Minta kode baru',

  closed: {
    paid: { title: 'Tagihan ini sudah lunas', detail: 'Tidak ada lagi yang perlu dibayar.' },
    inactive: {
      title: 'Tagihan ini sudah tidak aktif',
      detail: 'Pembayaran sudah ditutup. Jika masih perlu membayar, minta link baru kepada penjual.',
    },
    expired: {
      title: 'Tagihan ini sudah kedaluwarsa',
      detail: 'Jatuh temponya sudah lewat. Minta penjual memperpanjangnya agar link ini bisa dipakai lagi.',
    },
    suspended: {
      title: 'Usaha ini sedang tidak bisa menerima pembayaran',
      detail: 'Hubungi penjual, atau buka lagi link ini nanti.',
    },
  },
  unknownLink: {
    title: 'Tagihan tidak ditemukan',
    detail: 'Pastikan link-nya lengkap, atau minta penjual mengirimnya lagi.',
  },
  busy: { title: 'Terlalu banyak permintaan', detail: 'Tunggu beberapa menit, lalu coba lagi.' },
  failed: { title: 'Terjadi kesalahan', detail: 'Coba lagi sebentar lagi. Jika sudah membayar, jangan bayar lagi.' },
};

export type Text = typeof en;

export const texts: Record<Language, Text> = { en, id };
