const en = {
  title: 'Staff',
  summary: 'Invite and remove cashiers',
  emptyTitle: 'No cashiers yet',
  rights: "A cashier takes payments on their own phone. They can't see or move your balance.",
  cashiers: 'Cashiers',
  invitations: 'Invitations',
  status: { open: 'Waiting', expired: 'Expired', accepted: 'Joined', declined: 'Declined', withdrawn: 'Deleted' },

  invite: 'Invite a cashier',
  name: "Cashier's name",
  nameHint: 'Shown in transaction details and shifts.',
  phone: "Cashier's phone number",
  phoneHint: 'They sign in to this app with it, and are asked whether to join your shop.',
  email: 'Email (optional)',
  emailHint: "We'll send the steps there.",
  submit: 'Invite',
  invited: '{{name}} is invited',
  share: 'Share the invitation with {{name}}',
  shareText:
    'Hello {{name}}, you are invited to be a cashier at my shop. Open the QRIS Merchant app and sign in with {{phone}}.',

  remove: 'Remove {{name}}',
  removeTitle: 'Remove {{name}}?',
  removeMessage:
    "They are signed out at once, and can't take payments for your shop. Their sales stay in your records.",
  removeConfirm: 'Yes, remove',
  withdraw: 'Delete the invitation to {{name}}',
  withdrawTitle: 'Delete this invitation?',
  withdrawMessage: "{{name}} can't join unless you invite them again.",
  withdrawConfirm: 'Yes, delete',
};

const id: typeof en = {
  title: 'Karyawan',
  summary: 'Undang dan hapus kasir',
  emptyTitle: 'Belum ada kasir',
  rights: 'Kasir menerima pembayaran dari HP-nya sendiri, tanpa bisa melihat atau memakai saldo Anda.',
  cashiers: 'Kasir',
  invitations: 'Undangan',
  status: {
    open: 'Menunggu',
    expired: 'Kedaluwarsa',
    accepted: 'Bergabung',
    declined: 'Ditolak',
    withdrawn: 'Dihapus',
  },

  invite: 'Undang kasir',
  name: 'Nama kasir',
  nameHint: 'Tampil di rincian transaksi dan shift.',
  phone: 'Nomor HP kasir',
  phoneHint: 'Kasir masuk ke aplikasi ini dengan nomor tersebut, lalu diajak bergabung.',
  email: 'Email (opsional)',
  emailHint: 'Cara bergabung akan dikirim ke sini.',
  submit: 'Undang',
  invited: '{{name}} sudah diundang',
  share: 'Bagikan undangan ke {{name}}',
  shareText:
    'Halo {{name}}, Anda diundang menjadi kasir di usaha saya. Buka aplikasi QRIS Merchant, lalu masuk dengan nomor {{phone}}.',

  remove: 'Hapus {{name}}',
  removeTitle: 'Hapus {{name}}?',
  removeMessage:
    'Akunnya langsung keluar dan tidak bisa lagi menerima pembayaran usaha Anda. Penjualannya tetap tercatat.',
  removeConfirm: 'Ya, hapus',
  withdraw: 'Hapus undangan untuk {{name}}',
  withdrawTitle: 'Hapus undangan ini?',
  withdrawMessage: '{{name}} tidak bisa bergabung sampai Anda mengundangnya lagi.',
  withdrawConfirm: 'Ya, hapus',
};

export const staff = { en, id };
