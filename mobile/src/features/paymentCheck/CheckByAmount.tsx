import { positiveRupiahSchema, typedRupiahSchema } from '@qris/core/api/fields';
import { listTodaysPaymentsRoute } from '@qris/core/api/paymentChecks';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';
import { useApi } from '../../api/ApiContext';
import { errorText } from '../../api/errorText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { validateWith } from '../../ui/validateWith';
import { PaymentRow } from './PaymentRow';

const formSchema = z.object({ amount: typedRupiahSchema.pipe(positiveRupiahSchema) });

/** Gives a list and never a verdict, because an amount doesn't identify a payment. */
export function CheckByAmount({ head }: { head: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const search = useMutation({
    mutationFn: (amount: number) => api.call(listTodaysPaymentsRoute, { query: { amount } }),
    onSettled: () => Keyboard.dismiss(),
  });
  const form = useFormik({
    initialValues: { amount: '' },
    validate: validateWith(formSchema),
    onSubmit: (values) => search.mutate(formSchema.parse(values).amount),
  });
  const payments = search.data?.items ?? [];

  return (
    <FormikProvider value={form}>
      <Screen
        head={head}
        footer={<Button label={t('paymentCheck.check')} busy={search.isPending} onPress={form.submitForm} />}
      >
        <FormField
          name="amount"
          hasThousandKey
          label={t('qr.amount')}
          inputMode="numeric"
          autoFocus
          onSubmitEditing={form.submitForm}
        />
        {search.isError && (
          <Banner tone="waiting" message={`${t('paymentCheck.unknown')}\n${errorText(t, search.error)}`} />
        )}
        {search.isSuccess && payments.length === 0 && (
          <Banner tone="neutral" message={t('paymentCheck.noneToday', { amount: formatRupiah(search.variables) })} />
        )}
        {payments.length > 0 && <Banner tone="waiting" message={t('paymentCheck.amountCaveat')} />}
        <View>
          {payments.map((payment) => (
            <PaymentRow key={payment.id} payment={payment} />
          ))}
        </View>
      </Screen>
    </FormikProvider>
  );
}
