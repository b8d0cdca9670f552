const en = {
  title: 'This screen stopped working',
  message: 'If you were taking or sending money, check Transactions before you do it again.',
  goBack: 'Go back',
};

const id: typeof en = {
  title: 'Halaman ini bermasalah',
  message: 'Jika tadi sedang menerima atau mengirim uang, periksa Transaksi sebelum mengulanginya.',
  goBack: 'Kembali',
};

export const crash = { en, id };
