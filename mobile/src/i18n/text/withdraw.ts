const en = {
  title: 'Withdraw',
  account: 'To account',
  net: 'You receive',
  feeOnTop: 'Fee {{fee}} · {{debit}} from your balance',
  feeAlone: 'Fee {{fee}} for each withdrawal',
  balance: 'Balance {{balance}}',
  all: 'Withdraw all',
  tooMuch: 'After the {{fee}} fee, you can withdraw at most {{most}}.',
  submit: 'Continue',
  pinMessage: '{{amount}} goes to {{account}}, {{name}}. The fee is {{fee}}.',
  unanswered: "No answer came, so this withdrawal may have gone through. Trying again can't send a second one.",
  recovered: 'Your earlier request did arrive. This is it, and no other was made.',
  noAccount: 'No verified bank account',
  noAccountDetail: "Add an account in the owner's or the business's name to withdraw to.",

  one: 'Withdrawal',
  status: { requested: 'Requested', processing: 'Processing', completed: 'Completed', failed: 'Failed' },
  explained: {
    requested: 'It is about to be sent to the bank.',
    processing: "The bank hasn't confirmed it yet. You needn't wait here.",
    completed: 'The bank has confirmed the transfer.',
    failed: 'The amount and the fee are back in your balance.',
  },
  accountName: 'Account holder',
  debit: 'From your balance',
  refund: 'Back in your balance',

  history: 'Withdrawal history',
  emptyTitle: 'No withdrawals yet',
  emptyMessage: 'Each withdrawal shows here, with its status.',
};

const id: typeof en = {
  title: 'Tarik Dana',
  account: 'Rekening tujuan',
  net: 'Dana yang diterima',
  feeOnTop: 'Biaya {{fee}} · total {{debit}}',
  feeAlone: 'Biaya {{fee}} per penarikan',
  balance: 'Saldo {{balance}}',
  all: 'Tarik semua',
  tooMuch: 'Setelah biaya {{fee}}, yang bisa ditarik paling banyak {{most}}.',
  submit: 'Lanjut',
  pinMessage: '{{amount}} dikirim ke {{account}} a.n. {{name}}. Biayanya {{fee}}.',
  unanswered: 'Belum ada jawaban, jadi penarikan ini mungkin sudah terkirim. Mencoba lagi tidak akan membuatnya ganda.',
  recovered: 'Permintaan Anda sebelumnya ternyata sudah masuk. Ini rinciannya, dan tidak ada penarikan lain.',
  noAccount: 'Belum ada rekening terverifikasi',
  noAccountDetail: 'Tambahkan rekening atas nama pemilik atau usaha untuk menarik dana.',

  one: 'Penarikan',
  status: { requested: 'Diajukan', processing: 'Diproses', completed: 'Berhasil', failed: 'Gagal' },
  explained: {
    requested: 'Segera dikirim ke bank.',
    processing: 'Bank belum mengonfirmasi. Anda tidak perlu menunggu di sini.',
    completed: 'Transfer sudah dikonfirmasi bank.',
    failed: 'Nominal dan biayanya sudah kembali ke saldo.',
  },
  accountName: 'Atas nama',
  debit: 'Dipotong dari saldo',
  refund: 'Kembali ke saldo',

  history: 'Riwayat penarikan',
  emptyTitle: 'Belum ada penarikan',
  emptyMessage: 'Setiap penarikan tampil di sini beserta statusnya.',
};

export const withdraw = { en, id };
