import type { QrOrder } from '@qris/core/api/qrOrders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { amountsOf, keptPayments } from './receivedFor';

/** Says how much has arrived for an order that is still unpaid, if any has. */
export function PartPayment({ order }: { order: QrOrder }): ReactElement | null {
  const { t } = useTranslation();
  if (keptPayments(order).length === 0) return null;

  const received = t('qr.partPayment', amountsOf(order));
  return <Banner tone="failed" message={order.status === 'open' ? `${received} ${t('qr.chargeTheRest')}` : received} />;
}
