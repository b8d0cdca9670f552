const en = {
  title: 'Register your business',
  cashierHint: "Are you a cashier? Ask the shop's owner to invite {{phone}}, and the invitation will appear here.",
  business: 'Business',
  owner: 'Owner',
  ownerName: 'Full name, as on your ID card',
  idNumber: 'ID number (NIK)',
  idNumberHint: 'The 16 digits on your KTP. Cashiers never see it.',
  partnerProgram: 'Partner program code (optional)',
  partnerProgramHint: 'If a local government or another partner gave you one.',
  consent: 'I agree that these details are stored, and given to the payment provider to register for QRIS.',
  submit: 'Submit for review',

  joinQuestion: 'Join this shop?',
  invitedBy: '{{phone}} invited you to be a cashier. A number can belong to only one shop.',
  join: 'Join as cashier',
  decline: 'Decline',
  invitation: 'Invitation',
  invitedTo: '{{shop}} invited you to be a cashier.',
  viewInvitation: 'View invitation',

  sentBack: 'Your application was sent back: {{reason}}',
  reason: 'Reason: {{reason}}',
  correct: 'Correct application',
  corrected: 'Application sent for review',
};

const id: typeof en = {
  title: 'Daftarkan usaha',
  cashierHint: 'Anda kasir? Minta pemilik usaha mengundang {{phone}}. Undangannya akan muncul di sini.',
  business: 'Usaha',
  owner: 'Pemilik',
  ownerName: 'Nama lengkap sesuai KTP',
  idNumber: 'NIK',
  idNumberHint: '16 angka di KTP Anda. Kasir tidak bisa melihatnya.',
  partnerProgram: 'Kode program mitra (opsional)',
  partnerProgramHint: 'Jika Anda mendapatkannya dari pemda atau mitra lain.',
  consent: 'Saya setuju data ini disimpan dan diberikan kepada penyedia pembayaran untuk pendaftaran QRIS.',
  submit: 'Kirim untuk ditinjau',

  joinQuestion: 'Gabung ke usaha ini?',
  invitedBy: '{{phone}} mengundang Anda menjadi kasir. Satu nomor hanya bisa terdaftar di satu usaha.',
  join: 'Gabung sebagai kasir',
  decline: 'Tolak',
  invitation: 'Undangan',
  invitedTo: '{{shop}} mengundang Anda menjadi kasir.',
  viewInvitation: 'Lihat undangan',

  sentBack: 'Pendaftaran Anda perlu diperbaiki: {{reason}}',
  reason: 'Alasan: {{reason}}',
  correct: 'Perbaiki pendaftaran',
  corrected: 'Pendaftaran dikirim untuk ditinjau',
};

export const onboarding = { en, id };
