import type { Rate } from './fee';

export type StandardRate = { id: string; name: string; rate: Rate };

/** Bank Indonesia's merchant discount rates, in force since 1 October 2026. */
export const standardRates: readonly StandardRate[] = [
  { id: 'micro', name: 'Micro (UMI)', rate: { basisPoints: 30, freeUpTo: 500_000 } },
  { id: 'regular', name: 'Small, medium or large (UKE, UME, UBE)', rate: { basisPoints: 70, freeUpTo: 100_000 } },
  { id: 'education', name: 'Education', rate: { basisPoints: 60, freeUpTo: 100_000 } },
  { id: 'fuel', name: 'Fuel station', rate: { basisPoints: 40, freeUpTo: 100_000 } },
  { id: 'public', name: 'Public service, government or donations', rate: { basisPoints: 0, freeUpTo: 0 } },
];
