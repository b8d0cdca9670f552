import { FormikProvider, type FormikContextType } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from './Banner';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { Screen } from './Screen';

type Props<Values> = {
  form: FormikContextType<Values>;
  submitLabel: string;
  /** Why the last submission failed. */
  failure: string | null;
  children: ReactNode;
};

/** A screen that is one Formik form. It may leave without a question while `onSubmit` is running. */
export function FormScreen<Values>({ form, submitLabel, failure, children }: Props<Values>): ReactElement {
  const { t } = useTranslation();
  // The field at fault may be scrolled out of view.
  const message = form.submitCount > 0 && !form.isValid ? t('common.checkFields') : failure;

  function submit(): Promise<void> {
    Keyboard.dismiss();
    return form.submitForm();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        footer={
          <>
            {message !== null && <Banner tone="failed" message={message} />}
            <Button label={submitLabel} onPress={submit} />
          </>
        }
      >
        {children}
      </Screen>
      <DiscardGuard hasChanges={form.dirty && !form.isSubmitting} />
    </FormikProvider>
  );
}
