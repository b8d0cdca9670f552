import type { Transaction } from '@qris/core/api/transactions';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useIsOffline } from '../../api/useIsOffline';
import { useMerchant } from '../../api/useMerchant';
import { usePicture } from '../../device/usePicture';
import { useLanguage } from '../../i18n/useLanguage';
import type { StackParams } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Fact } from '../../ui/Fact';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { RefundButton } from '../refunds/RefundButton';
import { Oddities } from '../transactions/Oddities';
import { ChangeDue } from './ChangeDue';
import { ReceiptActions } from './ReceiptActions';
import { receiptOf } from './receiptOf';
import { ReceiptSheet } from './ReceiptSheet';
import { useReceiptSource } from './useReceiptSource';

export function ReceiptScreen({ route }: NativeStackScreenProps<StackParams, 'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { subjectRef, sharePicture } = usePicture();
  const { transactionId, closesSale = false } = route.params;
  const isOffline = useIsOffline();
  const merchant = useMerchant();
  const { transaction, isServersCopy, transactionQuery, basket, missingBasket, syncStatus } =
    useReceiptSource(transactionId);

  if (transaction === undefined) return <UnloadedScreen query={transactionQuery} />;
  if (merchant.data === undefined) return <UnloadedScreen query={merchant} />;

  // With a connection a sale waits only a moment, and a banner would just flash.
  const isHeldUp = syncStatus === 'refused' || (syncStatus === 'waiting' && isOffline);
  const receipt = receiptOf(t, language, { merchant: merchant.data, transaction, basket });
  const refundButton = <RefundButton transaction={transaction} isSynced={isServersCopy} />;
  const isExtra = transaction.oddities.includes('extra');
  const actions = (
    <ReceiptActions
      receipt={receipt}
      isLoading={missingBasket === 'loading'}
      closesSale={closesSale}
      sharePicture={sharePicture}
    />
  );

  return (
    <Screen footer={receipt.status.tone === 'paid' && actions}>
      <Oddities transaction={transaction} />
      {isExtra && refundButton}
      {closesSale && !transaction.refund && basket && <ChangeDue basket={basket} />}
      {missingBasket === 'failed' && <Banner tone="waiting" message={t('receipt.itemsMissing')} />}
      {isHeldUp && (
        <Banner tone={syncStatus === 'waiting' ? 'waiting' : 'failed'} message={t(`receipt.unsynced.${syncStatus}`)} />
      )}
      <ReceiptSheet ref={subjectRef} receipt={receipt} />
      <OwnersShare transaction={transaction} />
      {!isExtra && refundButton}
    </Screen>
  );
}

function OwnersShare({ transaction: { type, fee, net } }: { transaction: Transaction }): ReactElement | null {
  const { t } = useTranslation();
  if (type === 'cash_in' || fee === undefined || net === undefined) return null;
  return (
    <Section title={t('receipt.ownerOnly')}>
      <Fact label={t('receipt.fee')} value={formatRupiah(fee)} />
      <Fact label={t('receipt.net')} value={formatRupiah(net)} />
    </Section>
  );
}
