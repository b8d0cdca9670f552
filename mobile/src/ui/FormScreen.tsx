import { FormikProvider, type FormikContextType } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from './Banner';
import { Button, type Action } from './Button';
import { ButtonRow } from './ButtonRow';
import { DiscardGuard } from './DiscardGuard';
import { Screen } from './Screen';
import { useIsTextLarge } from './textScale';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

type Props<Values> = {
  form: FormikContextType<Values>;
  submitLabel: string;
  /** A second way to submit, beside the main button. */
  otherSubmit?: Action;
  /** Why the last submission failed. */
  failure: string | null;
  children: ReactNode;
};

/** A screen that is one Formik form. It may leave without a question while `onSubmit` is running. */
export function FormScreen<Values>({ form, submitLabel, otherSubmit, failure, children }: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const isKeyboardOpen = useIsKeyboardOpen();
  // The message would otherwise cover the field that is being corrected.
  const isCramped = useIsTextLarge() && isKeyboardOpen;
  // The field at fault may be scrolled out of view.
  const message = form.submitCount > 0 && !form.isValid ? t('common.checkFields') : failure;

  function submit(send: Action['onPress']): unknown {
    Keyboard.dismiss();
    return form.isSubmitting ? undefined : send();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        footer={
          <>
            {message !== null && !isCramped && <Banner tone="failed" message={message} />}
            <ButtonRow>
              {otherSubmit && (
                <Button
                  tall
                  variant="secondary"
                  label={otherSubmit.label}
                  onPress={() => submit(otherSubmit.onPress)}
                />
              )}
              <Button label={submitLabel} onPress={() => submit(form.submitForm)} />
            </ButtonRow>
          </>
        }
      >
        {children}
      </Screen>
      <DiscardGuard hasChanges={form.dirty && !form.isSubmitting} />
    </FormikProvider>
  );
}
