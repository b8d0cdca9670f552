import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { problemText } from '../i18n/problemText';
import { TextField, type TextFieldProps } from './TextField';

/** A text field of the enclosing Formik form. Its problem shows once it has been left, or the form submitted. */
export function FormField({ name, error, ...fieldProps }: TextFieldProps & { name: string }): ReactElement {
  const { t } = useTranslation();
  const [{ value }, { touched, error: problem }, { setValue, setTouched }] = useField<string>(name);

  return (
    <TextField
      value={value}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
      error={touched && problem !== undefined ? problemText(t, problem) : error}
      {...fieldProps}
    />
  );
}
