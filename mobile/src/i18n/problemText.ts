import { isFieldProblem } from '@qris/core/api/fields';
import type { TFunction } from 'i18next';

/** Words for the message that a schema gave a field. */
export function problemText(t: TFunction, message: string): string {
  return isFieldProblem(message) ? t(`problems.${message}`) : message;
}
