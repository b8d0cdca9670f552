const en = {
  title: 'Unsynced sales',
  status: { waiting: 'Not synced', refused: 'Refused' },
  waiting_one: '{{count}} sale waiting to sync',
  waiting_other: '{{count}} sales waiting to sync',
  refused_one: '{{count}} sale was refused',
  refused_other: '{{count}} sales were refused',
  explanation:
    "These cash sales are only on this phone, so don't uninstall the app. Those waiting are sent when you're online.",
  allSynced: 'All sales are synced',
  retry: 'Send again',
  discard: 'Discard',
  discardTitle: 'Discard this sale?',
  discardMessage: "Its {{total}} will never reach your reports. This can't be undone.",
  discardConfirm: 'Yes, discard',
  staysOnPhone_one: '{{count}} unsynced sale stays on this phone until someone from this shop signs in.',
  staysOnPhone_other: '{{count}} unsynced sales stay on this phone until someone from this shop signs in.',
};

const id: typeof en = {
  title: 'Belum terkirim',
  status: { waiting: 'Belum terkirim', refused: 'Ditolak' },
  waiting_one: '{{count}} penjualan belum terkirim',
  waiting_other: '{{count}} penjualan belum terkirim',
  refused_one: '{{count}} penjualan ditolak',
  refused_other: '{{count}} penjualan ditolak',
  explanation:
    'Penjualan tunai ini baru ada di HP ini, jadi jangan hapus aplikasinya. Yang menunggu akan terkirim saat online.',
  allSynced: 'Semua penjualan sudah terkirim',
  retry: 'Kirim ulang',
  discard: 'Buang',
  discardTitle: 'Buang penjualan ini?',
  discardMessage: '{{total}} tidak akan masuk ke laporan. Ini tidak bisa dibatalkan.',
  discardConfirm: 'Ya, buang',
  staysOnPhone_one: '{{count}} penjualan yang belum terkirim tetap di HP ini sampai anggota usaha ini masuk lagi.',
  staysOnPhone_other: '{{count}} penjualan yang belum terkirim tetap di HP ini sampai anggota usaha ini masuk lagi.',
};

export const saleQueue = { en, id };
