import { getRefundRoute, refundRequestSchema, requestRefundRoute } from '@qris/core/api/refunds';
import { getTransactionRoute, type Transaction } from '@qris/core/api/transactions';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useCreateOnce } from '../../api/useCreateOnce';
import { useForm, type Form } from '../../api/useForm';
import { useRefetch } from '../../api/useRefetch';
import { queryKeyOf } from '../../api/useRouteQuery';

type NewRefund = Pick<Form<{ reason: string }>, 'form'> & {
  isAskingPin: boolean;
  closePin: () => void;
  send: (pin: string) => Promise<void>;
};

const formSchema = refundRequestSchema.pick({ reason: true });

/** Submitting the form leads to the PIN, which sends the refund. */
export function useNewRefund({ id: transactionId, oddities }: Transaction): NewRefund {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const queryClient = useQueryClient();
  const createOnce = useCreateOnce();
  const refetchTransaction = useRefetch(getTransactionRoute);
  const [isAskingPin, setIsAskingPin] = useState(false);
  const reason: string = oddities.includes('extra') ? t('refunds.paidTwice') : '';
  const { form } = useForm(formSchema, { reason }, async () => setIsAskingPin(true));

  async function send(pin: string): Promise<void> {
    const { values } = form;
    // Lets the screen close without asking about unsaved changes.
    form.setSubmitting(true);
    try {
      const refund = await createOnce(values, (id) =>
        api.call(requestRefundRoute, { body: { id, transactionId, pin, ...values } }),
      );
      queryClient.setQueryData(queryKeyOf(getRefundRoute, { params: { id: refund.id } }), refund);
      void refetchTransaction();
      setIsAskingPin(false);
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace('Refund', { id: refund.id }));
    } finally {
      form.setSubmitting(false);
    }
  }

  return { form, isAskingPin, closePin: () => setIsAskingPin(false), send };
}
