import { listTopupsRoute } from '@qris/core/api/topups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../api/usePagedList';
import { useTimeText } from '../../api/useTimeText';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { numberText } from './numberText';
import type { TopupChoice } from './quote';

type Props = { choice: TopupChoice; onConfirm: () => void; onCancel: () => void };

export function RepeatQuestion({ choice: { product, customerNumber }, ...answers }: Props): ReactElement {
  const { t } = useTranslation();
  const timeText = useTimeText();
  const last = usePagedList(listTopupsRoute).data?.find(
    (topup) =>
      topup.productCode === product.code && topup.customerNumber === customerNumber && topup.status !== 'failed',
  );
  const fact = t('buyTopup.repeatMessage', {
    product: product.name,
    number: numberText(product.category, customerNumber),
  });

  return (
    <ConfirmSheet
      visible
      title={t('buyTopup.repeatTitle')}
      message={last ? `${fact} ${t('buyTopup.repeatLast', { time: timeText(last.createdAt) })}` : fact}
      confirmLabel={t('buyTopup.repeatConfirm')}
      cancelLabel={t('common.cancel')}
      {...answers}
    />
  );
}
