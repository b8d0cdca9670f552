import { isRefusalCode, type RefusalBody } from '@qris/core/api/refusals';
import type { TFunction } from 'i18next';

/** A provider's refusal, and one that only a newer server knows, are shown in the words that they came with. */
export function refusalText(t: TFunction, { code, message }: RefusalBody): string {
  if (!isRefusalCode(code) || code === 'provider_refused') return message;
  return t(`refusals.${code}`);
}
