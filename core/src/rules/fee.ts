/** A payment of up to `freeUpTo` rupiah is free. Above that, the rate applies to the whole payment. */
export type Rate = { basisPoints: number; freeUpTo: number };

const BASIS_POINTS_IN_WHOLE = 10_000n;

/** Rounds half up. It works in BigInt because a 13-digit amount times a rate is past what a number holds exactly. */
export function feeFor(gross: number, rate: Rate): number {
  if (gross <= rate.freeUpTo) {
    return 0;
  }
  const scaledFee = BigInt(gross) * BigInt(rate.basisPoints);
  return Number((scaledFee + BASIS_POINTS_IN_WHOLE / 2n) / BASIS_POINTS_IN_WHOLE);
}
