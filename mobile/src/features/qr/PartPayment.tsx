import type { QrOrder } from '@qris/core/api/qrOrders';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { receivedFor } from './receivedFor';

/** Says how much has arrived for an order that is still unpaid, if any has. */
export function PartPayment({ order }: { order: QrOrder }): ReactElement | null {
  const { t } = useTranslation();
  if (order.payments.length === 0) return null;

  const amounts = { received: formatRupiah(receivedFor(order)), amount: formatRupiah(order.amount) };
  return <Banner tone="failed" message={t('qr.partPayment', amounts)} />;
}
