import type { Language } from '@qris/core/rules/language';

/** 30 basis points are `0,3%`, or `0.3%` in English. */
export function formatPercent(basisPoints: number, language: Language): string {
  const percent = `${basisPoints / 100}%`;
  return language === 'id' ? percent.replace('.', ',') : percent;
}
