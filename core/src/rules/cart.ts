import { MAX_RUPIAH } from './rupiah';

export const MAX_LINES = 200;
export const MAX_QUANTITY = 9_999;

type Line = { price: number; qty: number };
type Cart = { items: readonly Line[]; discount: number };
type Charge = Cart & { method: 'qris' | 'cash'; tendered?: number | null };

/** Each is also the server's refusal. */
type ChargeProblem = 'total_too_large' | 'discount_too_large' | 'tendered_too_low' | 'nothing_to_pay';

/** A customer rounds the total up to a multiple of one of these. */
const BANKNOTES = [5_000, 10_000, 20_000, 50_000, 100_000];

export function lineTotal({ price, qty }: Line): number {
  return price * qty;
}

export function subtotalOf(lines: readonly Line[]): number {
  return lines.reduce((sum, line) => sum + lineTotal(line), 0);
}

export function totalOf({ items, discount }: Cart): number {
  return subtotalOf(items) - discount;
}

export function changeFor(total: number, tendered: number): number {
  return tendered - total;
}

/** Why a cart can't be charged this way, or null if it can. Cash may settle a total of 0, and a code may not. */
export function chargeProblem(charge: Charge): ChargeProblem | null {
  if (subtotalOf(charge.items) > MAX_RUPIAH) return 'total_too_large';

  const { method, tendered } = charge;
  const total = totalOf(charge);
  if (total < 0) return 'discount_too_large';
  if (method === 'qris') return total === 0 ? 'nothing_to_pay' : null;
  return typeof tendered === 'number' && tendered >= total ? null : 'tendered_too_low';
}

/** What a customer without the exact amount is likely to hand over, smallest first. There are at most five. */
export function likelyTenders(total: number): number[] {
  const roundedUp = BANKNOTES.map((note) => Math.ceil(total / note) * note);
  const tenders = roundedUp.filter((tender) => tender > total && tender <= MAX_RUPIAH);
  return [...new Set(tenders)].sort((first, second) => first - second);
}
