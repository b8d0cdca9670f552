const SALE_REFERENCE_LENGTH = 8;

type Referenced = { rrn: string | null; reference?: string | null; saleId?: string | null };

/** What a receipt shows, and a search finds: a payment's RRN, ours for money out, or the start of a cash sale's id. */
export function referenceOf({ rrn, reference, saleId }: Referenced): string | undefined {
  return rrn ?? reference ?? saleId?.slice(0, SALE_REFERENCE_LENGTH).toUpperCase();
}
