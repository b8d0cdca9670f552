const en = {
  title: 'Check a payment',
  by: { reference: 'By reference', amount: 'By amount' },
  reference: 'Last digits of the reference',
  referenceHint: "At least 4, from the RRN or reference number on the customer's screen.",
  hasLetters: 'It has letters',
  check: 'Check',
  another: 'Check another',
  verdict: {
    received: 'Received',
    earlier: 'Received earlier',
    used: 'Already used for a sale',
    refunded: 'Refunded',
  },
  advice: {
    received: "Compare the amount with the customer's screen.",
    earlier: 'This is not a new payment. Check its time before you hand anything over.',
    used: "It can't pay for anything else.",
    refunded: 'The money has gone back to the customer, or is on its way.',
  },
  several: '{{total}} payments end in {{ending}}',
  severalAdvice: "Choose the one whose reference is on the customer's screen.",
  notReceived: 'Not received',
  notReceivedAdvice:
    "No payment since {{since}} ends in {{ending}}, says the payment provider. Don't hand over the goods yet. For an older payment, type the whole reference.",
  unknown: "Can't check now",
  unknownAdvice: 'It may or may not have been paid.',
  amountCaveat: 'An earlier customer may have paid the same amount, so compare the time.',
  noneToday: 'No payment of {{amount}} is recorded today. To be sure, check by reference.',
};

const id: typeof en = {
  title: 'Cek pembayaran',
  by: { reference: 'No. referensi', amount: 'Nominal' },
  reference: 'Angka terakhir no. referensi',
  referenceHint: 'Minimal 4, dari RRN atau no. referensi di layar pembeli.',
  hasLetters: 'Ada hurufnya',
  check: 'Cek',
  another: 'Cek yang lain',
  verdict: {
    received: 'Sudah masuk',
    earlier: 'Pembayaran lama',
    used: 'Sudah dipakai untuk penjualan',
    refunded: 'Sudah dikembalikan',
  },
  advice: {
    received: 'Cocokkan nominalnya dengan layar pembeli.',
    earlier: 'Ini bukan pembayaran baru. Periksa waktunya sebelum menyerahkan barang.',
    used: 'Tidak bisa dipakai untuk belanja lain.',
    refunded: 'Dananya sudah atau sedang dikembalikan ke pembeli.',
  },
  several: '{{total}} pembayaran berakhiran {{ending}}',
  severalAdvice: 'Pilih yang no. referensinya sama dengan di layar pembeli.',
  notReceived: 'Belum masuk',
  notReceivedAdvice:
    'Menurut penyedia pembayaran, tidak ada pembayaran berakhiran {{ending}} sejak {{since}}. Jangan serahkan barang dulu. Untuk pembayaran yang lebih lama, ketik no. referensi lengkap.',
  unknown: 'Belum bisa dicek',
  unknownAdvice: 'Bisa jadi sudah dibayar, bisa juga belum.',
  amountCaveat: 'Pembeli sebelumnya mungkin membayar nominal yang sama, jadi cocokkan waktunya.',
  noneToday: 'Hari ini belum tercatat pembayaran {{amount}}. Supaya pasti, cek dengan no. referensi.',
};

export const paymentCheck = { en, id };
