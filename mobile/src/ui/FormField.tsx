import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

/** A text field of the enclosing Formik form. */
export function FormField({ name, error, ...fieldProps }: TextFieldProps & { name: string }): ReactElement {
  const { value, change, leave, problem } = useFormField<string>(name);
  return <TextField value={value} onChangeText={change} onBlur={leave} error={problem ?? error} {...fieldProps} />;
}
