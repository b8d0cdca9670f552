const en = {
  title: 'Soundbox',
  summary: 'A speaker that announces each payment',
  emptyTitle: 'No soundbox linked',
  emptyMessage:
    'A soundbox says each QRIS payment aloud, even with this phone off. It is ordered separately. Without one, turn on "Speak the amount" in Settings.',
  link: 'Link a soundbox',
  linkSubmit: 'Link',
  linked: 'Soundbox linked',
  serial: 'Serial number',
  serialHint: 'The 12 letters and digits on its label',
  online: 'Online',
  offline: 'Offline',
  ready: 'Ready to announce payments',
  lastSeen: 'Last online: {{time}}',
  neverSeen: 'Switch it on and connect it to the internet',
  test: 'Test',
  testSent: 'Test sent. Listen to the soundbox.',
  unlink: 'Unlink',
  unlinkTitle: 'Unlink this soundbox?',
  unlinkMessage: '{{serial}} stops announcing your payments, and another shop can link it.',
  unlinkConfirm: 'Yes, unlink',
};

const id: typeof en = {
  title: 'Soundbox',
  summary: 'Speaker yang menyebutkan tiap pembayaran',
  emptyTitle: 'Belum ada soundbox',
  emptyMessage:
    'Soundbox menyebutkan tiap pembayaran QRIS, walau HP ini mati. Alatnya dipesan terpisah. Jika belum punya, aktifkan "Sebutkan nominal" di Pengaturan.',
  link: 'Hubungkan soundbox',
  linkSubmit: 'Hubungkan',
  linked: 'Soundbox ditambahkan',
  serial: 'Nomor seri',
  serialHint: '12 huruf dan angka pada labelnya',
  online: 'Online',
  offline: 'Offline',
  ready: 'Siap menyebutkan pembayaran',
  lastSeen: 'Terakhir online: {{time}}',
  neverSeen: 'Nyalakan dan sambungkan ke internet',
  test: 'Tes suara',
  testSent: 'Tes dikirim. Dengarkan soundbox Anda.',
  unlink: 'Lepas',
  unlinkTitle: 'Lepas soundbox ini?',
  unlinkMessage: '{{serial}} berhenti menyebutkan pembayaran Anda, dan bisa dipakai usaha lain.',
  unlinkConfirm: 'Ya, lepas',
};

export const soundbox = { en, id };
