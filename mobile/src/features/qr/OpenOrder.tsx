import type { QrOrder } from '@qris/core/api/qrOrders';
import dayjs from 'dayjs';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../api/useAttempt';
import { useIsOffline } from '../../api/useIsOffline';
import { useNow } from '../../api/useNow';
import { usePicture } from '../../device/usePicture';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { OrderCode } from './OrderCode';
import { PartPayment } from './PartPayment';
import { useOrderActions } from './useQrOrder';

type Props = {
  order: QrOrder;
  /** Only the server declares a code expired, so the end of the countdown is the cue to ask it. */
  onTimeUp: () => unknown;
};

export function OpenOrder({ order, onTimeUp }: Props): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { attempt, failure } = useAttempt();
  const { check, cancel } = useOrderActions(order.id);
  const { subjectRef, sharePicture } = usePicture();
  const secondsLeft = dayjs(order.expiresAt).diff(useNow(), 'second');
  const isTimeUp = secondsLeft <= 0;
  const showsCode = order.payload !== null && !isTimeUp;

  useEffect(() => {
    if (isTimeUp) onTimeUp();
  }, [isTimeUp, onTimeUp]);

  return (
    <Screen
      footer={
        <>
          {failure !== null && <Banner tone="failed" message={failure} />}
          <ButtonRow>
            <CancelButton onConfirm={() => attempt(cancel)} />
            {showsCode && (
              <Button variant="secondary" label={t('common.shareImage')} onPress={() => attempt(sharePicture)} />
            )}
          </ButtonRow>
          <Button label={t('qr.check')} onPress={() => attempt(check)} />
        </>
      }
    >
      {isOffline && <Banner tone="waiting" message={showsCode ? t('qr.offline') : t('common.offline')} />}
      <PartPayment order={order} />
      {isTimeUp ? (
        <EmptyState icon={Hourglass} title={t('qr.timeIsUp')} message={t('qr.timeIsUpDetail')} />
      ) : (
        <OrderCode ref={subjectRef} order={order} secondsLeft={secondsLeft} />
      )}
    </Screen>
  );
}

function CancelButton({ onConfirm }: { onConfirm: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);

  async function confirm(): Promise<void> {
    await onConfirm();
    setIsAsking(false);
  }

  return (
    <>
      <Button variant="secondary" label={t('common.cancel')} onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={t('qr.cancelQuestion')}
        message={t('qr.cancelDetail')}
        confirmLabel={t('qr.cancelConfirm')}
        cancelLabel={t('qr.keepWaiting')}
        onConfirm={confirm}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
