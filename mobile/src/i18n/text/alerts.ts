const en = {
  received: '{{amount}} received',
  paidEarlier: '{{amount}} paid earlier, {{time}}',
  missed: '{{payments}} earlier payments, {{total}} in all',
  openForDetails: 'Paid by QRIS. Open the app for details.',
};

const id: typeof en = {
  received: '{{amount}} diterima',
  paidEarlier: '{{amount}} dibayar sebelumnya, {{time}}',
  missed: '{{payments}} pembayaran sebelumnya, total {{total}}',
  openForDetails: 'Dibayar dengan QRIS. Buka aplikasi untuk rinciannya.',
};

export const alerts = { en, id };
