const SALE_REFERENCE_LENGTH = 8;

/** What a receipt shows, and a search finds: the RRN of a payment, or the start of a cash sale's id. */
export function referenceOf({ rrn, saleId }: { rrn: string | null; saleId?: string | null }): string | undefined {
  return rrn ?? saleId?.slice(0, SALE_REFERENCE_LENGTH).toUpperCase();
}
