const en = {
  name: 'PIN',
  set: 'Set PIN',
  notSet: "You'll need it to move money out",
  change: 'Change PIN',
  forgot: 'Forgot PIN?',
  reset: 'Reset PIN',
  wasSet: 'PIN set',
  alreadySet: 'Your PIN is already set',
  alreadySetDetail: 'If you tried several and are unsure which went through, use "Forgot PIN?" in Settings.',
  wasChanged: 'PIN changed',
  wasReset: 'PIN reset',

  choose: 'Choose a new 6-digit PIN',
  repeat: 'Enter the new PIN again',
  mismatch: "The two PINs didn't match. Start again.",
  digitsTyped: '{{filled}} of 6 digits typed',
  purpose: 'It guards your balance. Keep it from everyone, your cashiers too.',
  changeMessage: "You'll confirm it with your current PIN.",
  resetMessage: "You'll confirm it with the owner's ID number and a code sent by WhatsApp.",

  promptTitle: 'Confirm with your PIN',
  confirmChange: 'Enter your current PIN.',
  wrong_one: 'Wrong PIN. {{count}} try left.',
  wrong_other: 'Wrong PIN. {{count}} tries left.',
  balanceShort: 'Your balance is {{shortfall}} short.',
  locked: 'Your PIN is locked',
  lockedUntil: 'Locked until {{time}}',
  lock: {
    pin_locked: 'Too many wrong PINs. Try again after {{time}}.',
    pin_reset_locked: 'Too many wrong ID numbers. Try again after {{time}}.',
    money_held: 'Your PIN was just reset, so no money can leave until {{time}}.',
    sign_in_locked: 'Too many wrong codes. Try again after {{time}}.',
  },

  resetWarning: 'A reset signs out your other phones, and no money can leave for 24 hours. Payments still come in.',
  idNumber: "Owner's ID number (NIK)",
  idNumberHint: 'The 16 digits given when the shop was registered.',
  moneyHeldUntil: 'Just reset. No money can leave until {{time}}.',
};

const id: typeof en = {
  name: 'PIN',
  set: 'Buat PIN',
  notSet: 'Diperlukan untuk memakai saldo',
  change: 'Ubah PIN',
  forgot: 'Lupa PIN?',
  reset: 'Atur ulang PIN',
  wasSet: 'PIN berhasil dibuat',
  alreadySet: 'PIN Anda sudah dibuat',
  alreadySetDetail: 'Jika ragu PIN mana yang tersimpan, pilih "Lupa PIN?" di Pengaturan.',
  wasChanged: 'PIN berhasil diubah',
  wasReset: 'PIN berhasil diatur ulang',

  choose: 'Buat PIN baru, 6 angka',
  repeat: 'Ulangi PIN baru',
  mismatch: 'Kedua PIN tidak sama. Ulangi dari awal.',
  digitsTyped: '{{filled}} dari 6 angka terisi',
  purpose: 'PIN menjaga saldo Anda. Rahasiakan dari siapa pun, termasuk kasir.',
  changeMessage: 'Setelah ini, konfirmasi dengan PIN lama.',
  resetMessage: 'Setelah ini, konfirmasi dengan NIK pemilik dan kode dari WhatsApp.',

  promptTitle: 'Masukkan PIN',
  confirmChange: 'Masukkan PIN lama Anda.',
  wrong_one: 'PIN salah. Sisa {{count}} percobaan.',
  wrong_other: 'PIN salah. Sisa {{count}} percobaan.',
  balanceShort: 'Saldo Anda kurang {{shortfall}}.',
  locked: 'PIN Anda terkunci',
  lockedUntil: 'Terkunci sampai {{time}}',
  lock: {
    pin_locked: 'Terlalu banyak PIN salah. Coba lagi setelah {{time}}.',
    pin_reset_locked: 'Terlalu banyak NIK salah. Coba lagi setelah {{time}}.',
    money_held: 'PIN baru diatur ulang, jadi saldo ditahan sampai {{time}}.',
    sign_in_locked: 'Terlalu banyak kode salah. Coba lagi setelah {{time}}.',
  },

  resetWarning:
    'Akun Anda akan keluar dari HP lain, dan saldo tidak bisa dipakai selama 24 jam. Pembayaran tetap masuk.',
  idNumber: 'NIK pemilik',
  idNumberHint: '16 angka yang dipakai saat mendaftarkan usaha.',
  moneyHeldUntil: 'Baru diatur ulang. Saldo ditahan sampai {{time}}.',
};

export const pin = { en, id };
