import { formatRupiah } from '@qris/core/rules/rupiah';

export function formatChange(amount: number): string {
  return amount > 0 ? `+${formatRupiah(amount)}` : formatRupiah(amount);
}
