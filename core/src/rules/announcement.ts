import { spokenRupiah } from './spokenRupiah';

const RECENT_MS = 5 * 60_000;

/** Holds no amount and no word of a payment, so that nobody hands goods over on hearing it. */
export const TEST_WORDS = 'Ini hanya tes suara. Soundbox Anda sudah terhubung.';

/** Such a payment must not pass for that of the customer at the counter. */
export function wasPaidEarlier(paidAt: Date | string, now: Date): boolean {
  return now.getTime() - new Date(paidAt).getTime() > RECENT_MS;
}

/** What a soundbox, or a phone, says of a payment. It is always in Indonesian. */
export function paymentWords({ gross, oddities }: { gross: number; oddities: string[] }, isEarlier: boolean): string {
  const amount = spokenRupiah(gross);
  if (isEarlier) return `Pembayaran sebelumnya, sebesar ${amount}, baru tercatat.`;
  if (oddities.includes('underpaid')) return `Kurang bayar. Baru diterima ${amount}.`;
  if (oddities.includes('extra')) return `Pembayaran ganda sebesar ${amount} masuk. Periksa aplikasi.`;
  return `Pembayaran QRIS sebesar ${amount} berhasil diterima.`;
}
