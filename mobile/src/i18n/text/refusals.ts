import type { RefusalCode } from '@qris/core/api/refusals';

/** A provider's refusal has no text here, since it is shown in the provider's own words. */
const en: Record<Exclude<RefusalCode, 'provider_refused'>, string> = {
  invalid_request: "Something entered isn't valid. Check it and try again.",
  too_large: 'This is too much to send at once.',
  too_many_requests: 'Too many requests. Wait a moment and try again.',
  not_found: "This couldn't be found.",
  id_reused: 'This was already sent with other details. Go back and start again.',
  provider_unreachable: "The payment provider didn't answer. Try again.",
  payment_under_review: "The customer has paid, and we are checking the payment. Don't charge again.",

  signed_out: 'Your session has ended. Sign in again.',
  forbidden: "This account isn't allowed to do that.",
  invalid_code: 'Invalid code',
  code_expired: 'Invalid code. It has expired, so ask for a new one.',
  sign_in_locked: 'Too many wrong codes. Try again later.',
  resend_too_soon: 'A code was just sent. Wait before asking for another.',
  too_many_codes: 'Too many codes were sent to this number today.',
  code_not_sent: "The code couldn't be sent. Try again.",

  unknown_partner_program: 'No partner program has this code. Check it, or leave it empty.',
  application_not_sent_back: "This application has already been sent, and can't be changed now.",

  already_in_shop: 'This number already belongs to a shop.',
  already_staff: 'This number is already in your shop.',
  too_many_staff: 'A shop can have 100 cashiers and open invitations. Remove one first.',
  too_many_invitations: 'A shop can send 100 invitations a day. Try again tomorrow.',
  invitation_closed: 'This invitation is no longer open.',

  total_too_large: 'A total can have at most 13 digits.',
  discount_too_large: 'The discount is more than the subtotal.',
  tendered_too_low: 'The cash tendered is less than the total.',
  nothing_to_pay: 'A QRIS payment needs a total of at least Rp1.',
  unknown_cashier: 'This sale names a cashier who was never in this shop.',
  sale_already_paid: "An earlier charge of this cart was paid. Don't charge again.",

  invoice_not_draft: 'Only a draft can be edited or deleted.',
  invoice_not_open: 'This invoice is not open.',
  invoice_recurs: "A recurring invoice's due date moves only when it is paid.",
  due_date_past: 'This due date has passed. Choose today or later.',

  insufficient_balance: 'Your balance is too low.',
  money_held: 'No money can leave for 24 hours after a PIN reset.',

  pin_required: 'Enter your PIN again.',
  product_unavailable: "This product isn't available now. Choose another.",
  invalid_customer_number: "This isn't a valid number for this product.",
  wrong_mobile_operator: "This product is for another operator's numbers.",
  cost_changed: 'The cost has changed. Check the new one, and confirm again.',
  bill_not_looked_up: 'Look this bill up again.',
  bought_today: 'You already bought this product for this number today.',
  check_too_soon: 'The provider was just asked. Try again in a minute.',

  account_already_added: 'This bank account has already been added.',
  too_many_accounts: 'A shop can have 20 bank accounts. Delete one first.',
  account_in_use: 'A withdrawal to this account is still under way. Delete it once that has ended.',
  account_not_verified: 'This bank account is not verified. Choose another.',
  fee_changed: 'The withdrawal fee has changed. Check it, and try again.',

  already_refunded: 'This has been refunded, or is being refunded.',
  not_refundable: "This transaction can't be refunded.",

  shift_closed: 'This shift was already closed on another phone.',

  pin_not_set: 'Set a PIN first.',
  pin_already_set: 'This shop already has a PIN.',
  wrong_pin: 'Wrong PIN.',
  pin_locked: 'Too many wrong PINs. Try again later.',
  wrong_id_number: "This is not the owner's ID number. Ask for a new code, and try again.",
  pin_reset_locked: 'Too many wrong ID numbers. Try again later.',

  merchant_not_active: "This shop isn't active, so it can only take cash for now.",

  sku_taken: 'Another product has this SKU',
  too_many_products: 'A shop can have 10,000 products. Delete one first.',

  unknown_soundbox: 'No soundbox has this serial number. Check its label.',
  soundbox_taken: 'This soundbox is linked to another shop, which must unlink it first.',
  soundbox_offline: 'This soundbox is offline. Check its power and signal.',
  too_many_soundboxes: 'A shop can have 20 soundboxes. Unlink one first.',

  payment_already_used: 'This payment has already been used for something else.',
  payment_too_small: "This payment doesn't cover the total.",
};

const id: typeof en = {
  invalid_request: 'Ada isian yang tidak sesuai. Periksa, lalu coba lagi.',
  too_large: 'Data terlalu besar untuk dikirim sekaligus.',
  too_many_requests: 'Terlalu banyak permintaan. Tunggu sebentar, lalu coba lagi.',
  not_found: 'Data tidak ditemukan.',
  id_reused: 'Data ini sudah terkirim dengan rincian lain. Kembali, lalu ulangi.',
  provider_unreachable: 'Penyedia pembayaran tidak menjawab. Coba lagi.',
  payment_under_review: 'Pembeli sudah membayar, dan pembayarannya sedang kami periksa. Jangan tagih lagi.',

  signed_out: 'Sesi Anda sudah berakhir. Silakan masuk lagi.',
  forbidden: 'Akun ini tidak punya akses untuk itu.',
  invalid_code: 'Kode salah',
  code_expired: 'Kode sudah kedaluwarsa. Minta kode baru.',
  sign_in_locked: 'Terlalu banyak kode salah. Coba lagi nanti.',
  resend_too_soon: 'Kode baru saja dikirim. Tunggu sebelum meminta lagi.',
  too_many_codes: 'Terlalu banyak kode dikirim ke nomor ini hari ini.',
  code_not_sent: 'Kode gagal dikirim. Coba lagi.',

  unknown_partner_program: 'Kode program mitra tidak ditemukan. Periksa lagi, atau kosongkan.',
  application_not_sent_back: 'Pendaftaran ini sudah terkirim dan tidak bisa diubah sekarang.',

  already_in_shop: 'Nomor ini sudah terdaftar di sebuah usaha.',
  already_staff: 'Nomor ini sudah ada di usaha Anda.',
  too_many_staff: 'Satu usaha paling banyak punya 100 kasir dan undangan. Hapus salah satu dulu.',
  too_many_invitations: 'Satu usaha paling banyak mengirim 100 undangan sehari. Coba lagi besok.',
  invitation_closed: 'Undangan ini sudah tidak berlaku.',

  total_too_large: 'Total paling banyak 13 angka.',
  discount_too_large: 'Diskon melebihi subtotal.',
  tendered_too_low: 'Uang yang diterima kurang dari total.',
  nothing_to_pay: 'Pembayaran QRIS paling sedikit Rp1.',
  unknown_cashier: 'Kasir pada penjualan ini tidak pernah terdaftar di usaha ini.',
  sale_already_paid: 'Keranjang ini sudah dibayar sebelumnya. Jangan tagih lagi.',

  invoice_not_draft: 'Hanya draf yang bisa diubah atau dihapus.',
  invoice_not_open: 'Tagihan ini sedang tidak aktif.',
  invoice_recurs: 'Jatuh tempo tagihan berkala hanya bergeser setelah dibayar.',
  due_date_past: 'Tanggal jatuh tempo sudah lewat. Pilih hari ini atau sesudahnya.',

  insufficient_balance: 'Saldo Anda tidak cukup.',
  money_held: 'Dana tidak bisa keluar selama 24 jam setelah PIN diatur ulang.',

  pin_required: 'Masukkan PIN Anda lagi.',
  product_unavailable: 'Produk ini sedang tidak tersedia. Pilih yang lain.',
  invalid_customer_number: 'Nomor ini tidak sesuai untuk produk ini.',
  wrong_mobile_operator: 'Produk ini untuk nomor operator lain.',
  cost_changed: 'Harga modal berubah. Periksa harga barunya, lalu konfirmasi lagi.',
  bill_not_looked_up: 'Cek tagihan ini sekali lagi.',
  bought_today: 'Produk ini sudah dibeli untuk nomor ini hari ini.',
  check_too_soon: 'Status baru saja ditanyakan ke penyedia. Coba lagi satu menit lagi.',

  account_already_added: 'Rekening ini sudah ditambahkan.',
  too_many_accounts: 'Satu usaha paling banyak punya 20 rekening. Hapus salah satu dulu.',
  account_in_use: 'Penarikan ke rekening ini masih diproses. Hapus setelah selesai.',
  account_not_verified: 'Rekening ini belum terverifikasi. Pilih rekening lain.',
  fee_changed: 'Biaya penarikan berubah. Periksa, lalu coba lagi.',

  already_refunded: 'Dana transaksi ini sudah atau sedang dikembalikan.',
  not_refundable: 'Dana transaksi ini tidak bisa dikembalikan.',

  shift_closed: 'Shift ini sudah ditutup di HP lain.',

  pin_not_set: 'Buat PIN dulu.',
  pin_already_set: 'Usaha ini sudah punya PIN.',
  wrong_pin: 'PIN salah.',
  pin_locked: 'Terlalu banyak PIN salah. Coba lagi nanti.',
  wrong_id_number: 'Ini bukan NIK pemilik. Minta kode baru, lalu coba lagi.',
  pin_reset_locked: 'Terlalu banyak NIK salah. Coba lagi nanti.',

  merchant_not_active: 'Usaha ini tidak aktif, jadi sementara hanya bisa menerima tunai.',

  sku_taken: 'SKU ini sudah dipakai produk lain',
  too_many_products: 'Satu usaha bisa punya 10.000 produk. Hapus salah satu dulu.',

  unknown_soundbox: 'Nomor seri ini tidak terdaftar. Periksa labelnya.',
  soundbox_taken: 'Soundbox ini terhubung ke usaha lain, dan harus dilepas dulu di sana.',
  soundbox_offline: 'Soundbox ini sedang offline. Periksa daya dan sinyalnya.',
  too_many_soundboxes: 'Satu usaha bisa punya 20 soundbox. Lepas salah satu dulu.',

  payment_already_used: 'Pembayaran ini sudah dipakai untuk transaksi lain.',
  payment_too_small: 'Pembayaran ini kurang dari total belanja.',
};

export const refusals = { en, id };
