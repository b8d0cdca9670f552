const en = {
  appName: 'QRIS Merchant',
  offline: "You're offline",
  somethingWrong: 'Something went wrong. Try again.',
  notLoaded: "This couldn't be loaded",
  tryAgain: 'Try again',
  loading: 'Loading',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  yesterdayAt: 'Yesterday, {{time}}',
  deleteDigit: 'Delete last digit',
  qrisCode: 'QRIS code',
  shareImage: 'Share image',
};

const id: typeof en = {
  appName: 'QRIS Merchant',
  offline: 'Anda sedang offline',
  somethingWrong: 'Terjadi kesalahan. Coba lagi.',
  notLoaded: 'Data gagal dimuat',
  tryAgain: 'Coba lagi',
  loading: 'Memuat',
  cancel: 'Batal',
  close: 'Tutup',
  done: 'Selesai',
  yesterdayAt: 'Kemarin, {{time}}',
  deleteDigit: 'Hapus angka terakhir',
  qrisCode: 'Kode QRIS',
  shareImage: 'Bagikan gambar',
};

export const common = { en, id };
