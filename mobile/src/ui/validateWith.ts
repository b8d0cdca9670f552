import { getIn, setIn, type FormikErrors, type FormikValues } from 'formik';
import type { z } from 'zod';

/** Formik's `validate` for a schema. Each field gets its first problem. */
export function validateWith(schema: z.ZodType): (values: FormikValues) => FormikErrors<FormikValues> {
  return (values) => {
    let errors: FormikErrors<FormikValues> = {};
    for (const issue of schema.safeParse(values).error?.issues ?? []) {
      const field = issue.path.join('.');
      if (getIn(errors, field) === undefined) errors = setIn(errors, field, issue.message);
    }
    return errors;
  };
}
