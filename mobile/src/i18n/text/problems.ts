import type { FieldProblem } from '@qris/core/api/fields';

const en: Record<FieldProblem, string> = {
  required: 'Fill this in',
  too_long: 'This is too long',
  unprintable: "This holds a character that can't be saved. Type it again.",
  not_a_phone: 'Enter an Indonesian mobile number, such as 0812 3456 7890',
  not_an_email: 'Enter an email address, such as nama@example.com',
  not_an_id_number: 'Check the 16 digits of the NIK against the KTP',
  not_a_tax_id: 'Check the 15 or 16 digits of the NPWP',
  not_a_postal_code: 'A postal code has 5 digits',
  not_a_category: 'Choose a category',
  consent_required: 'We need your consent to register the business',
  not_six_digits: 'Enter all 6 digits',
  easy_pin: 'Too easy to guess. Avoid one digit repeated, or digits in a run.',
  not_a_date: 'Choose a day between 2000 and 2099',
  not_a_count: 'Enter a whole number, 1 or more',
  count_too_large: 'This number is too large',
  reusable_only: 'This is only for a reusable invoice',
  not_whole_rupiah: 'Enter whole rupiah, with no cents',
  amount_too_small: 'This amount is too small',
  amount_too_large: 'An amount can have at most 13 digits',
};

const id: typeof en = {
  required: 'Wajib diisi',
  too_long: 'Terlalu panjang',
  unprintable: 'Ada karakter yang tidak bisa disimpan. Ketik ulang.',
  not_a_phone: 'Masukkan nomor HP Indonesia, misalnya 0812 3456 7890',
  not_an_email: 'Masukkan alamat email, misalnya nama@example.com',
  not_an_id_number: 'Cocokkan 16 angka NIK dengan KTP',
  not_a_tax_id: 'Periksa lagi 15 atau 16 angka NPWP',
  not_a_postal_code: 'Kode pos terdiri dari 5 angka',
  not_a_category: 'Pilih kategori usaha',
  consent_required: 'Kami perlu persetujuan Anda untuk mendaftarkan usaha',
  not_six_digits: 'Masukkan 6 angka',
  easy_pin: 'Terlalu mudah ditebak. Hindari angka yang sama semua atau berurutan.',
  not_a_date: 'Pilih tanggal antara tahun 2000 dan 2099',
  not_a_count: 'Masukkan angka bulat, paling sedikit 1',
  count_too_large: 'Angka ini terlalu besar',
  reusable_only: 'Hanya untuk tagihan yang bisa dipakai ulang',
  not_whole_rupiah: 'Masukkan rupiah bulat, tanpa sen',
  amount_too_small: 'Nominal terlalu kecil',
  amount_too_large: 'Nominal paling banyak 13 angka',
};

export const problems = { en, id };
