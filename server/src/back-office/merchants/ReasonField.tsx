import { requiredTextSchema } from '@qris/core/api/fields';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { TextArea } from '../../web/fields';

const MAX_REASON_LENGTH = 500;

export const reasonFormSchema = z.object({ reason: requiredTextSchema(MAX_REASON_LENGTH) });

export function ReasonField(): ReactElement {
  return (
    <TextArea
      label="Reason"
      name="reason"
      hint="The owner reads this in the app, as you write it."
      maxLength={MAX_REASON_LENGTH}
      required
    />
  );
}
