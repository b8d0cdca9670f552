import type { RefusalCode } from '@qris/core/api/refusals';
import { useFormik, type FormikContextType, type FormikErrors, type FormikHelpers, type FormikValues } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { validateWith } from '../ui/validateWith';
import { isRefusal } from './errors';
import { errorText } from './errorText';
import { useAttempt, type Attempt } from './useAttempt';

export type Form<Values> = Attempt & { form: FormikContextType<Values> };

/** A refusal that one field is to blame for, and so is shown beside it. */
export type FieldRefusal = { code: RefusalCode; field: string };

/** A Formik form that is checked against a schema and then sent. If sending fails, what was typed stays. */
export function useForm<Values extends FormikValues>(
  schema: z.ZodType,
  initialValues: Values,
  send: (values: Values) => Promise<void>,
  fieldRefusals: FieldRefusal[] = [],
): Form<Values> {
  const { t } = useTranslation();
  const { attempt, error, failure } = useAttempt();
  const [refused, setRefused] = useState<{ field: string; value: unknown; text: string } | null>(null);

  function validate(values: Values): FormikErrors<FormikValues> {
    const problems = validateWith(schema)(values);
    const isStillRefused = refused !== null && values[refused.field] === refused.value;
    return isStillRefused ? { [refused.field]: refused.text, ...problems } : problems;
  }

  async function sendOrBlameField(values: Values, { setFieldError }: FormikHelpers<Values>): Promise<void> {
    try {
      await send(values);
    } catch (error) {
      const blamed = fieldRefusals.find(({ code }) => isRefusal(error, code));
      if (blamed === undefined) throw error;
      const text = errorText(t, error);
      setRefused({ field: blamed.field, value: values[blamed.field], text });
      setFieldError(blamed.field, text);
    }
  }

  const form = useFormik<Values>({
    initialValues,
    validate,
    onSubmit: (values, helpers) => attempt(() => sendOrBlameField(values, helpers)),
  });
  return { form, attempt, error, failure };
}
