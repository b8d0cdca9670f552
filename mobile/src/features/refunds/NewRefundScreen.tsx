import { formatRupiah } from '@qris/core/rules/rupiah';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/useIsOffline';
import type { StackParams } from '../../navigation/routes';
import { Amount } from '../../ui/Amount';
import { FormField } from '../../ui/FormField';
import { FormScreen } from '../../ui/FormScreen';
import { Text } from '../../ui/Text';
import { PinPrompt } from '../pin/PinPrompt';
import { refundMethodOf } from './refundMethodOf';
import { useNewRefund } from './useNewRefund';

export function NewRefundScreen({ route }: NativeStackScreenProps<StackParams, 'NewRefund'>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { transaction } = route.params;
  const { form, isAskingPin, closePin, send } = useNewRefund(transaction);
  const { gross, fee } = transaction;
  const method = refundMethodOf(transaction);

  return (
    <FormScreen form={form} submitLabel={t('refunds.continue')} failure={isOffline ? t('common.offline') : null}>
      <Amount size="hero" value={gross} />
      <Text>{t(`refunds.${method}.effect`)}</Text>
      {fee !== undefined && fee > 0 && <Text color="muted">{t('refunds.feeKept', { fee: formatRupiah(fee) })}</Text>}
      {method === 'cash' && <Text color="muted">{t('refunds.earlierShift')}</Text>}
      <FormField name="reason" label={t('refunds.reason')} hint={t('refunds.reasonHint')} autoComplete="off" />
      {isAskingPin && (
        <PinPrompt
          message={t(`refunds.${method}.confirm`, { amount: formatRupiah(gross) })}
          onPin={send}
          onClose={closePin}
        />
      )}
    </FormScreen>
  );
}
