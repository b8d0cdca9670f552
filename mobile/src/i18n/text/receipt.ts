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
};

export const receipt = { en, id };
