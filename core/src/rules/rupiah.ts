/** The 13 digits that a QRIS payload holds. There is no other cap on amounts. */
export const MAX_RUPIAH = 9_999_999_999_999;

/** Bank Indonesia's cap on one QRIS payment. The acquirer enforces it, and the app only warns. */
export const NATIONAL_PAYMENT_CAP = 10_000_000;

export type RupiahProblem = 'required' | 'not_whole_rupiah' | 'amount_too_small' | 'amount_too_large';
export type ParsedRupiah = { ok: true; amount: number } | { ok: false; problem: RupiahProblem };

const CURRENCY_PREFIX = /^(?:rp\.?|idr)\s*/i;

/**
 * Each form captures the whole rupiah, and may end in `,-` or `,00` for "no cents".
 * One mark never parts both thousands and cents: `20.000.00` is as likely twenty million with a digit missing.
 */
const WRITTEN_FORMS = [
  /^(\d+)(?:[.,](?:-|00))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:[.,]-|,00)?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:[.,]-|\.00)?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](?:-|00))?$/,
];

/** `Rp18.000`, or `-Rp18.000`, in both languages. */
export function formatRupiah(amount: number): string {
  const sign = amount < 0 ? '-' : '';
  const digits = String(Math.abs(amount));
  return `${sign}Rp${digits.replace(/\B(?=(\d{3})+$)/g, '.')}`;
}

/** Reads an amount as people write it. Text that could mean a fraction, such as `20,5`, is refused, not guessed at. */
export function parseRupiah(text: string): ParsedRupiah {
  const written = text.replace(/\s+/g, ' ').trim().replace(CURRENCY_PREFIX, '');
  if (written === '') {
    return { ok: false, problem: 'required' };
  }
  if (written.startsWith('-')) {
    return { ok: false, problem: 'amount_too_small' };
  }

  const whole = WRITTEN_FORMS.map((form) => form.exec(written)?.[1]).find((match) => match !== undefined);
  if (whole === undefined) {
    return { ok: false, problem: 'not_whole_rupiah' };
  }

  const amount = Number(whole.replace(/\D/g, ''));
  if (amount > MAX_RUPIAH) {
    return { ok: false, problem: 'amount_too_large' };
  }
  return { ok: true, amount };
}
