const en = {
  title: 'Check my sticker',
  aim: 'Point the camera at your sticker',
  why: 'Thieves paste their own code over it. Check it when you open each day.',
  noCamera: "The camera can't be used",
  denied: "Allow this app to use the camera in your phone's settings.",
  broken: 'Close any other app that is using it, and try again.',
  openSettings: 'Open settings',
  verdict: {
    ours: 'This sticker is yours',
    ours_for_one_payment: 'Yours, for one payment',
    another: 'Not your sticker',
    unreadable: "Not a shop's QRIS code",
  },
  advice: {
    ours: 'Payments to it reach this shop.',
    ours_for_one_payment: "This code expires, so it won't work as a sticker. Put up your poster instead.",
    another:
      "Whatever name it shows, it holds an account that isn't this shop's. Unless it is yours at another provider, take it down now.",
    unreadable: "It doesn't pay this shop. If it is on your counter, take it down and put up your poster.",
  },
  name: 'Name in the code',
  city: 'City',
  account: 'Account',
  scanAgain: 'Scan another',
  sharePoster: 'Share my poster to print',
};

const id: typeof en = {
  title: 'Cek stiker saya',
  aim: 'Arahkan kamera ke stiker Anda',
  why: 'Penipu bisa menempelkan kodenya di atas stiker Anda. Cek setiap kali buka.',
  noCamera: 'Kamera tidak bisa dipakai',
  denied: 'Izinkan aplikasi ini memakai kamera di pengaturan HP.',
  broken: 'Tutup aplikasi lain yang memakai kamera, lalu coba lagi.',
  openSettings: 'Buka pengaturan',
  verdict: {
    ours: 'Stiker ini milik Anda',
    ours_for_one_payment: 'Milik Anda, sekali bayar',
    another: 'Bukan stiker Anda',
    unreadable: 'Bukan kode QRIS usaha',
  },
  advice: {
    ours: 'Pembayaran ke stiker ini masuk ke usaha Anda.',
    ours_for_one_payment: 'Kode ini punya batas waktu, jadi tidak bisa dijadikan stiker. Pasang poster Anda.',
    another:
      'Apa pun namanya, kode ini memuat akun yang bukan milik usaha ini. Jika bukan QRIS Anda dari penyedia lain, segera lepas.',
    unreadable: 'Kode ini tidak membayar ke usaha Anda. Jika terpasang di kasir, lepas dan pasang poster Anda.',
  },
  name: 'Nama di kode',
  city: 'Kota',
  account: 'Akun',
  scanAgain: 'Pindai yang lain',
  sharePoster: 'Bagikan poster untuk dicetak',
};

export const stickerCheck = { en, id };
