const en = {
  title: 'Settings',
  role: { owner: 'Owner', cashier: 'Cashier' },
  shop: 'Shop',
  security: 'Security',
  thisPhone: 'This phone',
  paymentSound: 'Payment sound',
  alertsNeedApp: 'Alerts come only while the app is running.',
  speakAmount: 'Speak the amount',
  speakAmountDetail: 'In Indonesian, as a soundbox does.',
  language: 'Language',
  others: {
    signOut: 'Sign out on other phones',
    title: 'Sign out on other phones?',
    message:
      'Do this if a phone was lost or lent. Your number stays signed in here only. Other numbers are not affected.',
    confirm: 'Yes, sign them out',
    done: 'Signed out on all other phones',
  },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutConfirm: 'Yes, sign out',
  signOutMessage: "This phone will stop announcing payments, and you'll need a new code to sign in.",
};

const id: typeof en = {
  title: 'Pengaturan',
  role: { owner: 'Pemilik', cashier: 'Kasir' },
  shop: 'Usaha',
  security: 'Keamanan',
  thisPhone: 'HP ini',
  paymentSound: 'Suara pembayaran',
  alertsNeedApp: 'Notifikasi hanya muncul selama aplikasi berjalan.',
  speakAmount: 'Sebutkan nominal',
  speakAmountDetail: 'HP berbicara seperti soundbox.',
  language: 'Bahasa',
  others: {
    signOut: 'Keluar dari HP lain',
    title: 'Keluar dari HP lain?',
    message:
      'Lakukan ini jika HP hilang atau dipinjam. Nomor Anda hanya tetap masuk di HP ini. Nomor lain tidak terpengaruh.',
    confirm: 'Ya, keluarkan',
    done: 'Sudah keluar dari semua HP lain',
  },
  signOut: 'Keluar',
  signOutTitle: 'Keluar dari akun?',
  signOutConfirm: 'Ya, keluar',
  signOutMessage: 'HP ini tidak lagi memberi tahu pembayaran masuk, dan Anda perlu kode baru untuk masuk lagi.',
};

export const settings = { en, id };
