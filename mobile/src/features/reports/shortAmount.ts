import type { Language } from '@qris/core/rules/language';

const UNITS = [
  { size: 1e12, id: ' T', en: 'T' },
  { size: 1e9, id: ' M', en: 'B' },
  { size: 1e6, id: ' jt', en: 'M' },
  { size: 1e3, id: ' rb', en: 'K' },
];

/** An axis's round amount: 1,500,000 is `1,5 jt`, or `1.5M` in English. */
export function shortAmount(amount: number, language: Language): string {
  const unit = UNITS.find(({ size }) => amount >= size);
  if (unit === undefined) return String(amount);
  const short = `${amount / unit.size}${unit[language]}`;
  return language === 'id' ? short.replace('.', ',') : short;
}
