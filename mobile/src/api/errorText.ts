import type { TFunction } from 'i18next';
import { refusalText } from '../i18n/refusalText';
import { NetworkError, Refusal } from './errors';

/** What to tell the user about a call that failed. */
export function errorText(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) {
    return t('common.offline');
  }
  if (error instanceof Refusal) {
    return refusalText(t, error);
  }
  return t('common.somethingWrong');
}
