import { checkPaymentRoute, paymentCheckRequestSchema } from '@qris/core/api/paymentChecks';
import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { errorText } from '../../api/errorText';
import { useTimeText } from '../../api/useTimeText';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { validateWith } from '../../ui/validateWith';
import { Answer } from './Answer';
import { Matches } from './Matches';

export function CheckByReference({ head }: { head: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const timeText = useTimeText();
  const [hasLetters, setHasLetters] = useState(false);
  const check = useMutation({
    mutationFn: (reference: string) => api.call(checkPaymentRoute, { body: { reference } }),
  });
  const form = useFormik({
    initialValues: { reference: '' },
    validate: validateWith(paymentCheckRequestSchema),
    onSubmit: ({ reference }) => check.mutate(reference),
  });
  const ending = form.values.reference.trim();
  const tryAgain = { label: t('common.tryAgain'), onPress: check.reset };

  function startOver(): void {
    form.resetForm();
    check.reset();
  }

  if (check.isError) {
    const message = `${errorText(t, check.error)}\n${t('paymentCheck.unknownAdvice')}`;
    return <Answer tone="waiting" title={t('paymentCheck.unknown')} message={message} action={tryAgain} />;
  }
  if (check.data?.answer === 'not_received') {
    const message = t('paymentCheck.notReceivedAdvice', { ending, since: timeText(check.data.askedSince) });
    return <Answer tone="failed" title={t('paymentCheck.notReceived')} message={message} action={tryAgain} />;
  }
  if (check.data) {
    return (
      <Matches
        payments={check.data.matches}
        ending={ending}
        action={{ label: t('paymentCheck.another'), onPress: startOver }}
      />
    );
  }

  return (
    <FormikProvider value={form}>
      <Screen
        head={head}
        footer={<Button label={t('paymentCheck.check')} busy={check.isPending} onPress={form.submitForm} />}
      >
        <FormField
          name="reference"
          label={t('paymentCheck.reference')}
          hint={t('paymentCheck.referenceHint')}
          inputMode={hasLetters ? 'text' : 'numeric'}
          readOnly={check.isPending}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submitForm}
        />
        {!hasLetters && (
          <Button variant="plain" label={t('paymentCheck.hasLetters')} onPress={() => setHasLetters(true)} />
        )}
      </Screen>
    </FormikProvider>
  );
}
