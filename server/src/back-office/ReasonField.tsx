import { requiredTextSchema } from '@qris/core/api/fields';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { TextArea } from '../web/fields';

const MAX_REASON_LENGTH = 500;

export const reasonFormSchema = z.object({ reason: requiredTextSchema(MAX_REASON_LENGTH) });

export const READ_BY_OWNER = 'The owner reads this in the app, as you write it.';

export function ReasonField({ label = 'Reason', hint }: { label?: string; hint?: string }): ReactElement {
  return <TextArea label={label} name="reason" hint={hint} rows={2} maxLength={MAX_REASON_LENGTH} required />;
}
