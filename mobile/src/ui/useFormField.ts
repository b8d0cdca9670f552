import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { problemText } from '../i18n/problemText';

type FormField<Value> = {
  value: Value;
  change: (value: Value) => void;
  leave: () => void;
  /** In the user's language. It shows once the field has been left, or the form submitted. */
  problem: string | undefined;
};

/** One field of the enclosing Formik form. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { t } = useTranslation();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<Value>(name);
  return {
    value,
    change: (newValue) => void setValue(newValue),
    leave: () => void setTouched(true),
    problem: touched && error !== undefined ? problemText(t, error) : undefined,
  };
}
