import type { QrOrder } from '@qris/core/api/qrOrders';
import { formatTime } from '@qris/core/rules/jakartaTime';
import dayjs from 'dayjs';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../api/useAttempt';
import { useIsOffline } from '../../api/useIsOffline';
import { useNow } from '../../api/useNow';
import { usePicture } from '../../device/usePicture';
import { useLanguage } from '../../i18n/useLanguage';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsTextLarge } from '../../ui/textScale';
import { space } from '../../ui/theme';
import { OrderCode } from './OrderCode';
import { PartPayment } from './PartPayment';
import { useOrderActions } from './useQrOrder';

type Props = {
  order: QrOrder;
  /** Only the server declares a code expired, so the end of the countdown is the cue to ask it. */
  onTimeUp: () => unknown;
  moreButtons?: ReactElement;
};

export function OpenOrder({ order, onTimeUp, moreButtons }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const isTextLarge = useIsTextLarge();
  const { attempt, failure } = useAttempt();
  const { check, cancel } = useOrderActions(order.id);
  const { subjectRef, sharePicture } = usePicture();
  const [checkedAt, setCheckedAt] = useState<Date | null>(null);
  const now = useNow();
  const secondsLeft = dayjs(order.expiresAt).diff(now, 'second');
  const isTimeUp = secondsLeft <= 0;
  const showsCode = order.payload !== null && !isTimeUp;

  useEffect(() => {
    if (isTimeUp) onTimeUp();
  }, [isTimeUp, onTimeUp]);

  async function checkNow(): Promise<void> {
    setCheckedAt(null);
    await check();
    setCheckedAt(new Date(now));
  }

  const cancelButton = <CancelButton onConfirm={() => attempt(cancel)} />;

  return (
    <Screen
      footer={
        <>
          {failure !== null && <Banner tone="failed" message={failure} />}
          {checkedAt !== null && (
            <Text color="waiting" role="alert" aria-live="polite" centered>
              {t('qr.stillUnpaid', { time: formatTime(checkedAt, language) })}
            </Text>
          )}
          {!isTextLarge && moreButtons}
          <ButtonRow>
            {!isTextLarge && cancelButton}
            <Button label={t('qr.check')} onPress={() => attempt(checkNow)} />
          </ButtonRow>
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
      {showsCode && <Button variant="plain" label={t('common.shareImage')} onPress={() => attempt(sharePicture)} />}
      {/* With large text these are stacked, and in the footer they would cover the code. */}
      {isTextLarge && (
        <View style={styles.buttons}>
          {moreButtons}
          {cancelButton}
        </View>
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

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
});
