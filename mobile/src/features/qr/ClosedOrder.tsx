import type { QrOrder } from '@qris/core/api/qrOrders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../api/useAttempt';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Outcome } from '../../ui/Outcome';
import { Screen } from '../../ui/Screen';
import { PartPayment } from './PartPayment';
import { keptPayments } from './receivedFor';
import { useOrderActions } from './useQrOrder';

type Props = { order: QrOrder; onNewCode: () => void; onDone: () => void };

/** An order that expired or was cancelled. It is called unpaid only once the acquirer has said so. */
export function ClosedOrder({ order, onNewCode, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { attempt, failure } = useAttempt();
  const { check } = useOrderActions(order.id);
  const isExpired = order.status === 'expired';
  const isUnpaid = order.confirmedUnpaid && keptPayments(order).length === 0;

  return (
    <Screen
      footer={
        <>
          {!order.confirmedUnpaid && failure !== null && <Banner tone="failed" message={failure} />}
          <ButtonRow>
            <Button variant="secondary" label={t('common.close')} onPress={onDone} />
            {!order.confirmedUnpaid && (
              <Button variant="secondary" label={t('qr.check')} onPress={() => attempt(check)} />
            )}
          </ButtonRow>
          <Button label={t('qr.newCode')} onPress={onNewCode} />
        </>
      }
    >
      <Outcome
        tone="failed"
        title={isExpired ? t('qr.expired') : t('qr.cancelled')}
        amount={order.amount}
        message={isUnpaid ? t('qr.notPaid') : undefined}
      />
      {order.refusalMessage !== null && <Banner tone="failed" message={order.refusalMessage} />}
      <PartPayment order={order} />
      {!order.confirmedUnpaid && <Banner tone="waiting" message={t('qr.unconfirmed')} />}
    </Screen>
  );
}
